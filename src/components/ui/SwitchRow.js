import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../../adapters/context';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-inverse' : 'bg-input-outline'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const { haptics } = useAdapters();

  function toggleSwitch() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={toggleSwitch}
      {...props}
    />
  );
}
