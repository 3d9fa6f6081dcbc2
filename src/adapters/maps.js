import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { useColors } from '../theme/useColors';

const AREA_RADIUS_METERS = 3000;
const REGION_SPAN_DEGREES = 0.08;

/** Shows a ZIP code or city as an area, because the coordinates do not locate the street. */
function AreaMap({ lat, lng }) {
  const colors = useColors();
  const center = { latitude: lat, longitude: lng };
  return (
    <MapView
      liteMode
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      region={{
        ...center,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
    >
      <Circle
        center={center}
        radius={AREA_RADIUS_METERS}
        fillColor={colors['map-area']}
        strokeColor={colors.accent}
        strokeWidth={2}
      />
    </MapView>
  );
}

export const maps = {
  // On Android, react-native-maps crashes without an API key.
  isAvailable: Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey),
  AreaMap,
  openAddress(address) {
    const searchUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
    return Linking.openURL(searchUrl + encodeURIComponent(address));
  },
};
