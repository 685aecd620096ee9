import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export type SheetHeaderProps = {
  title: string;
  onClose: () => void;
  closeControl?: 'close' | 'collapse';
  /** For content that shows the title itself, such as an illustrated result. */
  isTitleHidden?: boolean;
};

export function SheetHeader({
  title,
  onClose,
  closeControl = 'close',
  isTitleHidden = false,
}: SheetHeaderProps) {
  const { t } = useTranslation('ui');

  return (
    <View style={styles.header}>
      {!isTitleHidden && (
        <Text
          role="heading"
          variant="headingLarge"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <IconButton
        icon={closeControl === 'collapse' ? ChevronDown : X}
        label={t(closeControl)}
        onPress={() => onClose()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    // Square corners would cover the end of the sheet's own curve.
    borderTopLeftRadius: radii.field,
    borderTopRightRadius: radii.field,
    backgroundColor: colors.white,
  },
  title: { flex: 1 },
});
