import { View } from 'react-native';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useLayout } from '../../../theme/useLayout';

export function SectionTile({ section: { title, icon, status }, isSelected, onPress }) {
  const { isCompact } = useLayout();
  const widthClass = isCompact ? 'w-full' : 'grow basis-[45%]';
  return (
    <Touchable
      label={status ? `${title}, ${status}` : title}
      accessibilityState={{ selected: isSelected }}
      className={`flex-row items-center gap-3 rounded-card bg-surface py-3.5 pl-4 pr-2 ${widthClass}`}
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
