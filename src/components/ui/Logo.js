import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/useColors';

export function Logo({ size = 44 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={colors.accent} />
        <Path
          d="M11 15h26M21 15l-7 21M27 15l7 21M17 28h14"
          fill="none"
          stroke={colors['on-accent']}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
