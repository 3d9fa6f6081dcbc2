import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { FLOATING_SHADOW, RADII } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from './screenInsets';

const FOOTER_PADDING = 16;

/** Content scrolls this far beneath the footer, so that it shows behind the rounded corners. */
export const FOOTER_OVERLAP = RADII.hero;

function Footer({ onLayout, children }) {
  const { bottom } = useScreenInsets();
  // On a tablet the footer lines up with the cards above it.
  const { hasRail } = useLayout();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - FOOTER_PADDING }}
      style={{ paddingHorizontal: hasRail ? FOOTER_PADDING : 0 }}
    >
      <View
        className={`w-full gap-3 self-center rounded-t-hero bg-surface px-4 ${hasRail ? 'max-w-[648px]' : 'max-w-[680px]'}`}
        style={{ ...FLOATING_SHADOW, paddingTop: FOOTER_PADDING, paddingBottom: bottom }}
        onLayout={onLayout}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** The safe areas, fixed top bar and footer that Screen and ListScreen share. */
export function ScreenFrame({ topBar, footer, isTopInset = true, onFooterLayout, children }) {
  const { top, left, right } = useScreenInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: isTopInset ? top : 0, paddingLeft: left, paddingRight: right }}
    >
      {topBar && <View className={`pb-2.5 ${CONTENT_COLUMN_CLASS}`}>{topBar}</View>}
      <View className="flex-1" style={{ marginBottom: footer ? -FOOTER_OVERLAP : 0 }}>
        {children}
      </View>
      {footer && <Footer onLayout={onFooterLayout}>{footer}</Footer>}
    </View>
  );
}
