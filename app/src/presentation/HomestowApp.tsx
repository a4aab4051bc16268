import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppViews } from '../domain/adapters/app-views';
import type { AppServices } from '../infrastructure/services/app-services';
import { ErrorBoundary } from './components/ErrorBoundary';
import { createI18n } from './i18n/create-i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesContext, ViewsContext } from './providers/AppContext';
import { IsDarkSchemeContext } from './providers/ColorSchemeContext';

interface HomestowAppProps {
  services: AppServices;
  views: AppViews;
}

/** The root component of every entry point. */
export function HomestowApp({ services, views }: HomestowAppProps): React.JSX.Element {
  const [i18n] = useState(createI18n);
  const isDarkScheme = useColorScheme() === 'dark';

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <ViewsContext value={views}>
              <IsDarkSchemeContext value={isDarkScheme}>
                <ErrorBoundary crashReporter={services.adapters.crashReporter}>
                  <AppNavigation />
                </ErrorBoundary>
              </IsDarkSchemeContext>
            </ViewsContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
