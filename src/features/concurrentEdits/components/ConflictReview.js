import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Field } from '../../../components/ui/Field';
import { ListRow } from '../../../components/ui/ListRow';
import { listConcurrentChanges } from '../merge';

const formatText = (text) => text || 'Empty';

function FieldChange({ field, isConflict, storedValue, editedValue, chosenValue, onChoose }) {
  const { label, formatValue = formatText } = field;
  if (!isConflict) {
    return (
      <Field label={label}>
        <RowGroup
          accessible
          aria-label={`${label}: ${formatValue(storedValue)}. Their change is kept`}
        >
          <ListRow title={formatValue(storedValue)} subtitle="Their change is kept" />
        </RowGroup>
      </Field>
    );
  }

  const choices = { Theirs: storedValue, Yours: editedValue };
  return (
    <Field label={label} hint="You both changed this. Pick the one to keep.">
      <RowGroup role="radiogroup" aria-label={label}>
        {Object.entries(choices).map(([author, value]) => (
          <ChoiceRow
            key={author}
            label={`${formatValue(value)}, ${author}, ${label}`}
            title={formatValue(value)}
            subtitle={author}
            isSelected={chosenValue === value}
            onPress={() => onChoose(value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

export function ConflictReview({ conflict, fields, onResolve }) {
  const [chosenValues, setChosenValues] = useState({});
  const changes = listConcurrentChanges(conflict);
  const hasOpenChoice = changes.some(
    ({ name, isConflict }) => isConflict && !(name in chosenValues),
  );

  return (
    <>
      {changes.map(({ name, isConflict }) => (
        <FieldChange
          key={name}
          field={fields[name]}
          isConflict={isConflict}
          storedValue={conflict.storedValues[name]}
          editedValue={conflict.editedValues[name]}
          chosenValue={chosenValues[name]}
          onChoose={(value) => setChosenValues({ ...chosenValues, [name]: value })}
        />
      ))}
      <Button
        label="Combine and save"
        className="mt-1"
        isDisabled={hasOpenChoice}
        onPress={() => onResolve(chosenValues)}
      />
    </>
  );
}
