import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import {
  decideModerationItem,
  getModerationEvidence,
  liftSuspension,
  listModerationDecisions,
  listModerationQueue,
  listSuspensions,
  type DecisionRequest,
  type ModerationItem,
  type ModerationItemKind,
} from '@/api/generated';
import { createCursorQueryOptions, type FetchPage } from '@/queries/cursor-pagination';
import { listingKeys } from '@/queries/keys/listings';
import { moderationKeys } from '@/queries/keys/moderation';
import { hasErrorCode } from '@/utils/api-error';

const LIST_REFRESH_INTERVAL_MS = 60_000;

export type ItemPath = Pick<ModerationItem, 'kind' | 'id'>;

/** Members and other moderators change these lists without a socket event. */
function useModerationList<Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) {
  return useInfiniteQuery({
    ...createCursorQueryOptions(queryKey, fetchPage),
    staleTime: 0,
    refetchInterval: LIST_REFRESH_INTERVAL_MS,
  });
}

export type ModerationListQuery<Item> = ReturnType<typeof useModerationList<Item>>;

export function useModerationQueue(kind?: ModerationItemKind) {
  return useModerationList(moderationKeys.queue(kind), (cursor, signal) =>
    listModerationQueue({ query: { kind, cursor }, signal }),
  );
}

export function useAuditTrail() {
  return useModerationList(moderationKeys.decisions, (cursor, signal) =>
    listModerationDecisions({ query: { cursor }, signal }),
  );
}

export function useSuspensions() {
  return useModerationList(moderationKeys.suspensions, (cursor, signal) =>
    listSuspensions({ query: { cursor }, signal }),
  );
}

/** A decision closes the loaded reports, so they change only when the moderator refreshes them. */
export function useModerationEvidence(path: ItemPath) {
  return useQuery({
    queryKey: moderationKeys.evidence(path.id),
    queryFn: async ({ signal }) => (await getModerationEvidence({ path, signal })).data,
    staleTime: 'static',
    gcTime: 0,
  });
}

function useDecision(sendDecision: (body: DecisionRequest) => Promise<unknown>) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendDecision,
    onSettled: (_response, error) => {
      if (error && !hasErrorCode(error, 'moderation_item_closed')) return;
      void queryClient.invalidateQueries({ queryKey: moderationKeys.lists });
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
    },
  });
}

export type DecisionMutation = ReturnType<typeof useDecision>;

export function useDecideItem(path: ItemPath, reportIds: string[]) {
  return useDecision((body) => decideModerationItem({ path, body: { ...body, reportIds } }));
}

export function useLiftSuspension(userId: string) {
  return useDecision((body) => liftSuspension({ path: { id: userId }, body }));
}
