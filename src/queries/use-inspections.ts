import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptInspection,
  cancelInspection,
  confirmInspection,
  declineInspection,
  getListingAddress,
  listInspections,
  requestInspection,
  type Inspection,
  type InspectionPeriod,
  type InspectionRequest,
} from '@/api/generated';
import { ROLE_TABS } from '@/constants/role-tabs';
import { getErrorMessage } from '@/i18n/error-message';
import { i18n } from '@/i18n/i18n';
import { createCursorQueryOptions } from '@/queries/cursor-pagination';
import {
  cacheInspection,
  removeStoredAddress,
  type InspectionPages,
} from '@/queries/inspection-cache';
import { inspectionKeys } from '@/queries/keys/inspections';
import { listingKeys } from '@/queries/keys/listings';
import { useCurrentUser } from '@/queries/use-current-user';
import { useSessionStore } from '@/stores/session-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { hasErrorCode } from '@/utils/api-error';

// One page of upcoming inspections serves the dashboard, the request button and offline reading.
const PAGE_SIZES = { upcoming: 100, past: 20 };

const ACTION_REQUESTS = {
  accept: acceptInspection,
  decline: declineInspection,
  confirm: confirmInspection,
  cancel: cancelInspection,
};

export function useInspections(period: InspectionPeriod) {
  const { role } = useCurrentUser();

  return useInfiniteQuery({
    ...createCursorQueryOptions(inspectionKeys.list(period), (cursor, signal) =>
      listInspections({ query: { period, limit: PAGE_SIZES[period], cursor }, signal }),
    ),
    enabled: ROLE_TABS[role].includes('inspections'),
    meta: { isPersisted: period === 'upcoming' },
  });
}

/** Returns the requests that wait for the user's answer as a host, earliest slot first. */
export function useHostRequests(): Inspection[] {
  const user = useCurrentUser();
  const { data = [] } = useInspections('upcoming');
  return data.filter(({ host, status }) => host.id === user.id && status === 'requested');
}

/** Counts the inspections that wait for the user to answer or to confirm. */
export function useActionableInspectionCount(): number {
  const user = useCurrentUser();
  const { data = [] } = useInspections('upcoming');
  return data.filter(
    ({ host, status }) => status === (host.id === user.id ? 'requested' : 'accepted'),
  ).length;
}

/** Asks whether the user may still read an address, and removes the stored copy if not. */
export function useAddressAccessCheck(listingId: string, isEnabled: boolean): void {
  const queryClient = useQueryClient();

  useQuery({
    queryKey: inspectionKeys.addressAccess(listingId),
    queryFn: async ({ signal }) => {
      try {
        await getListingAddress({ path: { id: listingId }, signal });
        return true;
      } catch (error) {
        const isRefused =
          hasErrorCode(error, 'address_hidden') || hasErrorCode(error, 'listing_not_found');
        if (!isRefused) throw error;
        removeStoredAddress(queryClient, listingId);
        void queryClient.invalidateQueries({ queryKey: inspectionKeys.all });
        return false;
      }
    },
    enabled: isEnabled,
    staleTime: 0,
    meta: { isBackground: true },
  });
}

export function useRequestInspection() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: InspectionRequest) => (await requestInspection({ body })).data,
    // A refusal means that the slots on screen are outdated.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: inspectionKeys.all }),
  });
}

/** Reports the result in a snackbar, because a successful change can remove the caller's card. */
export function useInspectionAction(action: keyof typeof ACTION_REQUESTS) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();

  return useMutation({
    mutationFn: async (id: string) => (await ACTION_REQUESTS[action]({ path: { id } })).data,
    onSuccess(inspection) {
      cacheInspection(queryClient, inspection);
      if (action === 'cancel' && inspection.seeker.id === user.id) {
        removeStoredAddress(queryClient, inspection.listing.id);
      }
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
      showSnackbar(i18n.t(`inspections:done.${action}`));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: inspectionKeys.all }),
  });
}

/** Reads the cache without a request. An expired session keeps its cache but cannot open the list. */
export function useHasStoredConfirmedInspection(): boolean {
  const isSignedIn = useSessionStore((state) => Boolean(state.token));
  const data = useQueryClient().getQueryData<InspectionPages>(inspectionKeys.list('upcoming'));
  const inspections = data?.pages.flatMap((page) => page.items) ?? [];
  return isSignedIn && inspections.some(({ status }) => status === 'confirmed');
}
