import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useRequireVerification } from '@/hooks/use-require-verification';
import { useOpenThread } from '@/queries/use-threads';

type MessageHostButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & { listing: { id: string } };

export function MessageHostButton({ listing, ...buttonProps }: MessageHostButtonProps) {
  const { t } = useTranslation('chat');
  const requireVerification = useRequireVerification();
  const openThread = useOpenThread();

  return (
    <Button
      label={t('messageHost')}
      variant="outline"
      {...buttonProps}
      isLoading={openThread.isPending}
      onPress={() => requireVerification(() => openThread.mutate({ listingId: listing.id }))}
    />
  );
}
