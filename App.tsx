import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { getAppServices } from './src/bootstrap/app-services';
import { SessionGate } from './src/bootstrap/session-gate.component';
import { AdaptersProvider } from './src/core/adapters.context';
import type { Adapters } from './src/core/interfaces/adapters.interface';
import { AuthServicesProvider } from './src/modules/auth/auth.context';
import { AppErrorBoundary, ToastHost } from './src/shared/components';
import { useTheme } from './src/shared/theme';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const services = getAppServices(adapters);
  const { isDark } = useTheme();
  const { RootHost } = adapters.views;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider value={adapters}>
            <AuthServicesProvider value={services.auth}>
              <AppErrorBoundary onError={adapters.crashReporter.reportError}>
                <SessionGate services={services} />
              </AppErrorBoundary>
            </AuthServicesProvider>
            <RootHost />
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ToastHost />
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
