import { Children } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';

/** Sets its children side by side in equal widths, or stacks them in the compact layout. */
export function Columns({ gapClass = 'gap-3', children, ...props }) {
  const { isCompact } = useLayout();
  return (
    <View className={`${gapClass} ${isCompact ? 'flex-col' : 'flex-row'}`} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} className={isCompact ? 'w-full' : 'flex-1'}>
          {child}
        </View>
      ))}
    </View>
  );
}
