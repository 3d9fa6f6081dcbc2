import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. FlashList 2.0 throws when a layout event arrives for an index
 * that a filter has since removed, so a cell calls only the `onLayout` of its current index.
 */
export function ListCell({ index, onLayout, ...props }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...props} />;
}
