import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/context/AppProviders';
import { type AppOptions, createAppServices } from '@/services/createAppServices';

const routeModules = require.context('./app', true, /\.tsx$/);

/** Starts the app with the server address and device services that an entry point chose. */
export function registerApp(options: AppOptions): void {
  // The root layout hides the splash screen once the fonts have loaded.
  void SplashScreen.preventAutoHideAsync();
  const services = createAppServices(options);

  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeModules} />
      </AppProviders>
    );
  });
}
