import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { State } from '@/api/generated';
import { STATE_OPTIONS, useBondParameters } from '@/components/bond/bond-parameters';
import { BondRuleSection } from '@/components/bond/bond-rule-section';
import { BondSkeleton } from '@/components/bond/bond-skeleton';
import { LatestCheckSection } from '@/components/bond/latest-check-section';
import { PaymentSteps } from '@/components/bond/payment-steps';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ErrorState } from '@/components/ui/error-state';
import { IconButton } from '@/components/ui/icon-button';
import { PanelScreen } from '@/components/ui/panel-screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { spacing } from '@/constants/theme';
import { useBondRules } from '@/queries/use-bond-rules';
import { useCampus } from '@/queries/use-campuses';
import { useCurrentUser } from '@/queries/use-current-user';
import { useReceiptChecks } from '@/queries/use-receipt-checks';

function BondGuideContent({ state }: { state: State }) {
  const { t } = useTranslation('bond');
  const { listingId } = useBondParameters();
  const rulesQuery = useBondRules();
  const checksQuery = useReceiptChecks();

  if (rulesQuery.isPending) return <BondSkeleton />;
  if (rulesQuery.isLoadingError)
    return <ErrorState error={rulesQuery.error} onRetry={rulesQuery.refetch} />;

  async function refetchGuide() {
    const [rulesResult] = await Promise.all([rulesQuery.refetch(), checksQuery.refetch()]);
    return rulesResult;
  }

  return (
    <ScrollBody
      onRefresh={refetchGuide}
      isFooterRaised
      footer={
        <Button
          label={t('checkReceipt')}
          icon={ScanLine}
          onPress={() =>
            router.push({ pathname: '/bond/receipts/new', params: { state, listingId } })
          }
        />
      }
    >
      <BondRuleSection rule={rulesQuery.data[state]} />
      <LatestCheckSection rules={rulesQuery.data} />
      <PaymentSteps rule={rulesQuery.data[state]} />
    </ScrollBody>
  );
}

export function BondGuideScreen() {
  const { t } = useTranslation('bond');
  const user = useCurrentUser();
  const campus = useCampus(user.campusId);
  const parameters = useBondParameters();
  const [selectedState, setSelectedState] = useState<State>();
  const state = selectedState ?? parameters.state ?? campus?.state ?? 'NSW';

  return (
    <PanelScreen
      title={t('title')}
      navigation="back"
      actions={
        user.role === 'moderator' && (
          <IconButton
            icon={Pencil}
            label={t('editor.title', { state })}
            variant="translucent"
            onPress={() =>
              router.push({ pathname: '/bond/rules/[stateCode]', params: { stateCode: state } })
            }
          />
        )
      }
      headerContent={
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.stateScroll}
          contentContainerStyle={styles.stateRow}
        >
          <View style={styles.states}>
            <ChipGroup
              options={STATE_OPTIONS}
              value={state}
              onChange={setSelectedState}
              layout="fill"
              isOnDark
            />
          </View>
        </ScrollView>
      }
    >
      <BondGuideContent state={state} />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  stateScroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  stateRow: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  states: { flexGrow: 1 },
});
