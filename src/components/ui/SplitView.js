import { createContext, useState } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { useLayout } from '../../theme/useLayout';
import { IconCircle } from './IconCircle';
import { QuarterCircles } from './QuarterCircles';
import { useScreenInsets } from './screenInsets';
import { Text } from './Text';

export const DetailPaneContext = createContext(false);

function EmptyDetail() {
  const { top, bottom } = useScreenInsets();
  const colors = useColors();
  return (
    <View
      className="mx-4 flex-1 items-center justify-center gap-3 overflow-hidden rounded-hero bg-surface"
      style={{ marginTop: top, marginBottom: bottom }}
    >
      <QuarterCircles color={colors.accent} />
      <IconCircle icon="albums-outline" />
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
