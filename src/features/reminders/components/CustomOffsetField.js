import { Button } from '../../../components/ui/Button';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { TextField } from '../../../components/ui/TextField';

const UNIT_LABELS = { minute: 'Minutes', hour: 'Hours', day: 'Days' };

/** `value` is `{ text, unit }`. An all-day occurrence takes whole days only. */
export function CustomOffsetField({ value, allDay, error, onChange, onAdd }) {
  return (
    <>
      {!allDay && (
        <ChipGroup label="Unit">
          {Object.entries(UNIT_LABELS).map(([unit, label]) => (
            <Chip
              key={unit}
              label={label}
              className="grow"
              isSelected={unit === value.unit}
              onPress={() => onChange({ ...value, unit })}
            />
          ))}
        </ChipGroup>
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
