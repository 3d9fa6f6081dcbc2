import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

// hitSlop extends the small size to the 44-point minimum.
const SIZES = {
  large: {
    sizeClass: 'min-h-[52px] gap-2 px-5',
    variant: 'headline',
    weight: 'bold',
    iconSize: 19,
  },
  medium: { sizeClass: 'min-h-[44px] gap-1.5 px-4', variant: 'body', weight: 'bold', iconSize: 17 },
  small: {
    sizeClass: 'min-h-[36px] min-w-[44px] gap-1 px-3.5',
    variant: 'caption',
    weight: 'semibold',
    iconSize: 15,
    hitSlop: 4,
  },
};

/** While `isLoading`, it shows progress and ignores presses. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'accent',
  size = 'large',
  isLoading = false,
  onPress,
  className = '',
  ...props
}) {
  const colors = useColors();
  const { backgroundClass, color } = TONES[tone];
  const { sizeClass, variant, weight, iconSize, hitSlop } = SIZES[size];

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={hitSlop}
      onPress={isLoading ? undefined : onPress}
      className={`max-w-full flex-row items-center justify-center rounded-full py-1.5 ${sizeClass} ${backgroundClass} ${className}`}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={variant} weight={weight} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
