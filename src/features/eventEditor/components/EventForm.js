import { memo } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/ui/IconButton';
import { OfflineBar } from '../../../components/ui/OfflineBar';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Section } from '../../../components/ui/Section';
import { TopBar } from '../../../components/ui/TopBar';
import { EditorStoreContext, useEditorState } from '../editorStore';
import { AgendaSection } from './AgendaSection';
import { DescriptionField, EventPosterField, TitleField, VisibilityField } from './DetailFields';
import { ScheduleFields } from './ScheduleFields';
import { TypeField } from './TypeField';
import { VenueField } from './VenueField';

function HistoryButtons({ store }) {
  const canUndo = useStore(store.temporal, ({ pastStates }) => pastStates.length > 0);
  const canRedo = useStore(store.temporal, ({ futureStates }) => futureStates.length > 0);

  const { undo, redo } = store.temporal.getState();

  function stepHistory(applyStep) {
    applyStep();
    store.setState({ errors: {} });
  }

  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => stepHistory(undo)}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => stepHistory(redo)}
      />
    </>
  );
}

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
      </Section>
      <Section title="Where">
        <VenueField />
      </Section>
      <AgendaSection />
      <Section title="Details">
        <DescriptionField />
        <EventPosterField />
        {!isSuggestion && !isSingleDate && <VisibilityField />}
      </Section>
    </>
  );
});

/**
 * The whole screen of the event form for `store` (createEditorStore). `status`, `notice`, `footer`
 * and `children` can read the store with useEditorState; `children` follow the fields.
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
  children,
}) {
  const topBar = (
    <TopBar hasCloseIcon>
      {status}
      <HistoryButtons store={store} />
    </TopBar>
  );

  return (
    <EditorStoreContext value={store}>
      <Screen topBar={topBar} footer={footer}>
        <ScreenHeader overline={overline} title={title} subtitle={subtitle} />
        <OfflineBar message={offlineMessage} />
        {notice}
        {isAgendaOnly ? <AgendaSection /> : <EventFields isSuggestion={isSuggestion} />}
        {children}
      </Screen>
    </EditorStoreContext>
  );
}
