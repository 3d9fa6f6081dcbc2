import { useMutation } from '@tanstack/react-query';
import { defineAccountStore } from '../../api/accountStore';
import { getErrorMessage } from '../../api/errors';
import { OCCURRENCES_KEY, PROFILE_KEY } from '../../api/queryKeys';
import { useAccount } from '../../api/SessionProvider';
import { useFeedback } from '../../components/ui/useFeedback';
import { useProfile } from '../currentUser/api';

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

/** Takes `{ calendarId, isFollowed }`. The change shows at once and is undone if it fails. */
export function useSetFollow() {
  const account = useAccount();
  const { reportFailure } = useFeedback();

  return useMutation({
    // One scope sends quick successive toggles in order.
    scope: { id: 'follows' },
    async mutationFn({ calendarId, isFollowed }) {
      if (account.isGuest) return;
      const sendRequest = isFollowed ? account.api.PUT : account.api.DELETE;
      await sendRequest('/v1/me/follows/{calendarId}', { params: { path: { calendarId } } });
    },
    onMutate: (follow) => storeFollow(account, follow),
    async onSuccess() {
      // A first fetch in progress would be reused by the refetch, with the earlier follows.
      await account.queryClient.cancelQueries({ queryKey: OCCURRENCES_KEY });
      account.queryClient.invalidateQueries({ queryKey: OCCURRENCES_KEY });
    },
    onError(error, follow) {
      storeFollow(account, { ...follow, isFollowed: !follow.isFollowed });
      reportFailure(getErrorMessage(error));
    },
  });
}
