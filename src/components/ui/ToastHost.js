import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { Icon } from './Icon';
import { useScreenInsets } from './screenInsets';
import { Text } from './Text';
import { TONES } from './tones';

const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastMessage({ message, isVisible, icon, tone }) {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      aria-hidden={!isVisible}
      pointerEvents="none"
      className={`mx-4 max-w-[480px] flex-row items-center gap-2 rounded-card px-4 py-3 ${backgroundClass}`}
      style={FLOATING_SHADOW}
    >
      <Icon name={icon} color={color} />
      <Text weight="semibold" color={color} className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) => (
    <ToastMessage message={text1} isVisible={isVisible} icon="checkmark-circle" tone="inverse" />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage message={text1} isVisible={isVisible} icon="alert-circle" tone="danger" />
  ),
};

export function ToastHost() {
  const { top } = useScreenInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={top} animationConfig={animationConfig} />;
}
