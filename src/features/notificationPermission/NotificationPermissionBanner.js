import { Banner } from '../../components/ui/Banner';
import { OpenSettingsButton } from '../../components/ui/OpenSettingsButton';
import { useNotificationPermission } from './useNotificationPermission';

/** Shows only while notifications are denied. */
export function NotificationPermissionBanner({
  message = 'Trestle can’t remind you about events until you allow them in Settings.',
}) {
  if (!useNotificationPermission().isDenied) return null;

  return (
    <Banner icon="notifications-off-outline" title="Notifications are off" message={message}>
      <OpenSettingsButton />
    </Banner>
  );
}
