import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const CORNERS = {
  top: { centerY: 0, alignment: 'xMaxYMin slice', radii: [22, 40, 58, 76] },
  bottom: { centerY: 100, alignment: 'xMaxYMax slice', radii: [34, 58, 84] },
};

/** The brand's pattern: translucent circles around the top or bottom right corner of the parent. */
export function QuarterCircles({ color, corner = 'bottom' }) {
  const { centerY, alignment, radii } = CORNERS[corner];
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio={alignment}>
        {radii.map((radius) => (
          <Circle key={radius} cx={100} cy={centerY} r={radius} fill={color} opacity={0.07} />
        ))}
      </Svg>
    </View>
  );
}
