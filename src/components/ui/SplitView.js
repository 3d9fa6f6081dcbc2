import { createContext, useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';

export const DetailPaneContext = createContext(false);

function EmptyDetail() {
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Icon name="albums-outline" size={40} color="input-outline" />
      <Text color="text-muted">Details show up here</Text>
    </View>
  );
}

/**
 * Shows `detail` beside `children` on a wide window. After a rotation to a narrow one, the last
 * detail stays mounted but hidden, so a sheet that it opened keeps what was typed.
 */
export function SplitView({ detail, children }) {
  const { isSplit } = useLayout();
  const [mountedDetail, setMountedDetail] = useState(detail);
  if (isSplit && detail !== mountedDetail) setMountedDetail(detail);
  return (
    <View className="flex-1 flex-row bg-background">
      <View className={isSplit ? 'w-[424px]' : 'flex-1'}>{children}</View>
      <DetailPaneContext value={true}>
        <View aria-hidden={!isSplit} className={isSplit ? 'flex-1' : 'hidden'}>
          {mountedDetail || (isSplit && <EmptyDetail />)}
        </View>
      </DetailPaneContext>
    </View>
  );
}
