import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { parseState } from '@/components/bond/bond-parameters';
import { BondRuleForm } from '@/components/bond/bond-rule-form';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBondRules } from '@/queries/use-bond-rules';
import { useCurrentUser } from '@/queries/use-current-user';

export function BondRuleEditorScreen() {
  const { t } = useTranslation('bond');
  const { role } = useCurrentUser();
  // The segment is not named `state`, which a navigator would read as its own initial state.
  const state = parseState(useLocalSearchParams<{ stateCode: string }>().stateCode);
  const rulesQuery = useBondRules();

  if (role !== 'moderator' || !state) return <Redirect href="/bond" />;
  if (rulesQuery.data) return <BondRuleForm rule={rulesQuery.data[state]} />;
  return (
    <StackScreen title={t('editor.title', { state })}>
      {rulesQuery.isPending ? (
        <SkeletonList variant="field" count={4} />
      ) : (
        <ErrorState error={rulesQuery.error} onRetry={rulesQuery.refetch} />
      )}
    </StackScreen>
  );
}
