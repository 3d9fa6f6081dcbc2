import { Banner } from '../../components/ui/Banner';
import { OpenSettingsButton } from '../../components/ui/OpenSettingsButton';
import { useNotificationPermission } from './useNotificationPermission';

/** Shows only while notifications are denied. */
export function NotificationPermissionBanner({
  message = 'Allow them in Settings to get reminders.',
}) {
  if (!useNotificationPermission().isDenied) return null;

  return (
    <Banner icon="notifications-off-outline" title="Notifications are off" message={message}>
      <OpenSettingsButton />
    </Banner>
  );
}
