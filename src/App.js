import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { networkTransport } from './api/transport';
import { paperTheme } from './globalStyles/libraryThemes';
import { PlatformContext } from './hooks/usePlatform';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashPage } from './pages/common/CrashPage';
import { NotificationBar } from './pages/common/NotificationBar';
import { ConfirmProvider } from './providers/ConfirmProvider';
import { LocalizationProvider } from './providers/LocalizationProvider';
import { StoreProvider } from './providers/StoreProvider';

/**
 * @param {import('./platform').Platform} props.platform The device adapters.
 * @param {string} props.apiUrl
 */
export const App = ({ platform, apiUrl, transport = networkTransport }) => (
  <SafeAreaProvider>
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle="dark-content" />
      <ErrorBoundary
        FallbackComponent={CrashPage}
        // A cached response that cannot be rendered would crash the app again.
        onError={() => platform.cacheStorage.clear()}
      >
        <PlatformContext value={platform}>
          <StoreProvider platform={platform} apiUrl={apiUrl} transport={transport}>
            <LocalizationProvider>
              <ConfirmProvider>
                <RootNavigator />
                <NotificationBar />
              </ConfirmProvider>
            </LocalizationProvider>
          </StoreProvider>
        </PlatformContext>
      </ErrorBoundary>
    </PaperProvider>
  </SafeAreaProvider>
);
