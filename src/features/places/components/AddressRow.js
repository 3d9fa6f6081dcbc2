import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { useOpenAddress } from '../useOpenAddress';

/** A row that opens `mapQuery` in the maps app. */
export function AddressRow({ icon = 'location-outline', title, address, mapQuery = address }) {
  const openAddress = useOpenAddress();
  if (!mapQuery) return <ListRow icon={icon} title={title} />;

  return (
    <ListRow
      role="link"
      accessibilityHint="Opens the maps app"
      icon={icon}
      title={title}
      subtitle={address}
      trailing={<Icon name="navigate-outline" />}
      onPress={() => openAddress(mapQuery)}
    />
  );
}
