import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useLayout } from '../../theme/useLayout';

const NUMBER_WITH_UNIT = /(\d) (AM|PM|mi)\b/g;

/** In the compact layout, an address may wrap before its "@" instead of inside a word. */
function EmailText({ text }) {
  return useLayout().isCompact ? text.replaceAll('@', '\u200b@') : text;
}

/** Keeps "7:00 PM" and "0.4 mi" on one line, and lets an email address wrap. */
function adjustLineBreaks(child) {
  if (typeof child !== 'string') return child;
  const text = child.replace(NUMBER_WITH_UNIT, '$1\u00a0$2');
  return text.includes('@') ? <EmailText text={text} /> : text;
}

/** `variant`, `weight` and `color` are token names. `selectable` text is copied, so it stays as is. */
export function Text({ variant = 'body', weight, color = 'text', style, children, ...props }) {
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
    >
      {props.selectable ? children : Children.map(children, adjustLineBreaks)}
    </NativeText>
  );
}
