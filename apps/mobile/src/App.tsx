import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { holdLaunchLink } from './navigation/linking';
import { Navigation } from './navigation/Navigation';
import { StoresProvider } from './stores/context';
import { UiProvider } from './ui';

export function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <StoresProvider onLaunch={holdLaunchLink}>
        <UiProvider>
          <Navigation />
        </UiProvider>
      </StoresProvider>
    </SafeAreaProvider>
  );
}
