import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Cover } from '../../../components/ui/Cover';
import { CONTENT_COLUMN_CLASS, useScreenInsets } from '../../../components/ui/screenInsets';
import { Touchable } from '../../../components/ui/Touchable';
import { joinPhrases } from '../../../lib/text';
import { FLOATING_SHADOW } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { PosterImage } from '../../occurrences/components/PosterImage';
import { EVENT_TYPES } from '../../occurrences/eventTypes';

const COVER_HEIGHT = 124;
const POSTER_WINDOW_SHARE = 0.3;

/** A flyer is shown whole on its own blurred colours, unless its shape nearly fills the hero. */
function PosterHero({ occurrence, topInset }) {
  const { id, posterUrl, posterThumbhash: thumbhash, posterAspectRatio: aspectRatio } = occurrence;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { hasRail } = useLayout();
  const posterHeight = windowHeight * POSTER_WINDOW_SHARE;
  const heroHeight = topInset + posterHeight + 16;
  const fillsHero = !hasRail && Math.abs(aspectRatio / (windowWidth / heroHeight) - 1) < 0.2;
  const poster = <PosterImage posterUrl={posterUrl} thumbhash={thumbhash} />;

  return (
    <Touchable
      label={joinPhrases(['View poster', occurrence.posterDescription])}
      className="items-center justify-end bg-surface-muted p-4"
      style={{ height: fillsHero ? Math.max(heroHeight, windowWidth / aspectRatio) : heroHeight }}
      onPress={() => router.navigate(`/occurrences/${id}/poster`)}
    >
      {fillsHero ? (
        poster
      ) : (
        <>
          <Image accessibilityLabel="" source={{ thumbhash }} style={StyleSheet.absoluteFill} />
          <View className="absolute inset-0 bg-viewer opacity-30" />
          <View
            className="max-w-full overflow-hidden rounded-field"
            style={{ ...FLOATING_SHADOW, width: posterHeight * aspectRatio, aspectRatio }}
          >
            {poster}
          </View>
        </>
      )}
      <View className="absolute bottom-4 right-3">
        <Badge label={fillsHero ? 'View poster' : 'View'} icon="expand-outline" tone="surface" />
      </View>
    </Touchable>
  );
}

/** Runs edge to edge beneath the status bar on a phone, and is a card on a tablet. */
export function EventHero({ occurrence, onLayout }) {
  const { hasRail } = useLayout();
  const { top } = useScreenInsets();
  const topInset = hasRail ? 16 : top;

  const artwork = occurrence.posterUrl ? (
    <PosterHero occurrence={occurrence} topInset={topInset} />
  ) : (
    <Cover
      palette={occurrence.type}
      icon={EVENT_TYPES[occurrence.type].icon}
      iconSize={56}
      style={{ height: topInset + COVER_HEIGHT, paddingTop: topInset - 16 }}
    />
  );

  if (!hasRail) {
    return (
      <View className="mb-4" onLayout={onLayout}>
        {artwork}
      </View>
    );
  }
  return (
    <View
      className={`mb-4 ${CONTENT_COLUMN_CLASS}`}
      style={{ paddingTop: top }}
      onLayout={onLayout}
    >
      <View className="overflow-hidden rounded-hero">{artwork}</View>
    </View>
  );
}
