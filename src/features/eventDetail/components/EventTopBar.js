import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../../components/ui/screenInsets';
import { Text } from '../../../components/ui/Text';
import { TopBar } from '../../../components/ui/TopBar';
import { useLayout } from '../../../theme/useLayout';
import { BookmarkButton } from './BookmarkButton';
import { HeroStatusBar } from './HeroStatusBar';

/** Floats over the hero, and gains a background and the title once the hero has scrolled away. */
export function EventTopBar({ occurrence, isPastHero }) {
  const { hasRail } = useLayout();
  const { top, left, right } = useScreenInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPastHero ? 1 : 0, { duration: 150 }),
  }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View aria-hidden pointerEvents={isPastHero ? 'auto' : 'none'} className="absolute inset-0">
        {hasRail && <View className="bg-background" style={{ height: top }} />}
        {!hasRail && !isPastHero && <HeroStatusBar hasPoster={Boolean(occurrence.posterUrl)} />}
        <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
          <View className="flex-1 bg-background" />
        </Animated.View>
      </View>
      <View pointerEvents="box-none" className={CONTENT_COLUMN_CLASS}>
        <View pointerEvents="box-none" className={hasRail ? 'p-3' : 'pb-2.5'}>
          <TopBar>
            {isPastHero && (
              <View aria-hidden className="flex-1 px-1.5">
                <Text variant="headline" weight="bold" numberOfLines={1}>
                  {occurrence.title}
                </Text>
              </View>
            )}
            <BookmarkButton occurrence={occurrence} />
          </TopBar>
        </View>
      </View>
    </View>
  );
}
