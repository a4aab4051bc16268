import { HOMESTOW_DEFAULT_RELAY_DOMAIN } from '@env';
import { parseRelayHost } from '@homestow/contract';
import { AppRegistry } from 'react-native';
import { createRootComponent } from './App';
import { name as appName } from './app.json';
import { FirebaseCrashReporter } from './src/infrastructure/native/firebase/firebase-crash-reporter';
import { createNativeAdapters } from './src/infrastructure/native/native-adapters';
import { openRealm } from './src/infrastructure/native/realm/open-realm';
import { AppServices } from './src/infrastructure/services/app-services';
import { createTranslate } from './src/presentation/i18n/create-translate';

const crashReporter = new FirebaseCrashReporter();
const realm = openRealm();
const defaultRelayHost = parseRelayHost(HOMESTOW_DEFAULT_RELAY_DOMAIN ?? '');
const adapters = createNativeAdapters(crashReporter, realm, createTranslate());
const services = new AppServices(adapters, defaultRelayHost);

AppRegistry.registerComponent(appName, () => createRootComponent(services, realm));
