import { Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { IconButton } from '../../components/ui/IconButton';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { useScreenInsets } from '../../components/ui/screenInsets';
import { TopBar } from '../../components/ui/TopBar';
import { useOccurrence } from '../occurrences/api';
import { PosterImage } from '../occurrences/components/PosterImage';
import { useZoomGesture } from './useZoomGesture';

const ZOOM_STEP = 1.6;
// The back swipe would compete with panning.
const SCREEN_OPTIONS = { gestureEnabled: false };

function PosterViewer({ occurrence }) {
  const { gesture, style, zoomBy } = useZoomGesture(occurrence.posterAspectRatio);
  const { top, left, right } = useScreenInsets();

  return (
    <View className="flex-1 overflow-hidden bg-viewer">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <View pointerEvents="box-none" className="absolute z-10 px-4" style={{ top, left, right }}>
        <TopBar hasCloseIcon>
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </TopBar>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={occurrence.posterDescription || `Poster for ${occurrence.title}`}
          collapsable={false}
          className="flex-1"
        >
          <Animated.View testID="zoomedPoster" style={[StyleSheet.absoluteFill, style]}>
            <PosterImage
              posterUrl={occurrence.posterUrl}
              thumbhash={occurrence.posterThumbhash}
              contentFit="contain"
              allowDownscaling={false}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

export function PosterScreen() {
  const { query, occurrence } = useOccurrence(useLocalSearchParams().occurrenceId);
  if (!occurrence) return <QueryFallbackScreen query={query} />;
  if (occurrence.posterUrl) return <PosterViewer occurrence={occurrence} />;
  return (
    <EmptyStateScreen
      icon="image"
      title="This event has no poster"
      message="It may have just been removed."
    />
  );
}
