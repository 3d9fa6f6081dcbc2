import { memo } from 'react';
import { View } from 'react-native';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Section } from '../../../components/ui/Section';
import { TopBar } from '../../../components/ui/TopBar';
import { EditorStoreContext, useEditorState } from '../editorStore';
import { AgendaSection } from './AgendaSection';
import { DescriptionField, EventPosterField, TitleField, VisibilityField } from './DetailFields';
import { HistoryButtons } from './HistoryButtons';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleWarning } from './ScheduleWarning';
import { TypeField } from './TypeField';
import { VenueField } from './VenueField';

// The form's parent renders on each autosave.
const EventFields = memo(function EventFields({ isSuggestion }) {
  const isSingleDate = useEditorState(
    ({ scope, fields }) => scope === 'this' && Boolean(fields.rrule),
  );
  return (
    <>
      <TitleField />
      <TypeField />
      <Section title="When">
        <ScheduleFields canRepeat={!isSingleDate} />
        <ScheduleWarning />
      </Section>
      <Section title="Where">
        <VenueField />
      </Section>
      <AgendaSection />
      <Section title="Details">
        <DescriptionField />
        <EventPosterField />
        {!isSuggestion && <VisibilityField isSingleDate={isSingleDate} />}
      </Section>
    </>
  );
});

/**
 * The whole screen of the event form for `store` (createEditorStore). `status`, `notice`, `footer`
 * and `children` can read the store with useEditorState; `children` follow the fields. Pass
 * `isLocked` during a request, which would not include a later change.
 */
export function EventForm({
  store,
  overline,
  title,
  subtitle,
  status,
  notice,
  offlineMessage = 'You’re offline. Send this once you’re back online.',
  footer,
  isSuggestion = false,
  isAgendaOnly = false,
  isLocked = false,
  children,
}) {
  const topBar = (
    <TopBar hasCloseIcon>
      {status}
      <HistoryButtons store={store} isDisabled={isLocked} />
    </TopBar>
  );

  return (
    <EditorStoreContext value={store}>
      <Screen topBar={topBar} footer={footer}>
        <ScreenHeader overline={overline} title={title} subtitle={subtitle} />
        <OfflineBar message={offlineMessage} />
        {notice}
        <View className="gap-3" pointerEvents={isLocked ? 'none' : 'auto'}>
          {isAgendaOnly ? <AgendaSection /> : <EventFields isSuggestion={isSuggestion} />}
        </View>
        {children}
      </Screen>
    </EditorStoreContext>
  );
}
