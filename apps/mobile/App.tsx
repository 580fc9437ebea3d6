import type { NavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapOverlay } from './components/ui/DoubleTapOverlay';
import { ServicesContext } from './hooks/core/use-services';
import { useTheme } from './hooks/core/use-theme';
import { RootNavigator } from './navigation/RootNavigator';
import type { RouteParams } from './navigation/route-params';
import { CrashScreen } from './screens/core/CrashScreen';
import type { Services } from './services/services';

interface AppProps {
  services: Services;
  /** Attached once the user is signed in and onboarded. */
  navigationRef?: Ref<NavigationContainerRef<RouteParams>>;
}

export function App({ services, navigationRef }: AppProps) {
  const { colorScheme } = useTheme();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => services.errorReporter.report(error)}
            >
              <RootNavigator navigationRef={navigationRef} />
            </ErrorBoundary>
            <DoubleTapOverlay />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
