import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import type { SavedSearch } from '@/api/generated';
import { useFilterLabels } from '@/components/search/use-filter-labels';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconDisc } from '@/components/ui/icon-disc';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { getMutationErrorMessage } from '@/i18n/error-message';
import { useCampus } from '@/queries/use-campuses';
import { useDeleteSavedSearch } from '@/queries/use-saved-searches';

import { toSearchCriteria } from './saved-search-criteria';

export function SavedSearchCard({ search }: { search: SavedSearch }) {
  const { t } = useTranslation(['saved', 'search']);
  const criteria = toSearchCriteria(search);
  const campus = useCampus(criteria.campusId);
  const filterLabels = useFilterLabels(criteria);
  const { setCriteria } = useSearchCriteria();
  const deleteSearch = useDeleteSavedSearch();
  const confirmation = useDisclosure();

  function openSearch() {
    setCriteria(criteria);
    router.dismissTo('/search');
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={BellRing} color="lime800" background="lime100" />
        <Column isFlexible>
          <Text color="gray600">
            {t(criteria.campusId ? 'search:header.roomsNear' : 'search:header.roomsIn')}
          </Text>
          <Text variant="bodyLarge" weight="bold">
            {criteria.campusId ? campus?.name : (criteria.state ?? t('search:header.australia'))}
          </Text>
        </Column>
      </Row>
      {filterLabels.length > 0 && (
        <Row gap="sm" isWrapping>
          {filterLabels.map(({ name, label }) => (
            <Tag key={name} label={label} size="small" />
          ))}
        </Row>
      )}
      <ButtonRow>
        <Button
          label={t('alerts.delete')}
          variant="outline"
          size="small"
          onPress={confirmation.open}
        />
        <Button label={t('search:filters.apply')} size="small" onPress={openSearch} />
      </ButtonRow>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('alerts.deleteTitle')}
        message={t('alerts.deleteMessage')}
        confirmLabel={t('alerts.delete')}
        isDestructive
        isLoading={deleteSearch.isPending}
        error={getMutationErrorMessage(deleteSearch)}
        onConfirm={() => deleteSearch.mutate(search.id, { onSuccess: confirmation.close })}
      />
    </Card>
  );
}
