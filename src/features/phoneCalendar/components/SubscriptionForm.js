import { Platform } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { getErrorMessage } from '../../../api/errors';
import { useIsOffline } from '../../../api/SessionProvider';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { useConfirmation } from '../../../components/ui/ConfirmDialog';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useRevokeSubscription, useSubscribe, useSubscriptions } from '../api';
import { useDuplicateWarnings } from '../useDuplicateWarnings';

const SYSTEM_SHEET = Platform.select({
  android: {
    label: 'Share link',
    icon: 'share-social-outline',
    hint: 'At calendar.google.com, choose Other calendars, then From URL, and paste the link. Changes can take a day to show.',
  },
  default: {
    label: 'Subscribe',
    icon: 'calendar-outline',
    hint: 'Your calendar app picks up changes, even with Trestle closed.',
  },
});

/** A button for `mutation` that needs a network, and shows its error beneath it. */
function MutationButton({ mutation, ...props }) {
  return (
    <>
      <Button isLoading={mutation.isPending} isDisabled={useIsOffline()} {...props} />
      <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
    </>
  );
}

function LinkButton({ calendarId, deliverUrl, label, successLabel, ...props }) {
  const subscribe = useSubscribe();
  const { reportSuccess, reportFailure } = useFeedback();
  const outcome = subscribe.isSuccess && successLabel;
  useAnnouncement(outcome);

  function requestLink() {
    subscribe.mutate(
      { calendarId, deliverUrl },
      { onSuccess: () => reportSuccess(), onError: () => reportFailure() },
    );
  }

  return (
    <MutationButton
      mutation={subscribe}
      label={outcome || label}
      onPress={requestLink}
      {...props}
    />
  );
}

function RevokeButton({ subscriptionId, onRevoked }) {
  const revocation = useRevokeSubscription();
  const requestConfirmation = useConfirmation();
  const { reportSuccess, reportFailure } = useFeedback();

  function finishRevocation() {
    onRevoked();
    reportSuccess('Link turned off');
  }

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off this link?',
      message:
        'Every calendar that uses it stops updating, so remove it there too. You can make a new link any time.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    // This button unmounts with its subscription, which would skip the callbacks of `mutate`.
    if (isConfirmed)
      revocation.mutateAsync(subscriptionId).then(finishRevocation, () => reportFailure());
  }

  return (
    <MutationButton
      mutation={revocation}
      label="Turn off this link"
      tone="danger"
      onPress={confirmRevocation}
    />
  );
}

/** The content of a subscription sheet. `calendarId` is null for all followed calendars. */
export function SubscriptionForm({ calendarId, onRevoked }) {
  const { phoneCalendar, sharing } = useAdapters();
  const subscription = useSubscriptions().data?.find((item) => item.calendarId === calendarId);
  const warning = useDuplicateWarnings().getSubscriptionWarning(calendarId);

  return (
    <>
      <OfflineBar message="Offline. Links need a connection." />
      {warning && <Banner icon="copy-outline" title="Events may show twice" message={warning} />}
      <RowGroup>
        <ListRow icon="sync-outline" title="Updates by itself" subtitle={SYSTEM_SHEET.hint} />
        <ListRow
          icon="key-outline"
          title="Keep it in the family"
          subtitle="Anyone with your link can see your events, even members-only ones."
        />
      </RowGroup>
      <LinkButton
        calendarId={calendarId}
        deliverUrl={phoneCalendar.openSubscription}
        label={SYSTEM_SHEET.label}
        icon={SYSTEM_SHEET.icon}
      />
      <LinkButton
        calendarId={calendarId}
        deliverUrl={sharing.copyText}
        label="Copy link"
        successLabel="Link copied"
        icon="link-outline"
        tone="surface"
      />
      {subscription && <RevokeButton subscriptionId={subscription.id} onRevoked={onRevoked} />}
    </>
  );
}
