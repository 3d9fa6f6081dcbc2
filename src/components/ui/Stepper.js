import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function Stepper({ value, min, max, step = 1, decreaseLabel, increaseLabel, onChange }) {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        tone="muted"
        label={decreaseLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Text variant="title" aria-live="polite" className="min-w-[32px] text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="muted"
        label={increaseLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
