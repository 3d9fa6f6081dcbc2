import { Field } from './Field';
import { Text } from './Text';
import { TextInputBox } from './TextInputBox';

const COUNTER_THRESHOLD = 0.8;

/**
 * `characterLimit` shows a counter and never truncates, so pasted text is not lost; the form
 * validates the length. Other props go to TextInputBox.
 */
export function TextField({ label, value, error, hint, characterLimit, className, ...props }) {
  const hasCounter =
    Boolean(characterLimit) &&
    (props.multiline || value.length > characterLimit * COUNTER_THRESHOLD);
  const counter = hasCounter && (
    <Text variant="caption" color={value.length > characterLimit ? 'danger' : 'text-muted'}>
      {value.length} / {characterLimit}
    </Text>
  );

  return (
    <Field label={label} error={error} hint={hint} counter={counter} className={className}>
      <TextInputBox label={label} value={value} hasError={Boolean(error)} {...props} />
    </Field>
  );
}
