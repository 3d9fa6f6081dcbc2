import { useAdapters } from '../../../adapters/context';
import { Button } from '../../../components/ui/Button';
import { useFeedback } from '../../../components/ui/useFeedback';

export function DeviceLocationButton({ origin, onLocated, ...props }) {
  const { links } = useAdapters();
  const { reportFailure } = useFeedback();

  function handleResult({ position, permissionStatus }) {
    if (position) onLocated?.();
    else if (permissionStatus === 'granted')
      reportFailure('We couldn’t find your location. Enter a ZIP code instead.');
  }

  if (origin.isPermissionBlocked) {
    return (
      <Button
        label="Allow in Settings"
        icon="settings-outline"
        onPress={() => links.openSettings()}
        {...props}
      />
    );
  }
  return (
    <Button
      label="Use my location"
      icon="navigate"
      isLoading={origin.deviceRequest.isPending}
      onPress={() => origin.deviceRequest.mutate(undefined, { onSuccess: handleResult })}
      {...props}
    />
  );
}
