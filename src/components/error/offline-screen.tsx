import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import offlineAnimation from '@/assets/animations/offline.json';
import { StoredInspectionsButton } from '@/components/inspections/stored-inspections-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { Illustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useHeaderTopPadding } from '@/hooks/use-header-top-padding';
import { cancelFailedRequests, retryFailedRequests, useOfflineStore } from '@/stores/offline-store';

/**
 * An overlay and not a `Modal`, which iOS never presents while a photo viewer or a system picker
 * is open. The failed requests would then wait for a screen that the user cannot see.
 */
export function OfflineScreen() {
  const { t } = useTranslation();
  const { LottieView } = useAdapters();
  const paddingTop = useHeaderTopPadding();
  const { isOpen, isRetrying, hasRetryFailed } = useOfflineStore();

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelFailedRequests();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('offline.title')}
      onAccessibilityEscape={cancelFailedRequests}
      style={[styles.screen, { paddingTop }]}
    >
      <StatusBar style="dark" />
      <IconButton
        icon={X}
        label={t('close', { ns: 'ui' })}
        onPress={cancelFailedRequests}
        style={styles.close}
      />
      <ScrollView contentContainerStyle={styles.content}>
        <View aria-hidden>
          <LottieView
            source={offlineAnimation}
            width={offlineAnimation.w}
            height={offlineAnimation.h}
            stillFrame={<Illustration name="offline" />}
          />
        </View>
        <Text role="heading" variant="title" align="center">
          {t('offline.title')}
        </Text>
        <Text
          aria-live="polite"
          variant="bodyLarge"
          color="gray600"
          align="center"
          style={styles.message}
        >
          {t(hasRetryFailed ? 'offline.retryFailed' : 'offline.message')}
        </Text>
      </ScrollView>
      <Footer>
        <Button
          label={t('offline.retry')}
          icon={RotateCw}
          isLoading={isRetrying}
          onPress={retryFailedRequests}
        />
        <StoredInspectionsButton />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.white },
  close: { alignSelf: 'flex-end', marginHorizontal: spacing.gutter, borderRadius: radii.pill },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  message: { maxWidth: 300, minHeight: 72 },
});
