import { View } from 'react-native';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { Cover } from './Cover';
import { Text } from './Text';

const SIDE_COVER_CLASS = 'absolute h-[124px] w-[100px] rounded-card';
const createTiltStyle = (direction) => ({
  transform: [{ translateX: 82 * direction }, { rotate: `${10 * direction}deg` }],
});

function Illustration({ icon }) {
  return (
    <View className="mb-5 h-[150px] w-full items-center justify-center">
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

/** An illustration around `icon`, one sentence, and as `children` the action that fills the view. */
export function EmptyState({ icon = 'ticket', title, message, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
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
