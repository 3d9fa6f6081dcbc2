import { useMutation, useQuery } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { isTransientError } from '../../api/errors';
import { CALENDARS_KEY, OCCURRENCES_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useApi } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';

// Under the profile's key, so that it is refetched whenever the profile is invalidated.
const GUARDIAN_INVITES_KEY = [...PROFILE_KEY, 'guardianInvites'];
const INVITE_POLL_INTERVAL_MS = 10_000;

const DEPENDENT_PATH = '/v1/me/dependents/{dependentId}';
const INVITE_PATH = '/v1/me/dependents/{dependentId}/guardian-invite';
const GUARDIAN_PATH = '/v1/me/dependents/{dependentId}/guardians/{guardianId}';

function isAwaitingOtherGuardian({ items, pendingClaimCount }) {
  return pendingClaimCount > 0 || items.some(({ guardianInvite }) => guardianInvite?.code);
}

/** The dependents with their invites. It can hold a claimant's address, so it is not persisted. */
export function useGuardianInvites() {
  const api = useApi();
  return useQuery({
    queryKey: GUARDIAN_INVITES_KEY,
    queryFn: () => readBody(api.GET('/v1/me/dependents')),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && isAwaitingOtherGuardian(data) ? INVITE_POLL_INTERVAL_MS : false,
  });
}

export function findGuardianInvite(invitesQuery, dependentId) {
  return invitesQuery.data?.items.find(({ id }) => id === dependentId)?.guardianInvite;
}

/** Returns a function that resolves once the profile is refetched. What the user may see follows. */
export function useRefreshFamily() {
  const refreshProfile = useRefreshQueries(PROFILE_KEY);
  const refreshContent = useRefreshQueries(CALENDARS_KEY, OCCURRENCES_KEY);
  return function refreshFamily() {
    refreshContent();
    return refreshProfile();
  };
}

/** Runs `sendRequest(api, variables)`. A refusal refetches too, as it means the data was stale. */
function useFamilyMutation(sendRequest) {
  const api = useApi();
  const refreshFamily = useRefreshFamily();
  return useMutation({
    mutationFn: (variables) => readBody(sendRequest(api, variables)),
    onSettled: (result, error) => (error && isTransientError(error) ? undefined : refreshFamily()),
  });
}

/** Adds a dependent or, given `dependentId`, changes one. */
export function useSaveDependent(dependentId) {
  return useFamilyMutation((api, body) =>
    dependentId
      ? api.PATCH(DEPENDENT_PATH, { params: { path: { dependentId } }, body })
      : api.POST('/v1/me/dependents', { body }),
  );
}

export function useClaimGuardianInvite() {
  return useFamilyMutation((api, body) => api.POST('/v1/me/guardian-claims', { body }));
}

// The mutations below take their route's path parameters.

export function useDeleteDependent() {
  return useFamilyMutation((api, path) => api.DELETE(DEPENDENT_PATH, { params: { path } }));
}

export function useCreateGuardianInvite() {
  return useFamilyMutation((api, path) => api.POST(INVITE_PATH, { params: { path } }));
}

export function useRevokeGuardianInvite() {
  return useFamilyMutation((api, path) => api.DELETE(INVITE_PATH, { params: { path } }));
}

export function useConfirmGuardian() {
  return useFamilyMutation((api, path) => api.PUT(GUARDIAN_PATH, { params: { path } }));
}

export function useRemoveGuardian() {
  return useFamilyMutation((api, path) => api.DELETE(GUARDIAN_PATH, { params: { path } }));
}
