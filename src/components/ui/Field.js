import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** The label above a form control, and its error or hint and its counter below. */
export function Field({ label, error, hint, counter, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="caption" weight="semibold" className="px-1">
        {label}
      </Text>
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="text-muted" className="px-1">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

function getOutlineClass({ hasError, isFocused }) {
  if (hasError) return 'border-2 border-danger';
  return isFocused ? 'border-2 border-text' : 'border border-input-outline';
}

/** The outlined box of a form control. The outline is an overlay, so its width moves nothing. */
export function FieldBox({ hasError, isFocused, isRound = false, className = '', children }) {
  const radiusClass = isRound ? 'rounded-full' : 'rounded-field';
  return (
    <View className={`min-h-[48px] flex-row items-center bg-surface ${radiusClass} ${className}`}>
      {children}
      <View
        pointerEvents="none"
        className={`absolute inset-0 ${radiusClass} ${getOutlineClass({ hasError, isFocused })}`}
      />
    </View>
  );
}
