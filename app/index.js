import { AppRegistry } from 'react-native';
import { createRootComponent } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/infrastructure/native/native-adapters';
import { openRealm } from './src/infrastructure/native/realm/open-realm';
import { AppServices } from './src/infrastructure/services/app-services';

const realm = openRealm();
const services = new AppServices(createNativeAdapters(realm));

AppRegistry.registerComponent(appName, () => createRootComponent(services, realm));
