import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps content of `length` centred while it fits the window, and covering it once it does not. */
function clampOffset(offset, length, windowLength) {
  'worklet';
  const limit = Math.max(0, (length - windowLength) / 2);
  return clamp(offset, -limit, limit);
}

/**
 * Pinch, pan and double-tap for an image of `aspectRatio` that is fitted to the window.
 * `withTiming` obeys reduced motion.
 */
export function useZoomGesture(aspectRatio) {
  const { width, height } = useWindowDimensions();
  const imageWidth = Math.min(width, height * aspectRatio);
  const imageHeight = imageWidth / aspectRatio;
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform({ scale, x, y }) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, imageWidth * scale, width),
      y: clampOffset(y, imageHeight * scale, height),
    };
  }

  /** Returns the transform after scaling by `factor` around a point of the window. */
  function getScaledTransform(factor, focalX, focalY) {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return clampTransform({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(getScaledTransform(scaleChange, focalX, focalY));
  });

  const pan = Gesture.Pan()
    .withTestId('posterPan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }));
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
