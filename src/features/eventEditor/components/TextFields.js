import { TextField } from '../../../components/ui/TextField';
import { MAX_ADDRESS_LENGTH, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../../../lib/limits';
import { useChangeFields, useEditorState } from '../editorStore';

function EventTextField({ name, ...props }) {
  const [value, error] = useEditorState(({ fields, errors }) => [fields[name], errors[name]]);
  const changeFields = useChangeFields();
  return (
    <TextField
      value={value}
      error={error}
      onChangeText={(text) => changeFields({ [name]: text }, name)}
      {...props}
    />
  );
}

export function TitleField() {
  return (
    <EventTextField
      name="title"
      label="Title"
      characterLimit={MAX_NAME_LENGTH}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}

export function DescriptionField() {
  return (
    <EventTextField
      multiline
      name="description"
      label="Description"
      placeholder="Cost, what to bring, links"
      characterLimit={MAX_DESCRIPTION_LENGTH}
    />
  );
}

export function VenueFields() {
  const [venue, nameError, addressError] = useEditorState(({ fields, errors }) => [
    fields.venue,
    errors.venueName,
    errors.venueAddress,
  ]);
  const changeFields = useChangeFields();

  return (
    <>
      <TextField
        label="Venue"
        value={venue.name}
        error={nameError}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(name) => changeFields({ venue: { ...venue, name } }, 'venueName')}
      />
      <TextField
        label="Address"
        placeholder="Street, city and state"
        value={venue.address}
        error={addressError}
        characterLimit={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(address) => changeFields({ venue: { ...venue, address } }, 'venueAddress')}
      />
    </>
  );
}
