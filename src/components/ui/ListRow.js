import { View } from 'react-native';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3.5';

/**
 * A row of a RowGroup. With `onPress` the whole row is one control, so `trailing` must not be one;
 * it then ends in a chevron unless `trailing` is given.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  titleColor,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text variant="headline" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="text-muted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="caption" color="text-muted" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (!onPress)
    return (
      <View className={ROW_CLASS} {...props}>
        {content}
      </View>
    );

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} className={ROW_CLASS} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}
