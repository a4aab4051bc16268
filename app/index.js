import { HOMESTOW_DEFAULT_RELAY_DOMAIN } from '@env';
import { parseRelayHost } from '@homestow/contract';
import { AppRegistry } from 'react-native';
import { createRootComponent } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/infrastructure/native/native-adapters';
import { openRealm } from './src/infrastructure/native/realm/open-realm';
import { AppServices } from './src/infrastructure/services/app-services';

const realm = openRealm();
const defaultRelayHost = parseRelayHost(HOMESTOW_DEFAULT_RELAY_DOMAIN ?? '');
const services = new AppServices(createNativeAdapters(realm), defaultRelayHost);

AppRegistry.registerComponent(appName, () => createRootComponent(services, realm));
