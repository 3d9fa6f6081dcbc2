import { useAdapters } from '../../adapters/context';
import { Button } from './Button';

/** The action of a Banner about a denied permission. */
export function OpenSettingsButton(props) {
  const { links } = useAdapters();
  return (
    <Button
      label="Open Settings"
      icon="settings-outline"
      size="small"
      tone="surface"
      onPress={() => links.openSettings()}
      {...props}
    />
  );
}
