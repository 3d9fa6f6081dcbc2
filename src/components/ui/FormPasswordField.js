import { useState } from 'react';
import { FormTextField } from './FormTextField';
import { IconButton } from './IconButton';

export function FormPasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      tone="plain"
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide password' : 'Show password'}
      onPress={() => setIsVisible(!isVisible)}
    />
  );

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityButton}
      {...props}
    />
  );
}
