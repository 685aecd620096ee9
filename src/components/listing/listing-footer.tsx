import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';

export function ListingFooter({ listing, isOwner }: { listing: Listing; isOwner: boolean }) {
  const { t } = useTranslation('listing');

  if (!isOwner || listing.status === 'removed') return null;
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
