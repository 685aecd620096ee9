import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { MessageHostButton } from '@/components/chat/message-host-button';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';

export function ListingFooter({ listing, isOwner }: { listing: Listing; isOwner: boolean }) {
  const { t } = useTranslation('listing');

  if (listing.status === 'removed') return null;
  if (!isOwner) {
    if (listing.status !== 'live') return null;
    return (
      <Footer isRaised>
        <ButtonRow>
          <MessageHostButton listing={listing} />
        </ButtonRow>
      </Footer>
    );
  }

  return (
    <Footer isRaised>
      <Button
        label={t('owner.edit')}
        icon={Pencil}
        onPress={() => router.push(`/listings/${listing.id}/edit`)}
      />
    </Footer>
  );
}
