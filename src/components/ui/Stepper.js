import { View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function Stepper({ value, min, max, step = 1, decreaseLabel, increaseLabel, onChange }) {
  const { screenReader } = useAdapters();

  function changeValue(newValue) {
    onChange(newValue);
    screenReader.announceMessage(String(newValue));
  }
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        tone="muted"
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => changeValue(value - step)}
      />
      <Text variant="title" className="min-w-[32px] text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="muted"
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => changeValue(value + step)}
      />
    </View>
  );
}
