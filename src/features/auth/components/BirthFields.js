import { View } from 'react-native';
import { FormTextField } from '../../../components/ui/FormTextField';
import { BirthMonthField } from './BirthMonthField';

/** The inputs of BIRTH_SCHEMAS. Other props go to the year's text field. */
export function BirthFields({ control, ...yearProps }) {
  return (
    <View className="flex-row gap-3">
      <BirthMonthField control={control} className="flex-1" />
      <FormTextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        className="flex-1"
        inputMode="numeric"
        returnKeyType="done"
        {...yearProps}
      />
    </View>
  );
}
