import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './src/navigation/Navigation';
import { StartUp } from './src/navigation/StartUp';
import { queryClient } from './src/shared/api/queryClient';
import { Overlays } from './src/shared/components/overlays/Overlays';
import { RecoveryBoundary } from './src/shared/components/RecoveryBoundary';

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <RecoveryBoundary>
              <StartUp>
                <StatusBar style="light" />
                <Overlays>
                  <Navigation />
                </Overlays>
              </StartUp>
            </RecoveryBoundary>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
