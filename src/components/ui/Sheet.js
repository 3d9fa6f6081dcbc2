import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { useScreenInsets } from './screenInsets';
import { SetOpenSheetCountContext } from './SheetHost';
import { Text } from './Text';

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: 250 };

export const InsideSheetContext = createContext(false);

function Backdrop({ style, ...props }) {
  const { scrim } = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, { backgroundColor: scrim }]}
    />
  );
}

function Background({ style }) {
  const { background } = useColors();
  const cornerStyle = { borderTopLeftRadius: RADII.hero, borderTopRightRadius: RADII.hero };
  return (
    <View pointerEvents="none" style={[style, cornerStyle, { backgroundColor: background }]} />
  );
}

function Handle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-input-outline" />
    </View>
  );
}

function SheetContent({ title, subtitle, onClose, children }) {
  const { bottom } = useScreenInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="gap-3 px-4"
      style={{ paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="text-muted">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" label="Close" onPress={() => onClose()} />
      </View>
      <InsideSheetContext value={true}>{children}</InsideSheetContext>
    </View>
  );
}

/**
 * A bottom sheet as tall as its content. `children` mount when it opens, under SheetHost: they see
 * the session but not the screen's contexts, and a form keeps its state in a child component.
 */
export function Sheet({ isOpen, onClose, ...contentProps }) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return undefined;

    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    setOpenSheetCount((count) => count + 1);
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );

    return () => {
      // Dismissing a modal that a gesture has already dismissed keeps it from opening again.
      if (isPresentedRef.current) modal.dismiss();
      isPresentedRef.current = false;
      Keyboard.dismiss();
      setOpenSheetCount((count) => count - 1);
      backSubscription.remove();
    };
  }, [isOpen, setOpenSheetCount]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + 12}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent onClose={onClose} {...contentProps} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
