import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, motion, radii, spacing } from '@/constants/theme';

import { IsInSheetContext } from './sheet-context';

const BACKDROP_OPACITY = 0.55;
const MIN_TOP_MARGIN = 24;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: motion.standardDurationMs, easing: Easing.out(Easing.cubic) };
// A horizontal drag belongs to the sliders and rows inside the sheet.
const DRAG_ACTIVATION_OFFSET: [number, number] = [-12, 12];

type SheetModalProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The accessible name of the dialog. */
  title: string;
  isFullHeight?: boolean;
  children: ReactNode;
};

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={BACKDROP_OPACITY}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** A sheet renders above the navigator, so it would cover the screen that a notification opens. */
function useCloseOnNavigation(onClose: () => void) {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (pathname !== initialPathname) closeSheet();
  }, [pathname, initialPathname]);
}

function PresentedModal({
  isOpen,
  onClose,
  onDismiss,
  title,
  isFullHeight = false,
  children,
}: SheetModalProps & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useCloseOnNavigation(() => isOpen && onClose());

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The defaults merge the whole sheet into one adjustable accessibility element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + MIN_TOP_MARGIN}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_ACTIVATION_OFFSET}
      failOffsetX={DRAG_ACTIVATION_OFFSET}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetModal>
  );
}

/**
 * Skips renders while the sheet slides out. A render just before the library removes its portal
 * adds the portal again, which leaves an invisible modal dialog that traps screen readers.
 */
const MemoizedModal = memo(PresentedModal, (previous, next) => !previous.isOpen && !next.isOpen);

/** Drives the library's imperative modal from `isOpen`, and stays mounted until it has slid out. */
export function SheetModal(props: SheetModalProps) {
  const { isOpen } = props;
  const [presentation, setPresentation] = useState({ key: 0, isOpen, isMounted: isOpen });
  const latestPropsRef = useRef(props);

  // Each opening mounts a new modal, because one that is sliding out ignores `present`.
  if (isOpen !== presentation.isOpen) {
    setPresentation(
      isOpen ? { key: presentation.key + 1, isOpen, isMounted: true } : { ...presentation, isOpen },
    );
  }

  const latestKeyRef = useRef(presentation.key);
  useEffect(() => {
    latestPropsRef.current = props;
    latestKeyRef.current = presentation.key;
  });

  // The newest subscription runs first, so it must not be renewed while a nested sheet is open.
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latestPropsRef.current.onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss() {
    if (latestKeyRef.current !== presentation.key) return;
    setPresentation((current) => ({ ...current, isMounted: false }));
    if (latestPropsRef.current.isOpen) latestPropsRef.current.onClose();
  }

  if (!presentation.isMounted) return null;
  return <MemoizedModal key={presentation.key} {...props} onDismiss={handleDismiss} />;
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.gray300,
  },
  dialog: { flex: 1 },
});
