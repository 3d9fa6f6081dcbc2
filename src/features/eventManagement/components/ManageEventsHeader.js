import { router } from 'expo-router';
import { View } from 'react-native';
import { useIsOffline } from '../../../api/SessionProvider';
import { Button } from '../../../components/ui/Button';
import { ChipSelect } from '../../../components/ui/Chip';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useLayout } from '../../../theme/useLayout';
import { useCalendar } from '../../calendars/api';
import { useCalendarDrafts } from '../../eventEditor/drafts';

/** Opens the route `method` ("new", "paste" or "import") under the calendar's events. */
export function AddEventsButton({ calendarId, method, ...props }) {
  return (
    <Button
      size="medium"
      isDisabled={useIsOffline()}
      onPress={() => router.push(`/calendars/${calendarId}/events/${method}`)}
      {...props}
    />
  );
}

export function ManageEventsHeader({ calendarId, tab, onTabChange }) {
  const { data: calendar } = useCalendar(calendarId);
  const { isCompact } = useLayout();
  const draftCount = useCalendarDrafts(calendarId).length;
  const tabLabels = {
    upcoming: 'Upcoming',
    past: 'Past',
    drafts: draftCount > 0 ? `Drafts · ${draftCount}` : 'Drafts',
  };
  const buttonProps = { calendarId, tone: 'surface', className: isCompact ? 'grow' : 'flex-1' };

  return (
    <>
      <ScreenHeader overline={calendar?.name} title="Events" />
      <OfflineBar message="You’re offline. Add and change events once you’re back online." />
      <View className="flex-row flex-wrap gap-1.5 pb-2">
        <AddEventsButton
          method="paste"
          label="Smart paste"
          icon="sparkles-outline"
          {...buttonProps}
        />
        <AddEventsButton method="import" label="Import" icon="download-outline" {...buttonProps} />
      </View>
      <ChipSelect label="Show" labels={tabLabels} value={tab} onChange={onTabChange} />
    </>
  );
}
