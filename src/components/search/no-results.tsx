import { useTranslation } from 'react-i18next';

import { SearchAlertButton } from '@/components/saved/search-alert-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { EMPTY_FILTERS, getActiveFilterNames, removeCampus } from '@/utils/search-filters';

import { ActiveFilterChips } from './active-filter-chips';
import type { SearchProps } from './search-props';

type NoResultsProps = SearchProps & { onRefresh: () => Promise<{ error: unknown }> };

export function NoResults({ criteria, campus, onCriteriaChange, onRefresh }: NoResultsProps) {
  const { t } = useTranslation('search');

  // Without filters to reset, the way forward is a wider area: the state, then the country.
  function getAreaAction() {
    if (!criteria.campusId && !criteria.state) return undefined;
    const state = campus?.state ?? null;
    return {
      label: t('empty.searchArea', { area: state ?? t('header.australia') }),
      onPress: () => onCriteriaChange(removeCampus(criteria, state)),
    };
  }

  return (
    <ScrollBody onRefresh={onRefresh} contentStyle={{ gap: 0, paddingBottom: 0 }}>
      <ActiveFilterChips criteria={criteria} onCriteriaChange={onCriteriaChange} />
      <Column justify="center" style={{ flexGrow: 1 }}>
        {getActiveFilterNames(criteria).length > 0 ? (
          <EmptyState
            layout="inline"
            illustration="empty-search"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.reset'),
              onPress: () => onCriteriaChange({ ...criteria, ...EMPTY_FILTERS }),
            }}
          />
        ) : (
          <EmptyState
            layout="inline"
            illustration="empty-search"
            title={t('empty.areaTitle')}
            message={t('empty.areaMessage')}
            action={getAreaAction()}
          />
        )}
        <Column align="center">
          <SearchAlertButton criteria={criteria} />
        </Column>
      </Column>
    </ScrollBody>
  );
}
