import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { ShareToGroupSheet } from '@/components/chat/share-to-group-sheet';
import { IconButton, type IconButtonVariant } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/use-disclosure';

export function ShareToGroupButton({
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
      <ShareToGroupSheet isOpen={sheet.isOpen} onClose={sheet.close} listingId={listingId} />
    </>
  );
}
