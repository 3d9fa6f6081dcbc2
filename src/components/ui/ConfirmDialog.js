import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { ThemeScope } from '../../theme/ThemeScope';
import { Button } from './Button';
import { Text } from './Text';

// iOS does not present a modal, a picker or a share sheet while another modal is fading out.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

const ConfirmContext = createContext(null);

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={ANIMATION_TYPE}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onAnswer(false)}
    >
      <ThemeScope>
        <View className="flex-1 items-center justify-center bg-scrim px-6 py-16">
          <View className="max-h-full w-full max-w-[400px] rounded-hero bg-surface">
            <ScrollView alwaysBounceVertical={false}>
              <View className="gap-2 p-5">
                <Text role="heading" aria-level={2} variant="title">
                  {title}
                </Text>
                <Text color="text-muted" className="pb-3">
                  {message}
                </Text>
                <Button
                  label={confirmLabel}
                  tone={isDestructive ? 'danger' : 'accent'}
                  onPress={() => onAnswer(true)}
                />
                <Button label={cancelLabel} tone="muted" onPress={() => onAnswer(false)} />
              </View>
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}

export function ConfirmDialogHost({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback((options) => {
    // The keyboard would cover the buttons.
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmContext);
}
