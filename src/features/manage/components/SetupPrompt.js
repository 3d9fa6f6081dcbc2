import { router } from 'expo-router';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { useSetup } from '../useSetup';

/** Leads an advisor from the calendar's page to the setup steps that remain. */
export function SetupPrompt({ calendarId }) {
  const [nextStep] = useSetup(calendarId).remainingSteps;
  if (!nextStep) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="sparkles-outline" tone="accent" />}
        title="Set up your calendar"
        subtitle={`Next: ${nextStep.title}`}
        onPress={() => router.push(`/calendars/${calendarId}/manage`)}
      />
    </RowGroup>
  );
}
