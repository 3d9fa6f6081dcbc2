import { router } from 'expo-router';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';

/** Shows while none of `offices` has a role, as in a new calendar. */
export function OfficeRolesBanner({ calendarId, offices }) {
  if (offices.some((office) => office.roleId)) return null;

  return (
    <Banner
      icon="key-outline"
      title="These offices are only titles"
      message="Give one a role, and its holder can do things like edit events during their term."
    >
      <Button
        label="Choose roles"
        size="small"
        tone="surface"
        onPress={() => router.push(`/calendars/${calendarId}/manage/offices/roles`)}
      />
    </Banner>
  );
}
