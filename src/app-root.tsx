import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/adapters/adapters-context';

// The root navigator hides the splash screen once the fonts and the stored session are loaded.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }) {
  const routeContext = require.context('./app', true, /\.tsx$/);

  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
