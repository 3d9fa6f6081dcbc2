import './theme/global.css';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AdaptersContext } from './adapters/context';
import { registerBackgroundSync } from './features/notifications/backgroundSync';

/** Starts the app with the given device adapters. The root layout hides the splash screen. */
export function registerApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  registerBackgroundSync(adapters);
  const routes = require.context('../app');

  function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersContext>
    );
  }
  registerRootComponent(App);
}
