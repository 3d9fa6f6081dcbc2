import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { useNotificationPermission } from './useNotificationPermission';

/** Offers the permission prompt until it is answered, and points to Settings after a refusal. */
export function PushPermissionBanner() {
  const { canPrompt, requestPermission } = useNotificationPermission();
  if (!canPrompt) {
    return (
      <NotificationPermissionBanner message="You won’t get alerts or reminders. We’ll email you if an event you’re going to changes." />
    );
  }

  return (
    <Banner
      icon="notifications-outline"
      title="Hear about changes right away"
      message="Get a notification when an event is added, moved or cancelled."
    >
      <Button
        label="Turn on notifications"
        size="small"
        tone="inverse"
        onPress={requestPermission}
      />
    </Banner>
  );
}
