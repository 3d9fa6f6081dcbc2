import { View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Button } from './Button';
import { FieldError } from './FieldError';

/** An inline error with a Retry button, which takes the other props. */
export function RetryableError({ message, ...buttonProps }) {
  const { isCompact } = useLayout();
  const layoutClass = isCompact ? 'flex-col items-start' : 'flex-row items-center';
  return (
    <View className={`justify-between gap-x-3 gap-y-2 ${layoutClass}`}>
      <FieldError message={message} />
      <Button label="Retry" icon="refresh" size="small" tone="surface" {...buttonProps} />
    </View>
  );
}
