import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { MessageHostButton } from '@/components/chat/message-host-button';
import { ManageSlotsButton } from '@/components/inspections/manage-slots-button';
import { RequestInspectionButton } from '@/components/inspections/request-inspection-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { navigateBack } from '@/utils/navigate-back';

type ListingFooterProps = { listing: Listing; isOwner: boolean };

function ListingActions({ listing, isOwner }: ListingFooterProps) {
  const { t } = useTranslation('listing');
  const isNarrowWindow = useIsNarrowWindow();

  if (isOwner && listing.status !== 'removed') {
    return (
      <ButtonRow>
        <ManageSlotsButton listing={listing} />
        <Button
          label={t('owner.edit')}
          icon={Pencil}
          onPress={() => router.push(`/listings/${listing.id}/edit`)}
        />
      </ButtonRow>
    );
  }
  if (listing.status !== 'live')
    return <Button label={t('missing.action')} variant="outline" onPress={navigateBack} />;

  return (
    <ButtonRow>
      <MessageHostButton listing={listing} isIconOnly={isNarrowWindow} />
      <RequestInspectionButton listing={listing} />
    </ButtonRow>
  );
}

export function ListingFooter(props: ListingFooterProps) {
  return (
    <Footer isRaised>
      <ListingActions {...props} />
    </Footer>
  );
}
