import { Columns } from '../../../components/ui/Columns';
import { FormTextField } from '../../../components/ui/FormTextField';
import { BirthMonthField } from './BirthMonthField';

/** The inputs of BIRTH_SCHEMAS. Other props go to the year's text field. */
export function BirthFields({ control, ...yearProps }) {
  return (
    <Columns>
      <BirthMonthField control={control} />
      <FormTextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        inputMode="numeric"
        returnKeyType="done"
        {...yearProps}
      />
    </Columns>
  );
}
