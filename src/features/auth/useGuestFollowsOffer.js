import { getErrorMessage, isTransientError } from '../../api/errors';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { formatCount } from '../../lib/text';

/** Returns the error of a request worth repeating. A calendar that no longer exists is skipped. */
async function followCalendars({ api, queryClient }, calendarIds) {
  const results = await Promise.allSettled(
    calendarIds.map((calendarId) =>
      api.PUT('/v1/me/follows/{calendarId}', { params: { path: { calendarId } } }),
    ),
  );
  // A first fetch in progress would be reused by the refetch, without these follows.
  await queryClient.cancelQueries();
  queryClient.invalidateQueries();
  return results.find(({ reason }) => reason && isTransientError(reason))?.reason;
}

/** Returns the function that offers to add the guest's follows to the account just signed in. */
export function useGuestFollowsOffer() {
  const requestConfirmation = useConfirmation();

  return async function offerGuestFollows(account, calendarIds) {
    if (calendarIds.length === 0) return;
    const offer = {
      title: `Keep following ${formatCount(calendarIds.length, 'calendar')}?`,
      message: 'Add what you followed as a guest to your account, so it’s on all your devices.',
      confirmLabel: 'Keep following',
      cancelLabel: 'No thanks',
    };

    let request = offer;
    while (await requestConfirmation(request)) {
      const error = await followCalendars(account, calendarIds);
      if (!error) return;
      request = { ...offer, message: getErrorMessage(error), confirmLabel: 'Try again' };
    }
  };
}
