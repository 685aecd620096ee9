import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';

import { formatListingCount } from './format-listing-count';
import { ViewToggle, type SearchView } from './view-toggle';

type ResultsToolbarProps = {
  /** Undefined while the results load. */
  totalCount: number | undefined;
  sortLabel: string;
  onOpenSort: () => void;
  onViewChange: (view: SearchView) => void;
};

export function ResultsToolbar({
  totalCount,
  sortLabel,
  onOpenSort,
  onViewChange,
}: ResultsToolbarProps) {
  const { t } = useTranslation('search');

  return (
    <Row gap="sm" justify="space-between" isWrapping style={styles.toolbar}>
      <Column align="flex-start">
        <Text role="heading" aria-live="polite" variant="heading">
          {totalCount === undefined ? t('searching') : formatListingCount(t, totalCount)}
        </Text>
        <TextLink
          label={sortLabel}
          aria-label={`${t('sort.title')}: ${sortLabel}`}
          color="gray600"
          weight="regular"
          trailingIcon={ChevronDown}
          isInline
          onPress={onOpenSort}
        />
      </Column>
      <View>
        <ViewToggle value="list" onChange={onViewChange} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: 18, paddingBottom: spacing.md + spacing.xxs },
});
