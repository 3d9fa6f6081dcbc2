import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/context';
import { RADII } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { useScreenInsets } from './screenInsets';
import { SetOpenSheetCountContext } from './SheetHost';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { SheetGuardContext, useGuardedClose } from './useSheetCloseGuard';

const MAX_SHEET_WIDTH = 560;
const TOP_MARGIN_RATIO = 0.015;
const ANIMATION_CONFIG = { duration: 250 };

export const InsideSheetContext = createContext(false);

// A render at the end of the closing animation makes the library keep the sheet mounted for good,
// just below the window, where a rotation reveals it. So a closed sheet skips its renders.
const SheetModal = memo(
  function SheetModal({ isOpen, ...props }) {
    return <BottomSheetModal {...props} />;
  },
  (previousProps, { isOpen }) => !isOpen,
);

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

function InertBackdrop(props) {
  return <Backdrop {...props} pressBehavior="none" />;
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

function SheetContent({ title, titleRef, subtitle, onClose, children }) {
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
      <View className="flex-row items-start gap-3 pl-1">
        <View className="min-h-[44px] flex-1 justify-center">
          <Text ref={titleRef} role="heading" aria-level={2} variant="title">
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

function SheetScrollView({ children }) {
  const { scrollRef, contentRef, onLayout } = useFocusedInputScroll();
  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={onLayout}>
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/**
 * On rotation, the library misplaces an open sheet whose `topInset` changes, or whose new position
 * is 0 or equal to the old one. The top margin therefore limits the height, and varies with it.
 */
function useSheetBounds(isOpen) {
  const { width, height } = useWindowDimensions();
  const currentInset = useSafeAreaInsets().top;
  const [topInset, setTopInset] = useState(currentInset);
  if (!isOpen && topInset !== currentInset) setTopInset(currentInset);

  return {
    topInset,
    maxDynamicContentSize: height - Math.max(topInset, currentInset) - height * TOP_MARGIN_RATIO,
    style: { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) },
  };
}

/**
 * A bottom sheet as tall as its content. `children` mount when it opens, under SheetHost: they see
 * the session but not the screen's contexts, and a form keeps its state in a child component.
 */
export function Sheet({ isOpen, onClose, ...contentProps }) {
  const { screenReader } = useAdapters();
  const modalRef = useRef(null);
  const titleRef = useRef(null);
  const isPresentedRef = useRef(false);
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  const bounds = useSheetBounds(isOpen);

  const { isGuarded, setGuardCount, requestClose } = useGuardedClose(onClose);
  const handleBackPress = useEffectEvent(() => {
    requestClose();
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

  function handleChange(snapIndex) {
    if (snapIndex === 0) screenReader.focusElement(titleRef.current);
  }

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <SheetModal
      ref={modalRef}
      isOpen={isOpen}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={!isGuarded}
      backdropComponent={isGuarded ? InertBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={handleChange}
      onDismiss={handleDismiss}
      {...bounds}
    >
      <SheetScrollView>
        <SheetGuardContext value={{ setGuardCount, requestClose }}>
          <SheetContent titleRef={titleRef} onClose={requestClose} {...contentProps} />
        </SheetGuardContext>
      </SheetScrollView>
    </SheetModal>
  );
}
