import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { ReceiptResultCard } from '@/components/bond/receipt-result-card';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Illustration } from '@/components/ui/illustration';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { radii } from '@/constants/theme';
import type { BondRules } from '@/queries/use-bond-rules';
import { useReceiptChecks } from '@/queries/use-receipt-checks';

function IntroductionCard() {
  const { t } = useTranslation('bond');

  return (
    <Card tone="highlight">
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Text variant="heading">{t('introduction.title')}</Text>
          <Text color="gray600">{t('introduction.message')}</Text>
        </Column>
        <Illustration name="receipt-check" width={96} />
      </Row>
    </Card>
  );
}

export function LatestCheckSection({ rules }: { rules: BondRules }) {
  const { t } = useTranslation('bond');
  const checksQuery = useReceiptChecks();

  if (checksQuery.isPending) {
    return (
      <SkeletonGroup>
        <SkeletonBlock height={140} radius={radii.card} />
      </SkeletonGroup>
    );
  }
  if (checksQuery.isLoadingError) {
    return (
      <ErrorState
        layout="compact"
        title={t('history.failed')}
        error={checksQuery.error}
        onRetry={checksQuery.refetch}
      />
    );
  }

  const [latestCheck] = checksQuery.data;
  if (!latestCheck) return <IntroductionCard />;
  return (
    <Column gap="sm">
      <SectionHeading
        title={t('history.latest')}
        action={
          <TextLink
            label={t('history.seeAll')}
            trailingIcon={ChevronRight}
            isInline
            onPress={() => router.push('/bond/receipts')}
          />
        }
      />
      <ReceiptResultCard
        check={latestCheck}
        rules={rules}
        onPress={() =>
          router.push({ pathname: '/bond/receipts/[id]', params: { id: latestCheck.id } })
        }
      />
    </Column>
  );
}
