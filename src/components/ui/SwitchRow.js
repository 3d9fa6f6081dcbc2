import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../../adapters/context';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn, isDisabled }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View
      className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-inverse' : 'bg-input-outline'} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch. Its text may say why it is disabled, so only the indicator dims. */
export function SwitchRow({ isOn, isDisabled, onChange, ...props }) {
  const { haptics } = useAdapters();

  function toggleSwitch() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      titleColor={isDisabled ? 'text-muted' : 'text'}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />}
      onPress={toggleSwitch}
      {...props}
    />
  );
}
