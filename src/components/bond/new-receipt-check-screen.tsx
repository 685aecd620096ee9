import { useTranslation } from 'react-i18next';

import { ReceiptForm } from '@/components/bond/receipt-form';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useReceiptListings } from '@/queries/use-receipt-checks';

export function NewReceiptCheckScreen() {
  const { t } = useTranslation('bond');
  const listingsQuery = useReceiptListings();

  if (listingsQuery.data) return <ReceiptForm listings={listingsQuery.data} />;

  return (
    <StackScreen title={t('checkReceipt')}>
      {listingsQuery.isPending ? (
        <SkeletonList variant="field" count={4} />
      ) : (
        <ErrorState error={listingsQuery.error} onRetry={listingsQuery.refetch} />
      )}
    </StackScreen>
  );
}
