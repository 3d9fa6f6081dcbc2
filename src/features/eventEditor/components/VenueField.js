import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { RowGroup } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldError';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useEditorActions, useEditorState } from '../editorStore';
import { describeVenue, VenueInputs } from './VenueInputs';

const hasVenue = ({ name, address }) => name !== '' || address !== '';

function VenueForm({ calendarId, initialVenue, onChange, onDone }) {
  const [venue, setVenue] = useState(initialVenue);

  function changeVenue(value, inputKey) {
    setVenue(value);
    onChange(value, inputKey);
  }

  return (
    <>
      <VenueInputs
        isInitiallyExpanded
        calendarId={calendarId}
        venue={venue}
        onChange={changeVenue}
      />
      <ButtonRow>
        {hasVenue(venue) && (
          <Button
            label="Clear"
            tone="muted"
            onPress={() => changeVenue({ name: '', address: '' }, 'clearVenue')}
          />
        )}
        <Button label="Done" className="grow" onPress={onDone} />
      </ButtonRow>
    </>
  );
}

export function VenueField() {
  const [isOpen, setIsOpen] = useState(false);
  const calendarId = useEditorState((state) => state.calendarId);
  const [venue, error] = useEditorState(({ fields, errors }) => [fields.venue, errors.venue]);
  const { typeText } = useEditorActions();
  const rowText = hasVenue(venue) ? describeVenue(venue) : { title: 'Add a venue' };

  return (
    <>
      <RowGroup>
        <ListRow icon="location-outline" {...rowText} onPress={() => setIsOpen(true)} />
      </RowGroup>
      <FieldError message={error} />
      <Sheet title="Where" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <VenueForm
          calendarId={calendarId}
          initialVenue={venue}
          onChange={(value, inputKey) => typeText({ venue: value }, 'venue', inputKey)}
          onDone={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
