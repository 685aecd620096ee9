import { useFonts } from 'expo-font';

import { AppFrame } from '@/components/navigation/app-frame';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { fontAssets } from '@/constants/fonts';
import { useSessionPersistence } from '@/hooks/use-session-persistence';
import { QueryProvider } from '@/providers/query-provider';

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionPersistence();

  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <QueryProvider>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </QueryProvider>
  );
}
