import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { TextLink } from '@/components/ui/text-link';
import { spacing } from '@/constants/theme';
import { useListingCount } from '@/queries/use-listing-search';
import { EMPTY_FILTERS, toSearchParameters, type SearchCriteria } from '@/utils/search-filters';

import { FilterFields } from './filter-fields';
import { formatRoomCount } from './format-room-count';

type FilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  criteria: SearchCriteria;
  onApply: (criteria: SearchCriteria) => void;
};

function ApplyButton({ criteria, onPress }: { criteria: SearchCriteria; onPress: () => void }) {
  const { t } = useTranslation('search');
  const { data: count } = useListingCount(toSearchParameters(criteria));
  const label =
    count === undefined
      ? t('filters.apply')
      : t('filters.applyCount', { rooms: formatRoomCount(t, count) });

  return <Button label={label} onPress={onPress} style={styles.applyButton} />;
}

/** Edits stay in a draft, which does not render the results, until the sheet closes by any control. */
export function FilterSheet({ isOpen, onClose, criteria, onApply }: FilterSheetProps) {
  const { t } = useTranslation(['search', 'ui']);
  const [draft, setDraft] = useState<SearchCriteria | null>(null);
  const displayedCriteria = draft ?? criteria;

  function applyDraft() {
    if (draft) onApply(draft);
    setDraft(null);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={applyDraft}
      title={t('ui:filters')}
      closeControl="collapse"
      isFooterRaised
      contentStyle={styles.content}
      footer={
        <Row gap="xl" justify="space-between">
          <TextLink
            label={t('filters.clearAll')}
            variant="bodyLarge"
            color="gray900"
            isUnderlined
            onPress={() => setDraft({ ...displayedCriteria, ...EMPTY_FILTERS })}
            style={styles.clearLink}
          />
          <ApplyButton criteria={displayedCriteria} onPress={applyDraft} />
        </Row>
      }
    >
      <FilterFields criteria={displayedCriteria} onChange={setDraft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  clearLink: { flexShrink: 1 },
  applyButton: { flexShrink: 1, minWidth: '58%' },
});
