import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { readBody } from '../../api/client';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { PROFILE_KEY } from '../../api/queryKeys';
import { useAccount, useApi, useSession } from '../../api/SessionProvider';
import { useRefreshQueries } from '../../api/useRefreshQueries';
import { useFeedback } from '../../components/ui/useFeedback';
import { clearGuestFollows, getGuestCalendarIds } from '../follows/api';
import { setFlowResult } from './flowStore';
import { useGuestFollowsOffer } from './useGuestFollowsOffer';

export const CURRENT_AUTH_SESSION_KEY = ['currentAuthSession'];

/** The methods that the server is configured for, besides email and password. */
export function useSignInMethods() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['signInMethods'],
    queryFn: () => readBody(api.GET('/v1/auth/methods')),
  });
}

/** Fetched once per screen, so that a refetch never hides a form that is being filled in. */
export function useCurrentAuthSession() {
  const api = useApi();
  return useQuery({
    queryKey: CURRENT_AUTH_SESSION_KEY,
    queryFn: () => readBody(api.GET('/v1/me/auth-sessions/current')),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useCompleteSignIn() {
  const session = useSession();
  const account = useAccount();
  const offerGuestFollows = useGuestFollowsOffer();

  return async function completeSignIn({ token, user }) {
    if (account.userId === user.id) {
      account.queryClient.setQueryData(CURRENT_AUTH_SESSION_KEY, { hasRecentSignIn: true });
      account.queryClient.setQueryData(PROFILE_KEY, user);
      return;
    }
    const calendarIds = getGuestCalendarIds(account).filter(
      (id) => !user.followedCalendarIds.includes(id),
    );
    clearGuestFollows(account);
    await session.signIn({ token, userId: user.id });
    offerGuestFollows(session.store.getState().account, calendarIds);
  };
}

function openStepScreen(result) {
  setFlowResult(result);
  router.push('/sign-in/continue');
}

/**
 * A mutation for any request that answers with a SignInResult. `sendRequest` resolves to the
 * result, or to null if the user cancelled; `onStep` shows the next step.
 */
function useSignInMutation(sendRequest, { onStep = openStepScreen, onComplete }) {
  const completeSignIn = useCompleteSignIn();
  const refreshProfile = useRefreshQueries(PROFILE_KEY);
  const { reportSuccess, reportFailure } = useFeedback();

  return useMutation({
    async mutationFn(variables) {
      const result = await sendRequest(variables);
      if (result?.twoStepResetAt) refreshProfile();
      if (result?.step) onStep(result);
      if (!result?.token) return;

      Keyboard.dismiss();
      await completeSignIn(result);
      reportSuccess();
      onComplete?.();
    },
    onError: () => reportFailure(),
  });
}

/** Starts a sign-in by posting the mutation's variables to `path`. */
export function useSignInStart(path, callbacks = {}) {
  const api = useApi();
  const { device } = useAdapters();
  return useSignInMutation(
    (fields) => readBody(api.POST(path, { body: { ...fields, deviceName: device.name } })),
    callbacks,
  );
}

/** Answers the step that `flowToken` waits at by posting the mutation's variables to `path`. */
export function useSignInStep(path, { flowToken, ...callbacks }) {
  const api = useApi();
  return useSignInMutation(
    (fields) => readBody(api.POST(path, { body: { ...fields, flowToken } })),
    callbacks,
  );
}

/** The mutation takes "apple" or "google". */
export function usePlatformSignIn(callbacks) {
  const api = useApi();
  const { device, platformSignIn } = useAdapters();

  return useSignInMutation(async (provider) => {
    const identity = await platformSignIn.requestIdentity(provider);
    if (!identity) return null;
    const { displayName: suggestedName, ...credential } = identity;
    const body = { provider, ...credential, suggestedName, deviceName: device.name };
    return readBody(api.POST('/v1/auth/platform', { body }));
  }, callbacks);
}

export function useResendCode(flowToken) {
  const api = useApi();
  const { reportFailure } = useFeedback();
  return useMutation({
    mutationFn: () => api.POST('/v1/auth/resend', { body: { flowToken } }),
    onError: () => reportFailure(),
  });
}

export function useSignOut() {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn() {
      // The device signs out at once, even when the server is slow or cannot be told.
      api.POST('/v1/auth/sign-out').catch(() => {});
      return session.signOut();
    },
  });
}
