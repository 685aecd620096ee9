import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useHasStoredConfirmedInspection } from '@/queries/use-inspections';
import { cancelFailedRequests } from '@/stores/offline-store';

import { openInspections } from './open-inspections';

/** Leaves the offline screen for the confirmed inspections that the device has stored, if any. */
export function StoredInspectionsButton() {
  const { t } = useTranslation('inspections');
  const hasConfirmedInspection = useHasStoredConfirmedInspection();

  if (!hasConfirmedInspection) return null;
  return (
    <Button
      label={t('viewConfirmed')}
      variant="outline"
      onPress={() => {
        cancelFailedRequests();
        openInspections();
      }}
    />
  );
}
