import { View } from 'react-native';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { Cover } from './Cover';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const SIDE_COVER_CLASS = 'absolute h-[124px] w-[100px] rounded-card';
const ILLUSTRATION_STYLE = { marginBottom: 20 };
const COMPACT_ILLUSTRATION_STYLE = {
  marginTop: -40,
  marginBottom: -8,
  transform: [{ scale: 0.75 }],
};
const createTiltStyle = (direction) => ({
  transform: [{ translateX: 82 * direction }, { rotate: `${10 * direction}deg` }],
});

/** The compact layout shrinks it, which keeps the action in view. */
function Illustration({ icon }) {
  const { isCompact } = useLayout();
  return (
    <View
      className="h-[150px] w-full items-center justify-center"
      style={isCompact ? COMPACT_ILLUSTRATION_STYLE : ILLUSTRATION_STYLE}
    >
      <Cover
        palette="service"
        icon="heart"
        iconSize={34}
        className={SIDE_COVER_CLASS}
        style={createTiltStyle(-1)}
      />
      <Cover
        palette="social"
        icon="sparkles"
        iconSize={34}
        className={SIDE_COVER_CLASS}
        style={createTiltStyle(1)}
      />
      <View className="rounded-card" style={FLOATING_SHADOW}>
        <Cover palette="fundraiser" icon={icon} iconSize={44} className="h-36 w-28 rounded-card" />
      </View>
    </View>
  );
}

/**
 * An illustration around `icon`, one sentence, and as `children` the action that fills the view.
 * Pass `isAnnounced` when it is the result of a search or a request.
 */
export function EmptyState({ icon = 'ticket', title, message, isAnnounced = false, children }) {
  useAnnouncement(isAnnounced && title);
  return (
    <View className="grow items-center justify-center gap-2 py-10">
      <Illustration icon={icon} />
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text color="text-muted" className="max-w-[320px] pb-3 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
