import { View } from 'react-native';
import { joinPhrases } from '../../lib/text';
import { useLayout } from '../../theme/useLayout';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3.5';

/** In the compact layout, a `value` or `trailing` that would squeeze the title moves below it. */
function RowBody({ title, titleColor, subtitle, value, trailing }) {
  const { isCompact } = useLayout();
  const compactTextClass = trailing ? 'grow basis-1/2' : 'shrink grow';

  return (
    <View
      className={`flex-1 flex-row items-center gap-x-3 gap-y-1.5 ${isCompact ? 'flex-wrap' : 'flex-nowrap'}`}
    >
      <View className={`gap-0.5 ${isCompact ? compactTextClass : 'flex-1'}`}>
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
        <Text
          variant="caption"
          color="text-muted"
          className={isCompact ? 'shrink' : 'max-w-[60%] text-right'}
        >
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );
}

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
      <RowBody
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        value={value}
        trailing={trailing}
      />
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );

  if (!onPress)
    return (
      <View className={ROW_CLASS} {...props}>
        {content}
      </View>
    );

  const label = joinPhrases([title, subtitle, value]);
  return (
    <Touchable label={label} className={ROW_CLASS} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}
