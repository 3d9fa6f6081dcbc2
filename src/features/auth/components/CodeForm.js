import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldError';
import { Text } from '../../../components/ui/Text';
import { TextInputBox } from '../../../components/ui/TextInputBox';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useFeedback } from '../../../components/ui/useFeedback';
import { formatCount } from '../../../lib/text';
import { FONT_FAMILIES } from '../../../theme/tokens';
import { extractPastedCode, normalizeCode, ONE_TIME_FORMAT, SECOND_STEP_FORMAT } from '../codes';
import { getAuthErrorMessage } from '../messages';
import { useCountdown } from '../useCountdown';
import { ResendButton } from './ResendButton';

const CODE_STYLE = {
  minHeight: 70,
  fontFamily: FONT_FAMILIES.bold,
  fontSize: 26,
  textAlign: 'center',
};

function CodeFailure({ message, remainingAttemptCount }) {
  const attemptsText =
    remainingAttemptCount > 0 && `${formatCount(remainingAttemptCount, 'try', 'tries')} left`;
  useAnnouncement(attemptsText);

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <FieldError message={message} />
      {attemptsText && (
        <Text variant="caption" color="text-muted" className="px-1">
          {attemptsText}
        </Text>
      )}
    </View>
  );
}

function LockNotice({ lockSeconds }) {
  const title = 'Too many tries';
  useAnnouncement(title);

  return (
    <>
      <FieldError message="Code not accepted" />
      <Banner
        icon="lock-closed"
        tone="danger"
        title={title}
        message={`You can try again in ${formatCount(Math.ceil(lockSeconds / 60), 'minute')}.`}
      />
    </>
  );
}

/**
 * Calls `onSubmit({ code })`, and shows its rejection: the tries left, or the lock's countdown.
 * `resendProps` go to ResendButton.
 */
export function CodeForm({ allowsRecoveryCode = false, isSubmitting, resendProps, onSubmit }) {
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
    const code = normalizeCode(text);
    if (format.pattern.test(code)) {
      setFailure(null);
      onSubmit({ code }).catch(showError);
    } else {
      setFailure({ message: format.message });
      reportFailure();
    }
  }

  function changeText(newText) {
    setText(extractPastedCode(newText));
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
      {failure && <CodeFailure {...failure} />}
      {isLocked && <LockNotice lockSeconds={lockSeconds} />}
      <Button label="Verify" isDisabled={isLocked} isLoading={isSubmitting} onPress={submitCode} />
      <ResendButton {...resendProps} isLocked={isLocked} onSent={() => changeText('')} />
    </>
  );
}
