import { useContext } from 'react';
import { View } from 'react-native';
import { navigateBack } from '../../lib/navigation';
import { IconButton } from './IconButton';
import { DetailPaneContext } from './SplitView';

/** The back or close button, with `children` as actions on the right. A detail pane has no back. */
export function TopBar({ hasCloseIcon = false, onBack = navigateBack, children }) {
  const isInDetailPane = useContext(DetailPaneContext);
  return (
    <View className="min-h-[44px] flex-row items-center gap-1.5" pointerEvents="box-none">
      {!isInDetailPane && (
        <IconButton
          icon={hasCloseIcon ? 'close' : 'chevron-back'}
          label={hasCloseIcon ? 'Close' : 'Back'}
          onPress={() => onBack()}
        />
      )}
      <View
        className="flex-1 flex-row flex-wrap items-center justify-end gap-1.5"
        pointerEvents="box-none"
      >
        {children}
      </View>
    </View>
  );
}
