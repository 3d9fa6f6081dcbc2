import { Text as NativeText } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

/** `variant`, `weight` and `color` are token names. */
export function Text({ variant = 'body', weight, color = 'text', style, ...props }) {
  const colors = useColors();
  const textStyle = { ...TEXT_STYLES[variant], color: colors[color], ...style };
  if (weight) textStyle.fontFamily = FONT_FAMILIES[weight];

  return (
    <NativeText
      // React Native maps aria-live on View only.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={textStyle}
      {...props}
    />
  );
}
