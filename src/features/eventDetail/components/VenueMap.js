import { View } from 'react-native';
import { useAdapters } from '../../../adapters/context';
import { Badge } from '../../../components/ui/Badge';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenAddress } from '../../places/useOpenAddress';

export function VenueMap({ venue }) {
  const { isAvailable, AreaMap } = useAdapters().maps;
  const openAddress = useOpenAddress();
  if (!isAvailable || !venue || venue.lat === null) return null;

  return (
    <Touchable
      role="link"
      label="General area, open in maps"
      className="h-32 overflow-hidden rounded-card"
      onPress={() => openAddress(venue.address)}
    >
      <View aria-hidden pointerEvents="none" className="flex-1">
        <AreaMap lat={venue.lat} lng={venue.lng} />
      </View>
      {/* The map provider's logo and legal link are along the bottom edge. */}
      <View className="absolute left-3 top-3">
        <Badge label="General area" icon="map-outline" tone="surface" />
      </View>
    </Touchable>
  );
}
