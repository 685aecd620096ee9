import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { navigateBack } from '@/utils/navigate-back';

import { IconButton } from './icon-button';
import { Text } from './text';

const LONG_TITLE_LENGTH = 20;

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Replaces the title and subtitle. */
  titleContent?: ReactNode;
  navigation?: 'back' | 'close' | 'none';
  /** Replaces the default navigation to the previous screen. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  titleContent,
  navigation,
  onBack = navigateBack,
  actions,
  isOnDark,
}: ScreenHeaderProps & { isOnDark: boolean }) {
  const { t } = useTranslation('ui');
  const isLongTitle = navigation !== 'none' && (title?.length ?? 0) > LONG_TITLE_LENGTH;
  const largeTitleVariant = useIsNarrowWindow() ? 'headingLarge' : 'title';

  return (
    <View style={styles.row}>
      {navigation !== 'none' && (
        <IconButton
          icon={navigation === 'close' ? X : ChevronLeft}
          label={t(navigation === 'close' ? 'close' : 'back')}
          variant={isOnDark ? 'translucent' : 'gray'}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.titles}>
        {titleContent}
        {title && !titleContent ? (
          <Text
            role="heading"
            variant={isOnDark && !isLongTitle ? largeTitleVariant : 'heading'}
            color={isOnDark ? 'white' : 'gray900'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {subtitle && !titleContent ? (
          <Text color={isOnDark ? 'gray300' : 'gray600'} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
