import { useLocalSearchParams } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/context';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/ConfirmDialog';
import { TextField } from '../../components/ui/TextField';
import { useFeedback } from '../../components/ui/useFeedback';
import { formatLengthError } from '../../lib/limits';
import { EditorGate } from '../eventEditor/components/EditorGate';
import { fetchPastePreview } from './api';
import { SourceScreen } from './components/SourceScreen';
import { MAX_PASTED_TEXT_LENGTH } from './limits';
import { usePastedText, useReviewActions } from './reviewStore';
import { useFindEvents } from './useFindEvents';

// About the space that the keyboard and the footer leave.
const TEXT_AREA_HEIGHT_RATIO = 0.32;
const PLACEHOLDER = [
  'For example:',
  'Car Wash, Apr 10, 9am at Fareway',
  'Meeting, 2nd Mondays, 7pm',
].join('\n');
const SEARCH_OPTIONS = {
  fetchPreview: fetchPastePreview,
  emptyMessage: 'We didn’t find any events. Each needs a date, like “Car Wash, Apr 10, 9am”.',
};
const CLEAR_CONFIRMATION = {
  title: 'Clear this text?',
  message: 'It will be removed from the box.',
  confirmLabel: 'Clear text',
  isDestructive: true,
};

function TextActions({ text, onChange }) {
  const { sharing } = useAdapters();
  const { reportFailure } = useFeedback();
  const requestConfirmation = useConfirmation();

  async function appendCopiedText() {
    const copiedText = await sharing.readCopiedText().catch(() => '');
    if (copiedText) onChange(text ? `${text}\n\n${copiedText}` : copiedText);
    else reportFailure('There’s nothing to paste. Copy your schedule first.');
  }

  async function clearText() {
    if (await requestConfirmation(CLEAR_CONFIRMATION)) onChange('');
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={text ? 'Paste more' : 'Paste'}
        icon="clipboard-outline"
        size="medium"
        tone="surface"
        onPress={appendCopiedText}
      />
      {Boolean(text) && (
        <Button label="Clear" icon="close" size="medium" tone="surface" onPress={clearText} />
      )}
    </View>
  );
}

function PasteForm({ calendar }) {
  const batch = { calendarId: calendar.id, source: 'paste' };
  const text = usePastedText(batch);
  const { setText } = useReviewActions(batch);
  const search = useFindEvents(batch, SEARCH_OPTIONS);
  const textAreaHeight = useWindowDimensions().height * TEXT_AREA_HEIGHT_RATIO;
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH;

  function changeText(value) {
    search.clearError();
    setText(value);
  }

  return (
    <SourceScreen
      calendar={calendar}
      batch={batch}
      subtitle="A term in a minute"
      search={search}
      canSubmit={text.trim() !== '' && !isTooLong}
      onSubmit={() => search.findEvents(text)}
    >
      <TextActions text={text} onChange={changeText} />
      <TextField
        multiline
        label="Your schedule"
        value={text}
        placeholder={PLACEHOLDER}
        hint="From an email, a spreadsheet, a flyer or a group text. You review every event before it’s created."
        error={isTooLong ? formatLengthError(MAX_PASTED_TEXT_LENGTH) : undefined}
        autoComplete="off"
        autoCorrect={false}
        style={{ height: textAreaHeight, maxHeight: textAreaHeight }}
        onChangeText={changeText}
      />
    </SourceScreen>
  );
}

export function PasteScreen() {
  const { calendarId } = useLocalSearchParams();
  return (
    <EditorGate calendarId={calendarId}>
      {(calendar) => <PasteForm calendar={calendar} />}
    </EditorGate>
  );
}
