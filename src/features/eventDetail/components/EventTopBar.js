import { useContext, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAccount } from '../../../api/SessionProvider';
import { IconButton } from '../../../components/ui/IconButton';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../../components/ui/screenInsets';
import { openSignIn } from '../../../components/ui/SignInPrompt';
import { DetailPaneContext } from '../../../components/ui/SplitView';
import { TopBar } from '../../../components/ui/TopBar';
import { useFeedback } from '../../../components/ui/useFeedback';
import { useColors } from '../../../theme/useColors';
import { useEnqueueWrite, useOccurrenceWithQueue } from '../../occurrences/mutationQueue/store';

function BookmarkButton({ occurrence }) {
  const { isGuest } = useAccount();
  const { isBookmarked } = useOccurrenceWithQueue(occurrence);
  const enqueueWrite = useEnqueueWrite();
  const { reportSuccess } = useFeedback();

  function toggleBookmark() {
    enqueueWrite(occurrence, { type: 'bookmark', isBookmarked: !isBookmarked });
    reportSuccess();
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
      onPress={isGuest ? openSignIn : toggleBookmark}
    />
  );
}

/** Keeps the status bar legible over any poster. */
function StatusBarScrim({ height }) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <Svg width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} stopOpacity={0.7} />
          <Stop offset="1" stopColor={background} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Floats over the hero, and gains a background once content scrolls beneath it. */
export function EventTopBar({ occurrence, isScrolled }) {
  const isInDetailPane = useContext(DetailPaneContext);
  const { top } = useScreenInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: 150 }),
  }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top }}
    >
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        <StatusBarScrim height={top} />
        <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
          <View className="flex-1 bg-background" />
        </Animated.View>
      </View>
      <View pointerEvents="box-none" className={CONTENT_COLUMN_CLASS}>
        <View pointerEvents="box-none" className={isInDetailPane ? 'p-3' : 'pb-2.5'}>
          <TopBar>
            <BookmarkButton occurrence={occurrence} />
          </TopBar>
        </View>
      </View>
    </View>
  );
}
