import { useLocalSearchParams } from 'expo-router';
import { FormTextField } from '../../components/ui/FormTextField';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { TopBar } from '../../components/ui/TopBar';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../lib/limits';
import { useCalendar, useUpdateCalendar } from '../calendars/api';
import { ManageHeader } from '../calendars/components/ManageHeader';
import { VersionedFormFooter } from '../concurrentEdits/components/VersionedFormFooter';
import { useVersionedForm } from '../concurrentEdits/useVersionedForm';
import { FormAddressField } from '../places/components/FormAddressField';
import { UNKNOWN_PLACE_MESSAGE } from '../places/messages';
import { TimeZoneField } from './components/TimeZoneField';
import { VisibilityChoice } from './components/VisibilityChoice';
import { getInfoValues, INFO_FIELDS, infoSchema } from './infoFields';

const FIELD_ERRORS = { UNKNOWN_PLACE: { name: 'address', message: UNKNOWN_PLACE_MESSAGE } };

function CalendarInfoForm({ calendar }) {
  const updateCalendar = useUpdateCalendar(calendar.id);
  const form = useVersionedForm({
    record: calendar,
    schema: infoSchema,
    fieldErrors: FIELD_ERRORS,
    getValues: getInfoValues,
    saveValues: ({ version, ...fields }) =>
      updateCalendar.mutateAsync({ ...fields, baseVersion: version }),
  });
  const getFieldProps = (name) => ({ control: form.control, name, label: INFO_FIELDS[name].label });

  return (
    <Screen topBar={<TopBar />} footer={<VersionedFormFooter form={form} fields={INFO_FIELDS} />}>
      <ManageHeader calendarId={calendar.id} title="Info" />
      <FormTextField
        {...getFieldProps('name')}
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_NAME_LENGTH}
      />
      <FormTextField
        {...getFieldProps('description')}
        multiline
        placeholder="What should a new family know about you?"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <Section title="Meetings">
        <FormTextField
          {...getFieldProps('meetingSchedule')}
          placeholder="2nd and 4th Tuesdays, 7:00 PM"
          returnKeyType="done"
          characterLimit={MAX_NOTE_LENGTH}
        />
        <FormAddressField
          {...getFieldProps('address')}
          onSelectPlace={(place) => form.setFieldValue('timeZone', place.timeZone)}
        />
        <TimeZoneField control={form.control} />
      </Section>
      <VisibilityChoice control={form.control} />
    </Screen>
  );
}

export function CalendarInfoScreen() {
  const query = useCalendar(useLocalSearchParams().calendarId, { staleTime: 0 });
  // A copy that was cached before the user joined has no details.
  const hasDetails = query.data && query.data.address !== null;
  return hasDetails ? (
    <CalendarInfoForm calendar={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}
