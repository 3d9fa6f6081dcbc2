import { router } from 'expo-router';
import { createContext, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';

export const DetailPaneContext = createContext(false);

/**
 * `openDetail(id)` selects an item for the detail pane, or on a narrow window opens the route
 * `${basePath}/${id}`. The selection returns to `defaultId` when `resetKey` changes.
 */
export function useDetailSelection(basePath, defaultId, resetKey) {
  const { isSplit } = useLayout();
  const [selection, setSelection] = useState(null);

  const openDetail = useCallback(
    (id) => {
      setSelection({ id, resetKey });
      if (!isSplit) router.push(`${basePath}/${id}`);
    },
    [basePath, isSplit, resetKey],
  );

  const currentId = selection && selection.resetKey === resetKey ? selection.id : defaultId;
  return { selectedId: isSplit ? currentId : undefined, openDetail };
}

function EmptyDetail() {
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Icon name="albums-outline" size={40} color="input-outline" />
      <Text color="text-muted">Details show up here</Text>
    </View>
  );
}

/** Shows `detail` beside `children` on a wide window. `children` stays mounted across rotation. */
export function SplitView({ detail, children }) {
  const { isSplit } = useLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      <View className={isSplit ? 'w-[424px]' : 'flex-1'}>{children}</View>
      {isSplit && (
        <DetailPaneContext value={true}>
          <View className="flex-1">{detail || <EmptyDetail />}</View>
        </DetailPaneContext>
      )}
    </View>
  );
}
