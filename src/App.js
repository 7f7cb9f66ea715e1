import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { networkTransport } from './api/transport';
import { paperTheme } from './globalStyles/libraryThemes';
import { PlatformContext } from './hooks/usePlatform';
import { RootNavigator } from './navigation/RootNavigator';
import { NotificationBar } from './pages/common/NotificationBar';
import { CrashBoundary } from './providers/CrashBoundary';
import { LocalizationProvider } from './providers/LocalizationProvider';
import { NotificationOffsetProvider } from './providers/NotificationOffsetProvider';
import { StoreProvider } from './providers/StoreProvider';

/**
 * @param {import('./platform').Platform} props.platform The device adapters.
 * @param {string} props.apiUrl
 */
export const App = ({ platform, apiUrl, transport = networkTransport }) => (
  <SafeAreaProvider>
    <PaperProvider theme={paperTheme}>
      <StatusBar barStyle="dark-content" />
      <CrashBoundary cacheStorage={platform.cacheStorage}>
        <PlatformContext value={platform}>
          <StoreProvider platform={platform} apiUrl={apiUrl} transport={transport}>
            <LocalizationProvider>
              <NotificationOffsetProvider>
                <RootNavigator />
                <NotificationBar />
              </NotificationOffsetProvider>
            </LocalizationProvider>
          </StoreProvider>
        </PlatformContext>
      </CrashBoundary>
    </PaperProvider>
  </SafeAreaProvider>
);
