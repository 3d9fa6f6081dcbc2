import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits an offset so that the scaled content always covers a window of `length`. */
function clampOffset(offset, scale, length) {
  'worklet';
  const limit = ((scale - 1) * length) / 2;
  return clamp(offset, -limit, limit);
}

/** Pinch, pan and double-tap for content that fills the window. `withTiming` obeys reduced motion. */
export function useZoomGesture() {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Returns the transform after scaling by `factor` around a point of the window. */
  function getScaledTransform(factor, focalX, focalY) {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset(current.x * ratio + (focalX - width / 2) * (1 - ratio), scale, width),
      y: clampOffset(current.y * ratio + (focalY - height / 2) * (1 - ratio), scale, height),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getScaledTransform(scaleChange, focalX, focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, scale, width),
        y: clampOffset(y + changeY, scale, height),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getScaledTransform(factor, x, y)));
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    zoomBy: (factor) =>
      transform.set(withTiming(getScaledTransform(factor, width / 2, height / 2))),
  };
}
