import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  getGroup,
  leaveGroup,
  listGroups,
  listInvitations,
  withdrawInvitation,
  type InvitationRequest,
} from '@/api/generated';
import { groupKeys } from '@/queries/keys/roommates';
import { threadKeys } from '@/queries/keys/threads';

export function useGroups() {
  return useQuery({
    queryKey: groupKeys.list,
    queryFn: async ({ signal }) => (await listGroups({ signal })).data.items,
    meta: { isBackground: true },
  });
}

export function useGroup(groupId: string) {
  return useQuery({
    queryKey: groupKeys.detail(groupId),
    queryFn: async ({ signal }) => (await getGroup({ path: { id: groupId }, signal })).data,
  });
}

export function useInvitations() {
  return useQuery({
    queryKey: groupKeys.invitations,
    queryFn: async ({ signal }) => (await listInvitations({ signal })).data.items,
    meta: { isBackground: true },
  });
}

/** Refreshes after a failure too, which usually means that another member changed the group. */
function useGroupMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: groupKeys.all });
      void queryClient.invalidateQueries({ queryKey: threadKeys.all });
    },
  });
}

export function useCreateInvitation() {
  return useGroupMutation((body: InvitationRequest) => createInvitation({ body }));
}

export function useAcceptInvitation() {
  return useGroupMutation((id: string) => acceptInvitation({ path: { id } }));
}

export function useDeclineInvitation() {
  return useGroupMutation((id: string) => declineInvitation({ path: { id } }));
}

export function useWithdrawInvitation() {
  return useGroupMutation((id: string) => withdrawInvitation({ path: { id } }));
}

export function useLeaveGroup() {
  return useGroupMutation((id: string) => leaveGroup({ path: { id } }));
}
