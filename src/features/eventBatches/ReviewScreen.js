import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { EmptyStateScreen } from '../../components/ui/EmptyStateScreen';
import { EditorGate } from '../eventEditor/components/EditorGate';
import { DraftReview } from './components/DraftReview';
import { useStoredPreview } from './reviewStore';

function EmptyReview({ calendarId }) {
  return (
    <EmptyStateScreen
      icon="clipboard"
      title="No drafts to review"
      message="Paste a schedule, and its events show here."
    >
      <Button
        label="Paste a schedule"
        onPress={() => router.replace(`/calendars/${calendarId}/events/paste`)}
      />
    </EmptyStateScreen>
  );
}

export function ReviewScreen() {
  const { calendarId, source } = useLocalSearchParams();
  const batch = { calendarId, source };
  const preview = useStoredPreview(batch);
  return (
    <EditorGate calendarId={calendarId}>
      {(calendar) =>
        preview ? (
          <DraftReview calendar={calendar} batch={batch} preview={preview} />
        ) : (
          <EmptyReview calendarId={calendarId} />
        )
      }
    </EditorGate>
  );
}
