import { RealmProvider } from '@realm/react';
import type Realm from 'realm';
import { NATIVE_VIEWS } from './src/infrastructure/native/native-views';
import type { AppServices } from './src/infrastructure/services/app-services';
import { HomestowApp } from './src/presentation/HomestowApp';

/** The services are created outside React, because background tasks use the same instance. */
export function createRootComponent(services: AppServices, realm: Realm): React.ComponentType {
  return function App(): React.JSX.Element {
    return (
      <RealmProvider realm={realm}>
        <HomestowApp services={services} views={NATIVE_VIEWS} />
      </RealmProvider>
    );
  };
}
