import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

type MediaModalProps = { title: string; onClose: () => void; children: ReactNode };

export function MediaModal({ title, onClose, children }: MediaModalProps) {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* A modal is a separate native root on Android, so its gestures need their own root view. */}
      <GestureHandlerRootView
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="md" style={styles.header}>
          <IconButton icon={X} label={t('close')} variant="translucent" onPress={onClose} />
          <Text role="heading" aria-live="polite" variant="bodyLarge" weight="bold" color="white">
            {title}
          </Text>
        </Row>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
