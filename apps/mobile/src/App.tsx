import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { holdLaunchLink } from './navigation/linking';
import { Navigation } from './navigation/Navigation';
import { StoresProvider } from './stores/context';
import { UiProvider } from './ui';

/** A browser tells its insets only after a render, and the first paint does not wait for that. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App() {
  return (
    <StoresProvider onLaunch={holdLaunchLink}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <StatusBar style="auto" />
        <UiProvider>
          <Navigation />
        </UiProvider>
      </SafeAreaProvider>
    </StoresProvider>
  );
}
