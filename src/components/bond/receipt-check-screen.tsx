import { router, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { BondRule, ReceiptCheck } from '@/api/generated';
import { BondSkeleton } from '@/components/bond/bond-skeleton';
import { DeleteCheckButton } from '@/components/bond/delete-check-button';
import { openOfficialWebsite } from '@/components/bond/open-official-website';
import { ReceiptResultCard } from '@/components/bond/receipt-result-card';
import { RuleNotes } from '@/components/bond/rule-notes';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionHeading } from '@/components/ui/section-heading';
import { Spinner } from '@/components/ui/spinner';
import { Column } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useBondRules } from '@/queries/use-bond-rules';
import { useReceiptCheck } from '@/queries/use-receipt-checks';
import { hasErrorCode } from '@/utils/api-error';

function NextSteps({ check, rule }: { check: ReceiptCheck; rule: BondRule }) {
  const { t } = useTranslation('bond');

  return (
    <>
      {check.result === 'fail' && (
        <Column gap="sm">
          <SectionHeading title={t('result.exceptions', { state: rule.state })} />
          <RuleNotes notes={rule.notes} />
        </Column>
      )}
      <Column gap="lg">
        <Column gap="sm">
          <SectionHeading title={t('confirmation.title')} />
          <Text color="gray600">{t('confirmation.message', { body: rule.lodgeBody })}</Text>
        </Column>
        <Button
          role="link"
          label={t('confirmation.action')}
          trailingIcon={ExternalLink}
          variant={check.result === 'pass' ? 'primary' : 'outline'}
          onPress={() => openOfficialWebsite(rule)}
        />
      </Column>
    </>
  );
}

function ReceiptCheckContent({ id }: { id: string }) {
  const { t } = useTranslation('bond');
  const checkQuery = useReceiptCheck(id);
  const rulesQuery = useBondRules();

  if (hasErrorCode(checkQuery.error, 'not_found')) {
    return (
      <EmptyState
        illustration="receipt-check"
        title={t('result.deleted')}
        action={{ label: t('checkReceipt'), onPress: () => router.replace('/bond/receipts/new') }}
      />
    );
  }
  if (checkQuery.isLoadingError)
    return <ErrorState error={checkQuery.error} onRetry={checkQuery.refetch} />;
  if (rulesQuery.isLoadingError)
    return <ErrorState error={rulesQuery.error} onRetry={rulesQuery.refetch} />;
  if (checkQuery.isPending || rulesQuery.isPending) return <BondSkeleton />;

  const check = checkQuery.data;
  if (check.result === 'pending') {
    return (
      <EmptyState
        illustration="receipt-check"
        title={t('result.pending.title')}
        message={t('result.pending.message')}
      >
        <Spinner />
      </EmptyState>
    );
  }

  function checkAnotherReceipt() {
    const terms = check.listingId
      ? {}
      : { rentWeekly: check.rentWeekly, bondAmount: check.bondAmount };
    router.replace({
      pathname: '/bond/receipts/new',
      params: { state: check.state, listingId: check.listingId, ...terms },
    });
  }

  return (
    <ScrollBody
      isFooterRaised
      footer={
        <Button
          label={t('checkAnother')}
          icon={ScanLine}
          variant={check.result === 'pass' ? 'outline' : 'primary'}
          onPress={checkAnotherReceipt}
        />
      }
    >
      <ReceiptResultCard check={check} rules={rulesQuery.data} />
      <NextSteps check={check} rule={rulesQuery.data[check.state]} />
    </ScrollBody>
  );
}

export function ReceiptCheckScreen() {
  const { t } = useTranslation('bond');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isSuccess } = useReceiptCheck(id);

  return (
    <StackScreen title={t('result.title')} actions={isSuccess && <DeleteCheckButton id={id} />}>
      <ReceiptCheckContent id={id} />
    </StackScreen>
  );
}
