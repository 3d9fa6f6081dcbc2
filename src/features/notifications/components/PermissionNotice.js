import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { NotificationPermissionBanner } from '../../notificationPermission/NotificationPermissionBanner';
import { useNotificationPermission } from '../../notificationPermission/useNotificationPermission';

export function PermissionNotice() {
  const { canPrompt, requestPermission } = useNotificationPermission();
  if (!canPrompt) {
    return (
      <NotificationPermissionBanner message="Updates still show here, and we’ll email you if an event you’re going to changes." />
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
