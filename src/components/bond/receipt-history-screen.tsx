import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import type { ReceiptCheck } from '@/api/generated';
import { ReceiptSummary } from '@/components/bond/receipt-summary';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Icon } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/paged-list';
import { SkeletonList } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { useReceiptChecks } from '@/queries/use-receipt-checks';

function ReceiptHistoryCard({ check }: { check: ReceiptCheck }) {
  return (
    <Card
      onPress={() => router.push({ pathname: '/bond/receipts/[id]', params: { id: check.id } })}
    >
      <Row gap="sm">
        <ReceiptSummary check={check} />
        <Icon icon={ChevronRight} color="gray600" />
      </Row>
    </Card>
  );
}

function ReceiptHistoryContent() {
  const { t } = useTranslation('bond');
  const checksQuery = useReceiptChecks();

  if (checksQuery.isPending) return <SkeletonList variant="card" />;
  if (checksQuery.isLoadingError)
    return <ErrorState error={checksQuery.error} onRetry={checksQuery.refetch} />;
  if (checksQuery.data.length === 0) {
    return (
      <EmptyState
        illustration="receipt-check"
        title={t('history.empty')}
        message={t('introduction.message')}
        action={{ label: t('checkReceipt'), onPress: () => router.push('/bond/receipts/new') }}
      />
    );
  }
  return (
    <PagedList
      query={checksQuery}
      data={checksQuery.data}
      keyExtractor={(check) => check.id}
      renderItem={({ item }) => <ReceiptHistoryCard check={item} />}
    />
  );
}

export function ReceiptHistoryScreen() {
  const { t } = useTranslation('bond');

  return (
    <StackScreen title={t('history.title')}>
      <ReceiptHistoryContent />
    </StackScreen>
  );
}
