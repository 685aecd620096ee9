import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Sheet } from './sheet';
import { Row } from './stack';
import { TextLink } from './text-link';

type FilterPanelProps = {
  isOpen: boolean;
  /** Called when the panel closes by any control. */
  onClose: () => void;
  clearLabel: string;
  onClear: () => void;
  applyButton: ReactNode;
  children: ReactNode;
};

export function FilterPanel({ clearLabel, onClear, applyButton, ...sheetProps }: FilterPanelProps) {
  const { t } = useTranslation('ui');

  return (
    <Sheet
      {...sheetProps}
      title={t('filters')}
      closeControl="collapse"
      isFooterRaised
      contentStyle={styles.content}
      footer={
        <Row gap="xl" justify="space-between">
          <TextLink
            label={clearLabel}
            variant="bodyLarge"
            color="gray900"
            isUnderlined
            onPress={onClear}
            style={styles.clearLink}
          />
          <View style={styles.applyButton}>{applyButton}</View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  clearLink: { flexShrink: 1 },
  applyButton: { flexShrink: 1, minWidth: '58%' },
});
