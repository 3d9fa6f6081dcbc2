import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FOOTER_OVERLAP, ScreenFrame } from './ScreenFrame';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from './screenInsets';
import { FOCUSED_FIELD_MARGIN } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

/**
 * A scrolling screen. `topBar` and `footer` stay fixed, and the footer rides above the keyboard.
 * `hero` is drawn edge to edge, beneath the status bar.
 */
export function Screen({ topBar, hero, footer, onRefresh, onScroll, scrollRef, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame
      topBar={topBar}
      footer={footer}
      isTopInset={!hero}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? FOOTER_OVERLAP : bottom }}
      >
        {hero}
        <View className={`grow gap-3 pb-4 ${CONTENT_COLUMN_CLASS}`}>{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
