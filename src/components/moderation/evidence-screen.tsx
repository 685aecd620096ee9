import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { zModerationItem } from '@/api/generated/zod.gen';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { getErrorMessage } from '@/i18n/error-message';
import { useModerationEvidence, type ItemPath } from '@/queries/use-moderation';
import { hasErrorCode } from '@/utils/api-error';
import { navigateBack } from '@/utils/navigate-back';

import { EvidenceReview } from './evidence-review';

const itemPathSchema = zModerationItem.pick({ kind: true, id: true });

function EvidenceContent({ path, verdict }: { path: ItemPath; verdict?: string }) {
  const { t } = useTranslation('moderation');
  const { data, error, isPending, refetch } = useModerationEvidence(path);

  if (isPending) return <SkeletonList variant="card" count={2} />;
  if (hasErrorCode(error, 'moderation_item_closed') || hasErrorCode(error, 'own_moderation_item')) {
    return (
      <EmptyState
        illustration="success"
        title={t('evidence.closedTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('evidence.backToQueue'), onPress: navigateBack }}
      />
    );
  }
  if (!data) return <ErrorState error={error} onRetry={refetch} />;
  return <EvidenceReview evidence={data} initialVerdict={verdict} onRefresh={refetch} />;
}

export function EvidenceScreen() {
  const { t } = useTranslation('moderation');
  const parameters = useLocalSearchParams<{ kind: string; id: string; verdict?: string }>();
  const path = itemPathSchema.safeParse(parameters).data;

  if (!path) return <Redirect href="/queue" />;
  return (
    <StackScreen title={t(`kinds.${path.kind}`)}>
      <EvidenceContent key={path.id} path={path} verdict={parameters.verdict} />
    </StackScreen>
  );
}
