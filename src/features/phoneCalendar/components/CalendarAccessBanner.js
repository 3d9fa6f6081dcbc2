import { Banner } from '../../../components/ui/Banner';
import { OpenSettingsButton } from '../../../components/ui/OpenSettingsButton';

export function CalendarAccessBanner() {
  return (
    <Banner
      icon="lock-closed-outline"
      title="Calendar access is off"
      message="Allow full access in Settings, or subscribe with a link instead."
    >
      <OpenSettingsButton />
    </Banner>
  );
}
