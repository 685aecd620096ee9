import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/generated';
import { MessageHostButton } from '@/components/chat/message-host-button';
import { openListing } from '@/components/listing/open-listing';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useInspectionAction } from '@/queries/use-inspections';
import { hasStarted, isActiveInspection } from '@/utils/inspections';

import { EndInspectionButton } from './end-inspection-button';
import { openBondGuide } from './open-bond-guide';

type InspectionProps = { inspection: Inspection };

function AdvanceButton({ inspection, action }: InspectionProps & { action: 'accept' | 'confirm' }) {
  const { t } = useTranslation('inspections');
  const mutation = useInspectionAction(action);

  return (
    <Button
      label={t(`actions.${action}`)}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate(inspection.id)}
    />
  );
}

export function HostActions({ inspection }: InspectionProps) {
  if (!isActiveInspection(inspection) || hasStarted(inspection)) return null;

  return inspection.status === 'requested' ? (
    <ButtonRow>
      <EndInspectionButton inspection={inspection} action="decline" />
      <AdvanceButton inspection={inspection} action="accept" />
    </ButtonRow>
  ) : (
    <EndInspectionButton inspection={inspection} action="cancel" />
  );
}

export function SeekerActions({ inspection }: InspectionProps) {
  const { t } = useTranslation('inspections');
  const { listing, status } = inspection;

  if (status === 'declined' || status === 'cancelled') {
    if (listing.status !== 'live') return null;
    return (
      <Button
        label={t('actions.pickAgain')}
        variant="outline"
        onPress={() => openListing(listing.id)}
      />
    );
  }

  const isChangeable = status !== 'completed' && !hasStarted(inspection);
  return (
    <ButtonRow>
      {isChangeable && <EndInspectionButton inspection={inspection} action="cancel" />}
      {isChangeable && status === 'accepted' ? (
        <AdvanceButton inspection={inspection} action="confirm" />
      ) : (
        listing.status !== 'removed' && <MessageHostButton listing={listing} />
      )}
      {status === 'completed' && (
        <Button
          label={t('actions.bondGuide')}
          variant="outline"
          onPress={() => openBondGuide(inspection)}
        />
      )}
    </ButtonRow>
  );
}
