import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useLayout } from '../../../theme/useLayout';
import { DeviceLocationButton } from './DeviceLocationButton';

export function LocationBanner({ origin, onLocated, onEnterZipCode }) {
  const buttonClass = useLayout().isCompact ? 'grow' : 'grow-0';
  const message = origin.isPermissionBlocked
    ? 'Location is off for Trestle. Allow it, or enter a ZIP code.'
    : 'Share your location or enter a ZIP code.';

  return (
    <Banner icon="location-outline" title="See the nearest chapters first" message={message}>
      <DeviceLocationButton
        origin={origin}
        size="small"
        tone="inverse"
        className={buttonClass}
        onLocated={onLocated}
      />
      <Button
        label="Enter ZIP code"
        size="small"
        tone="surface"
        className={buttonClass}
        onPress={onEnterZipCode}
      />
    </Banner>
  );
}
