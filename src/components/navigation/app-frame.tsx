import '@/i18n/validation-messages';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OfflineScreen } from '@/components/error/offline-screen';
import { SnackbarHost } from '@/components/ui/snackbar-host';

/** Hosts what appears above every screen: sheets, the snackbar and the offline screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <SnackbarHost />
        <OfflineScreen />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
