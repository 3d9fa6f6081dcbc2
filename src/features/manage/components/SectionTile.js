import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

export function SectionTile({ section: { title, icon, status }, isSelected, onPress }) {
  return (
    <Touchable
      label={status ? `${title}, ${status}` : title}
      accessibilityState={{ selected: isSelected }}
      className="grow basis-[45%] flex-row items-center gap-3 rounded-card bg-surface py-3.5 pl-4 pr-2"
      onPress={onPress}
    >
      <IconCircle icon={icon} tone={isSelected ? 'inverse' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <Text variant="headline">{title}</Text>
        {status && (
          <Text variant="caption" color="text-muted">
            {status}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
