import { useMutation } from '@tanstack/react-query';
import { defineAccountStore } from '../../api/accountStore';
import { getErrorMessage } from '../../api/errors';
import { OCCURRENCES_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { useProfile } from '../currentUser/api';

const FOLLOW_MUTATION_KEY = ['follows'];

const guestFollows = defineAccountStore({ name: 'follows', initialState: { calendarIds: [] } });

export function getGuestCalendarIds(account) {
  return guestFollows.getStore(account).getState().calendarIds;
}

export function clearGuestFollows(account) {
  guestFollows.getStore(account).setState({ calendarIds: [] });
}

/** Returns undefined until a signed-in user's profile has loaded. */
export function useFollowedCalendarIds() {
  const { isGuest } = useAccount();
  const guestCalendarIds = guestFollows.useStoreState((state) => state.calendarIds);
  const { data: profile } = useProfile();
  return isGuest ? guestCalendarIds : profile?.followedCalendarIds;
}

function storeFollow(account, { calendarId, isFollowed }) {
  function updateIds(calendarIds) {
    const otherIds = calendarIds.filter((id) => id !== calendarId);
    return isFollowed ? [...otherIds, calendarId] : otherIds;
  }

  if (account.isGuest) {
    guestFollows
      .getStore(account)
      .setState({ calendarIds: updateIds(getGuestCalendarIds(account)) });
  } else {
    account.queryClient.setQueryData(
      PROFILE_KEY,
      (profile) =>
        profile && { ...profile, followedCalendarIds: updateIds(profile.followedCalendarIds) },
    );
  }
}

async function restartQueries(queryClient, queryKey) {
  // A first fetch in progress would be reused by the refetch, with the earlier follows.
  await queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

/** Takes `{ calendarId, isFollowed }`. The change shows at once and is undone if it fails. */
export function useSetFollow() {
  const account = useAccount();
  const { queryClient } = account;
  const { reportFailure } = useFeedback();

  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // One scope sends quick successive toggles in order.
    scope: { id: 'follows' },
    async mutationFn({ calendarId, isFollowed }) {
      if (account.isGuest) return;
      const sendRequest = isFollowed ? account.api.PUT : account.api.DELETE;
      await sendRequest('/v1/me/follows/{calendarId}', { params: { path: { calendarId } } });
    },
    async onMutate(follow) {
      // A response that is under way would overwrite the change.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      storeFollow(account, follow);
    },
    onError(error, follow) {
      storeFollow(account, { ...follow, isFollowed: !follow.isFollowed });
      reportFailure(getErrorMessage(error));
    },
    async onSettled() {
      const hasLaterToggle = queryClient.isMutating({ mutationKey: FOLLOW_MUTATION_KEY }) > 1;
      if (hasLaterToggle) return;
      await restartQueries(queryClient, PROFILE_KEY);
      await restartQueries(queryClient, OCCURRENCES_KEY);
    },
  });
}
