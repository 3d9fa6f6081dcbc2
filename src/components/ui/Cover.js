import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { COVER_COLORS } from '../../theme/tokens';
import { QuarterCircles } from './QuarterCircles';

/** A tinted tile with an icon. `palette` is a key of COVER_COLORS; `className` sets the size. */
export function Cover({ palette, icon, iconSize, className = '', style }) {
  const colors = COVER_COLORS[palette];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: colors.tint, ...style }}
    >
      <QuarterCircles color={colors.icon} />
      <Ionicons name={icon} size={iconSize} color={colors.icon} />
    </View>
  );
}
