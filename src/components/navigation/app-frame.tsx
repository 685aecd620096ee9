import '@/i18n/validation-messages';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OfflineScreen } from '@/components/error/offline-screen';
import { SnackbarHost } from '@/components/ui/snackbar-host';
import { Column } from '@/components/ui/stack';
import { useOfflineStore } from '@/stores/offline-store';

/** Hosts what appears above every screen: sheets, the snackbar and the offline screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const isOfflineScreenOpen = useOfflineStore((state) => state.isOpen);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {/* TalkBack ignores `aria-modal`. */}
        <Column
          isFlexible
          collapsable={false}
          importantForAccessibility={isOfflineScreenOpen ? 'no-hide-descendants' : 'auto'}
        >
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </Column>
        <SnackbarHost />
        <OfflineScreen />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
