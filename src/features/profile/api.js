import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAllItems, readBody } from '../../api/client';
import { PROFILE_KEY } from '../../api/queryKeys';
import { useAccount, useApi, useSession } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { useFeedback } from '../../components/ui/useFeedback';
import { CURRENT_AUTH_SESSION_KEY } from '../auth/api';

const AUTH_SESSIONS_KEY = ['authSessions'];

/** Runs `sendRequest(api, variables)`. If the sign-in is no longer recent, RecentSignInGate closes. */
function useAccountMutation(sendRequest) {
  const { api, queryClient } = useAccount();
  const refreshQueries = useRefreshQueries(PROFILE_KEY, AUTH_SESSIONS_KEY);
  const { reportFailure } = useFeedback();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: refreshQueries,
    onError({ code }) {
      reportFailure();
      if (code !== 'RECENT_SIGN_IN_REQUIRED') return;
      queryClient.setQueryData(CURRENT_AUTH_SESSION_KEY, { hasRecentSignIn: false });
    },
  });
}

/** This device first, then the most recently used. */
export function useAuthSessions() {
  const api = useApi();
  return useQuery({
    queryKey: AUTH_SESSIONS_KEY,
    staleTime: 0,
    async queryFn() {
      const items = await fetchAllItems((query) =>
        api.GET('/v1/me/auth-sessions', { params: { query } }),
      );
      return items.sort(
        (a, b) => b.isCurrent - a.isCurrent || b.lastUsedAt.localeCompare(a.lastUsedAt),
      );
    },
  });
}

/** The mutation takes one device's `authSessionId`, or nothing for all the other devices. */
export function useSignOutDevices() {
  return useAccountMutation((api, authSessionId) =>
    authSessionId
      ? api.DELETE('/v1/me/auth-sessions/{authSessionId}', { params: { path: { authSessionId } } })
      : api.DELETE('/v1/me/auth-sessions'),
  );
}

export function useChangePassword() {
  return useAccountMutation((api, body) => api.PUT('/v1/me/password', { body }));
}

export function useStartContactChange(path) {
  return useAccountMutation((api, body) => readBody(api.POST(path, { body })));
}

export function useConfirmContactChange(path = '/v1/me/contact-verification') {
  return useAccountMutation((api, body) => api.POST(path, { body }));
}

export function useRemovePhone() {
  return useAccountMutation((api) => api.DELETE('/v1/me/phone'));
}

export function useDisconnectProvider() {
  return useAccountMutation((api, provider) =>
    api.DELETE('/v1/me/platform-identities/{provider}', { params: { path: { provider } } }),
  );
}

export function useEnableTwoStep() {
  return useAccountMutation((api) => readBody(api.PUT('/v1/me/two-step')));
}

export function useDisableTwoStep() {
  return useAccountMutation((api) => api.DELETE('/v1/me/two-step'));
}

export function useRegenerateRecoveryCodes() {
  return useAccountMutation((api) => readBody(api.POST('/v1/me/recovery-codes')));
}

export function useCancelTwoStepReset() {
  return useAccountMutation((api) => api.DELETE('/v1/me/two-step-reset'));
}

/** `onDeleted` is a parameter because closing the account unmounts the calling screen. */
export function useDeleteAccount(onDeleted) {
  const session = useSession();
  return useAccountMutation(async (api) => {
    await api.DELETE('/v1/me');
    await session.signOut();
    onDeleted();
  });
}
