import { useController } from 'react-hook-form';
import { useAdapters } from '../../../adapters/context';
import { DateTimeField } from '../../../components/ui/DateTimeField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_NAME_LENGTH } from '../../../lib/limits';
import {
  formatHours,
  HOURS_STEP,
  MAX_ENTRY_HOURS,
  MIN_HOURS_BY_SOURCE,
  parseHours,
} from '../entries';

export function ActivityFields({ control }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Activity"
        placeholder="Like a food drive"
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <DateTimeField
        mode="date"
        label="Date"
        value={value}
        error={error?.message}
        onChange={onChange}
      />
    </>
  );
}

export function HoursField({ control, source }) {
  const { value, onChange } = useController({ control, name: 'hours' }).field;
  const stepCount = (parseHours(value) || 0) / HOURS_STEP;
  const { screenReader } = useAdapters();

  function setStepCount(count) {
    onChange(String(count * HOURS_STEP));
    screenReader.announceMessage(formatHours(count * HOURS_STEP));
  }

  return (
    <FormTextField
      control={control}
      name="hours"
      label="Hours"
      hint="In quarter hours: 0.25 is 15 minutes."
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      style={{ textAlign: 'center' }}
      leading={
        <IconButton
          tone="plain"
          icon="remove"
          label="15 minutes less"
          isDisabled={stepCount <= MIN_HOURS_BY_SOURCE[source] / HOURS_STEP}
          onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
        />
      }
      trailing={
        <IconButton
          tone="plain"
          icon="add"
          label="15 minutes more"
          isDisabled={stepCount >= MAX_ENTRY_HOURS / HOURS_STEP}
          onPress={() => setStepCount(Math.floor(stepCount) + 1)}
        />
      }
    />
  );
}
