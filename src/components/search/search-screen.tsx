import { useState } from 'react';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { SavedLinkButton } from '@/components/saved/saved-link-button';
import { PanelScreen } from '@/components/ui/panel-screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSearchCriteria } from '@/hooks/use-search-criteria';
import { useCampus } from '@/queries/use-campuses';
import { useSearchStore } from '@/stores/search-store';
import { useStoreHydration } from '@/stores/user-store';
import { toSearchParameters } from '@/utils/search-filters';

import { CampusButton } from './campus-button';
import { FilterSheet } from './filter-sheet';
import { SearchField } from './search-field';
import { SearchList } from './search-list';
import { SearchMap } from './search-map';
import type { SearchView } from './view-toggle';

export function SearchScreen() {
  const isHydrated = useStoreHydration(useSearchStore);
  const { criteria, setCriteria } = useSearchCriteria();
  const campus = useCampus(criteria.campusId);
  const [view, setView] = useState<SearchView>('list');
  const filterSheet = useDisclosure();
  const searchProps = { criteria, campus, onCriteriaChange: setCriteria };

  return (
    <PanelScreen
      titleContent={<CampusButton {...searchProps} />}
      actions={
        <>
          <SavedLinkButton />
          <NotificationBell />
        </>
      }
      headerContent={<SearchField {...searchProps} onOpenFilters={filterSheet.open} />}
    >
      {isHydrated && view === 'list' && <SearchList {...searchProps} onViewChange={setView} />}
      {isHydrated && view === 'map' && (
        // New criteria reset the camera and the selection.
        <SearchMap
          key={JSON.stringify(toSearchParameters(criteria))}
          {...searchProps}
          onViewChange={setView}
        />
      )}
      <FilterSheet
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
        criteria={criteria}
        onApply={setCriteria}
      />
    </PanelScreen>
  );
}
