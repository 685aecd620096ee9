import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ShareToTeamSheet } from '@/components/chat/share-to-team-sheet';
import { IconButton, type IconButtonVariant } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';

export function ShareToTeamButton({
  listingId,
  variant,
}: {
  listingId: string;
  variant: IconButtonVariant;
}) {
  const { t } = useTranslation('chat');
  const sheet = useDisclosure();

  return (
    <>
      <IconButton icon={Send} label={t('share.title')} variant={variant} onPress={sheet.open} />
      <ShareToTeamSheet isOpen={sheet.isOpen} onClose={sheet.close} listingId={listingId} />
    </>
  );
}
