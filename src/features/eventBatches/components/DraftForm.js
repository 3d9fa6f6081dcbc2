import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ChipSelect } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../../../lib/limits';
import { listWarningMessages, TYPE_LABELS } from '../labels';
import { DraftOptions } from './DraftOptions';
import { EndFields, StartFields } from './DraftScheduleFields';

function SourceQuote({ text }) {
  return (
    <View className="rounded-field bg-background px-3 py-2.5">
      <Text selectable variant="caption" color="text-muted">{`“${text}”`}</Text>
    </View>
  );
}

function TitleFields({ draft: { fields, errors }, onChange }) {
  return (
    <>
      <TextField
        label="Title"
        value={fields.title}
        error={errors.title}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      <ChipSelect
        label="Event type"
        labels={TYPE_LABELS}
        value={fields.type}
        onChange={(type) => onChange({ type })}
      />
    </>
  );
}

function VenueField({ draft: { fields, errors }, onChange }) {
  const { venue } = fields;
  const isMissing = !venue.name && !venue.address;
  return (
    <TextField
      label="Venue"
      value={venue.name}
      error={isMissing ? 'No venue found. You can leave it empty.' : errors.name}
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={(name) => onChange({ venue: { ...venue, name } })}
    />
  );
}

function DetailFields({ draft, onChange }) {
  const { fields, errors } = draft;
  return (
    <>
      <TextField
        label="Address"
        value={fields.venue.address}
        error={errors.address}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(address) => onChange({ venue: { ...fields.venue, address } })}
      />
      <TextField
        multiline
        label="Description"
        value={fields.description}
        error={errors.description}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        onChangeText={(description) => onChange({ description })}
      />
      <DraftOptions draft={draft} onChange={onChange} />
    </>
  );
}

/** A draft that lacks only its date opens with the fields that complete it. */
export function DraftForm(props) {
  const { draft } = props;
  const [hasAllFields, setHasAllFields] = useState(
    !draft.errors.startDate || Boolean(draft.errors.title),
  );
  const { sourceText } = draft.parsedDraft;
  return (
    <View className="gap-3 p-4">
      {Boolean(sourceText) && <SourceQuote text={sourceText} />}
      {listWarningMessages(draft).map((message) => (
        <Banner key={message} icon="warning" message={message} />
      ))}
      {hasAllFields && <TitleFields {...props} />}
      <StartFields {...props} />
      {hasAllFields && <EndFields {...props} />}
      <VenueField {...props} />
      {hasAllFields ? (
        <DetailFields {...props} />
      ) : (
        <Button
          label="Show all fields"
          size="small"
          tone="muted"
          className="self-start"
          onPress={() => setHasAllFields(true)}
        />
      )}
    </View>
  );
}
