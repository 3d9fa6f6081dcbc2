import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Text } from './Text';

// A longer title would fill a small screen at the display size.
const MAX_DISPLAY_LENGTH = 50;

export function getHeadingVariant(title) {
  return title?.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
}

/**
 * An overline above a bold title, with an optional light second line. In the compact layout,
 * `actions` move above a title that does not fit beside them.
 */
export function ScreenHeader({ overline, title, subtitle, actions }) {
  const { isCompact } = useLayout();
  return (
    <View className="pl-1">
      <View
        className={`flex-row items-center justify-end gap-2 ${isCompact ? 'flex-wrap-reverse' : 'flex-nowrap'}`}
      >
        <View className="shrink grow gap-0.5">
          {Boolean(overline) && (
            <Text variant="overline" color="on-accent-container">
              {overline}
            </Text>
          )}
          <Text role="heading" aria-level={1} variant={getHeadingVariant(title)}>
            {title}
          </Text>
        </View>
        {actions && <View className="flex-row items-center gap-1.5 py-1">{actions}</View>}
      </View>
      {Boolean(subtitle) && (
        <Text variant="display" weight="light">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
