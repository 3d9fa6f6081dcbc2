import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { TextInputBox } from '../../../components/ui/TextInputBox';
import { useFeedback } from '../../../components/ui/useFeedback';
import { formatCount } from '../../../lib/text';
import { FONT_FAMILIES } from '../../../theme/tokens';
import { getAuthErrorMessage } from '../messages';
import { formatCountdown, useCountdown } from '../useCountdown';

const CODE_STYLE = {
  minHeight: 70,
  fontFamily: FONT_FAMILIES.bold,
  fontSize: 26,
  textAlign: 'center',
};
const ONE_TIME_FORMAT = {
  pattern: /^\d{6}$/,
  message: 'Enter all 6 digits.',
  inputMode: 'numeric',
};
const SECOND_STEP_FORMAT = {
  pattern: /^(\d{6}|[A-Z\d]{10})$/,
  message: 'Enter 6 digits, or a 10-character recovery code.',
  inputMode: 'text',
};

/** Calls `onSubmit({ code })`, and shows its rejection: the tries left, or the lock's countdown. */
export function CodeForm({ allowsRecoveryCode = false, isSubmitting, onSubmit }) {
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(null);
  const [lockSeconds, startLock] = useCountdown();
  const { reportFailure } = useFeedback();
  const format = allowsRecoveryCode ? SECOND_STEP_FORMAT : ONE_TIME_FORMAT;
  const isLocked = lockSeconds > 0;

  function showError(error) {
    const { retryAfterSeconds, remainingAttemptCount } = error.details ?? {};
    if (retryAfterSeconds) startLock(retryAfterSeconds);
    else setFailure({ message: getAuthErrorMessage(error), remainingAttemptCount });
  }

  function submitCode() {
    if (isLocked || isSubmitting) return;
    const code = text.toUpperCase().replace(/[^A-Z\d]/g, '');
    if (format.pattern.test(code)) {
      setFailure(null);
      onSubmit({ code }).catch(showError);
    } else {
      setFailure({ message: format.message });
      reportFailure();
    }
  }

  function changeText(newText) {
    setText(newText);
    setFailure(null);
  }

  return (
    <>
      <TextInputBox
        label="Code"
        placeholder="––––––"
        value={text}
        hasError={Boolean(failure) || isLocked}
        style={{ ...CODE_STYLE, letterSpacing: text.length > 6 ? 1 : 8 }}
        maxFontSizeMultiplier={1.3}
        inputMode={format.inputMode}
        autoFocus
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      {failure && (
        <View className="flex-row flex-wrap justify-between gap-x-3 pr-1">
          <FieldError message={failure.message} />
          {failure.remainingAttemptCount > 0 && (
            <Text variant="caption" color="text-muted">
              {formatCount(failure.remainingAttemptCount, 'try', 'tries')} left
            </Text>
          )}
        </View>
      )}
      {isLocked && (
        <>
          <FieldError message="Code not accepted" />
          <Banner
            icon="lock-closed"
            tone="danger"
            title="Too many tries"
            message={`You can try again in ${formatCountdown(lockSeconds)}.`}
          />
        </>
      )}
      <Button label="Verify" isDisabled={isLocked} isLoading={isSubmitting} onPress={submitCode} />
    </>
  );
}
