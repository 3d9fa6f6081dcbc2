import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { PROFILE_KEY } from '../../api/queryKeys';
import { useAccount, useApi } from '../../api/SessionProvider';

export function createProfileQuery({ api, isGuest }) {
  return {
    ...PERSISTED_QUERY,
    queryKey: PROFILE_KEY,
    queryFn: () => readBody(api.GET('/v1/me')),
    enabled: !isGuest,
  };
}

/** The query has no data for a guest. */
export function useProfile() {
  return useQuery(createProfileQuery(useAccount()));
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => readBody(api.PATCH('/v1/me', { body: changes })),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

export function useMembership(calendarId) {
  const { data: profile } = useProfile();
  return profile?.memberships.find((membership) => membership.calendarId === calendarId);
}

export function useHasPermission(calendarId, permission) {
  return useMembership(calendarId)?.permissions[permission] ?? false;
}

export function useIsAdvisor(calendarId) {
  return useMembership(calendarId)?.isAdvisor ?? false;
}
