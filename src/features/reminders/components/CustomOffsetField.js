import { Button } from '../../../components/ui/Button';
import { ChipSelect } from '../../../components/ui/Chip';
import { TextField } from '../../../components/ui/TextField';

const UNIT_LABELS = { minute: 'Minutes', hour: 'Hours', day: 'Days' };

/** `value` is `{ text, unit }`. An all-day occurrence takes whole days only. */
export function CustomOffsetField({ value, allDay, error, onChange, onAdd }) {
  return (
    <>
      {!allDay && (
        <ChipSelect
          label="Unit"
          labels={UNIT_LABELS}
          value={value.unit}
          chipClassName="grow"
          onChange={(unit) => onChange({ ...value, unit })}
        />
      )}
      <TextField
        autoFocus
        label={`${UNIT_LABELS[value.unit]} before`}
        value={value.text}
        error={error}
        inputMode={allDay ? 'numeric' : 'decimal'}
        autoComplete="off"
        returnKeyType="done"
        trailing={
          <Button label="Add" size="small" tone="muted" className="mr-1.5" onPress={onAdd} />
        }
        onChangeText={(text) => onChange({ ...value, text })}
        onSubmitEditing={onAdd}
      />
    </>
  );
}
