import { Button } from '../../../components/ui/Button';
import { navigateToPath } from '../../../lib/navigation';

export function FindCalendarsButton() {
  return (
    <Button
      label="Find calendars"
      icon="compass-outline"
      onPress={() => navigateToPath('/calendars')}
    />
  );
}
