import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useContext, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useScreenInsets } from '../../../components/ui/screenInsets';
import { DetailPaneContext } from '../../../components/ui/SplitView';
import { useColors } from '../../../theme/useColors';

function Scrim() {
  const { viewer } = useColors();
  const { top } = useScreenInsets();
  const gradientId = useId();
  return (
    <Svg width="100%" height={top * 1.6}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={viewer} stopOpacity={0.6} />
          <Stop offset="0.35" stopColor={viewer} stopOpacity={0.42} />
          <Stop offset="0.75" stopColor={viewer} stopOpacity={0.08} />
          <Stop offset="1" stopColor={viewer} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Keeps the status bar legible: light on a scrim over any poster, and dark on a cover's tint. */
export function HeroStatusBar({ hasPoster }) {
  // A StatusBar applies while it is mounted, even beneath another screen or in a hidden pane.
  const isFocused = useIsFocused();
  const isInDetailPane = useContext(DetailPaneContext);
  return (
    <>
      {isFocused && !isInDetailPane && <StatusBar style={hasPoster ? 'light' : 'dark'} />}
      {hasPoster && <Scrim />}
    </>
  );
}
