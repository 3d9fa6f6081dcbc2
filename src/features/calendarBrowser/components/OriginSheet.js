import { Sheet } from '../../../components/ui/Sheet';
import { ZipCodeForm } from '../../places/components/ZipCodeForm';
import { DeviceLocationButton } from './DeviceLocationButton';

export function OriginSheet({ origin, zipCode, isOpen, onLocated, onClose }) {
  function handleLocated() {
    onLocated();
    onClose();
  }

  async function savePlace(place) {
    await origin.saveHomeGeo(place);
    handleLocated();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Find chapters near you"
      subtitle="Your exact location never leaves this device."
    >
      <ZipCodeForm
        initialZipCode={zipCode ?? origin.homeGeo?.zipCode}
        submitLabel="Show nearest"
        onSubmit={savePlace}
      />
      <DeviceLocationButton origin={origin} tone="surface" onLocated={handleLocated} />
    </Sheet>
  );
}
