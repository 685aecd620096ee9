import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui/text-link';
import { getErrorMessage } from '@/i18n/error-message';
import {
  useDeleteSavedSearch,
  useSavedSearches,
  useSaveSearch,
} from '@/queries/use-saved-searches';
import { showSnackbar } from '@/stores/snackbar-store';
import { toSearchParameters, type SearchCriteria } from '@/utils/search-filters';

import { isSameSearch } from './saved-search-criteria';

/** Turns the alert for the current search on or off. */
export function SearchAlertButton({ criteria }: { criteria: SearchCriteria }) {
  const { t } = useTranslation('saved');
  const savedSearch = useSavedSearches({ isBackground: true }).data?.find((search) =>
    isSameSearch(search, criteria),
  );
  const saveSearch = useSaveSearch();
  const deleteSearch = useDeleteSavedSearch();

  async function toggleAlert() {
    if (saveSearch.isPending || deleteSearch.isPending) return;
    try {
      if (savedSearch) await deleteSearch.mutateAsync(savedSearch.id);
      else await saveSearch.mutateAsync(toSearchParameters(criteria));
      showSnackbar(t(savedSearch ? 'alerts.deleted' : 'alerts.created'));
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  }

  return (
    <TextLink
      icon={savedSearch ? BellRing : BellPlus}
      label={t(savedSearch ? 'alerts.turnOff' : 'alerts.turnOn')}
      onPress={() => void toggleAlert()}
    />
  );
}
