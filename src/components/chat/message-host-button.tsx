import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { sizes } from '@/constants/theme';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useOpenThread } from '@/queries/use-threads';

type MessageHostButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & {
  listing: { id: string };
  isIconOnly?: boolean;
};

export function MessageHostButton({ listing, isIconOnly, ...buttonProps }: MessageHostButtonProps) {
  const { t } = useTranslation('chat');
  const requireVerification = useRequireVerification();
  const openThread = useOpenThread();
  const handlePress = () => requireVerification(() => openThread.mutate({ listingId: listing.id }));

  if (isIconOnly) {
    return (
      <IconButton
        icon={MessageCircle}
        label={t('messageHost')}
        size={sizes.control}
        disabled={openThread.isPending}
        onPress={handlePress}
      />
    );
  }
  return (
    <Button
      label={t('messageHost')}
      variant="outline"
      {...buttonProps}
      isLoading={openThread.isPending}
      onPress={handlePress}
    />
  );
}
