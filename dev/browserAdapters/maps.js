import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../src/theme/useColors';

/** A drawn street grid in the native map's position; react-native-maps has no browser build. */
function AreaMap() {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%">
      <Svg viewBox="0 0 360 130" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={130} fill={colors['surface-muted']} />
        <Path d="M250 0h70v52h-78zM30 84h62l-6 46H30z" fill={colors['success-container']} />
        <Path
          d="M0 34l360 22M0 86l360 10M52 0L28 130M112 0L88 130M184 0l-14 130M250 0l-18 130M322 0l-6 130"
          stroke={colors.surface}
          strokeWidth={5}
        />
      </Svg>
      <Circle
        cx="50%"
        cy="50%"
        r={44}
        fill={colors['map-area']}
        stroke={colors.accent}
        strokeWidth={2}
      />
    </Svg>
  );
}

export const maps = {
  isAvailable: true,
  AreaMap,
  async openAddress(address) {
    const url = `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`;
    window.open(url, '_blank', 'noopener');
  },
};
