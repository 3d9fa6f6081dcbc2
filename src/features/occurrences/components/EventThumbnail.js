import { View } from 'react-native';
import { Cover } from '../../../components/ui/Cover';
import { EVENT_TYPES } from '../eventTypes';
import { PosterImage } from './PosterImage';

const THUMBNAIL_CLASS = 'h-16 w-16 overflow-hidden rounded-thumbnail';

export function EventThumbnail({ event: { type, posterUrl, posterThumbhash } }) {
  if (!posterUrl)
    return (
      <Cover
        palette={type}
        icon={EVENT_TYPES[type].icon}
        iconSize={28}
        className={THUMBNAIL_CLASS}
      />
    );

  return (
    <View aria-hidden className={`bg-surface-muted ${THUMBNAIL_CLASS}`}>
      {/* A flyer's headline is at its top. */}
      <PosterImage
        posterUrl={posterUrl}
        thumbhash={posterThumbhash}
        size="thumbnail"
        contentPosition="top"
      />
    </View>
  );
}
