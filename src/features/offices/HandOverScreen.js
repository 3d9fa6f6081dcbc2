import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallbackScreen } from '../../components/ui/QueryFallbackScreen';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useUnsavedChangesGuard } from '../../components/ui/useUnsavedChangesGuard';
import { navigateBack } from '../../lib/navigation';
import { formatCount } from '../../lib/text';
import { useLayout } from '../../theme/useLayout';
import { useOfficeRoster, usePreviewHandOver } from './api';
import { OfficeRolesBanner } from './components/OfficeRolesBanner';
import { SlatePreview } from './components/SlatePreview';
import { SlateRows } from './components/SlateRows';
import { TermFields } from './components/TermFields';
import {
  findInstallation,
  findOutgoingSlateEnd,
  formatTerm,
  formatTermDate,
  getNextSlateTerm,
  isValidTerm,
} from './terms';
import { useOfficeSubmission } from './useOfficeSubmission';

function getSlateTexts(offices) {
  return offices.some((office) => findInstallation(office, 'current'))
    ? { title: 'Hand over', subtitle: 'to the next slate', confirmLabel: 'Confirm hand-over' }
    : { title: 'Install', subtitle: 'a slate of officers', confirmLabel: 'Confirm slate' };
}

function HandOverNote({ offices, termStart }) {
  const slateEnd = findOutgoingSlateEnd(offices, termStart);
  return (
    <Text variant="caption" color="text-muted" className="text-center">
      {slateEnd
        ? `Current terms and their permissions end ${formatTermDate(slateEnd)}.`
        : `New terms and their permissions start ${formatTermDate(termStart)}.`}
    </Text>
  );
}

function HandOverForm({ calendarId, roster }) {
  const { offices } = roster;
  const { title, subtitle, confirmLabel } = getSlateTexts(offices);
  const { isCompact } = useLayout();
  const [term, setTerm] = useState(() => getNextSlateTerm(roster));
  const [membersByOfficeId, setMembersByOfficeId] = useState({});
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const previewMutation = usePreviewHandOver(calendarId);
  const preview = useOfficeSubmission(previewMutation);

  const assignments = offices
    .filter((office) => membersByOfficeId[office.id])
    .map((office) => ({ officeId: office.id, userId: membersByOfficeId[office.id].userId }));
  const hasAssignments = assignments.length > 0;
  const disableGuard = useUnsavedChangesGuard(hasAssignments);

  async function openPreview() {
    setIsPreviewOpen(await preview.submit({ ...term, assignments }));
  }

  function leaveScreen() {
    setIsPreviewOpen(false);
    disableGuard();
    navigateBack();
  }

  const note = <HandOverNote offices={offices} termStart={term.termStart} />;
  const footer = (
    <>
      {!isCompact && note}
      <SubmitButton
        label={`Install ${hasAssignments ? formatCount(assignments.length, 'officer') : 'officers'}`}
        submission={preview}
        isDisabled={!hasAssignments || !isValidTerm(term)}
        onPress={openPreview}
      />
    </>
  );
  return (
    <Screen topBar={<TopBar />} footer={footer}>
      <ScreenHeader overline="Offices" title={title} subtitle={subtitle} />
      <OfflineChangesBar />
      <OfficeRolesBanner calendarId={calendarId} offices={offices} />
      <TermFields term={term} isNewTerm onChange={setTerm} />
      <SlateRows
        calendarId={calendarId}
        offices={offices}
        termStart={term.termStart}
        membersByOfficeId={membersByOfficeId}
        onChange={setMembersByOfficeId}
      />
      {isCompact && note}
      <Sheet
        title="Check the new slate"
        subtitle={formatTerm(term)}
        isOpen={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
      >
        {previewMutation.data && (
          <SlatePreview
            calendarId={calendarId}
            slate={previewMutation.variables}
            changes={previewMutation.data.items}
            membersByOfficeId={membersByOfficeId}
            confirmLabel={confirmLabel}
            onInstalled={leaveScreen}
          />
        )}
      </Sheet>
    </Screen>
  );
}

export function HandOverScreen() {
  const { calendarId } = useLocalSearchParams();
  const query = useOfficeRoster(calendarId);
  if (!query.data) return <QueryFallbackScreen query={query} />;

  return <HandOverForm calendarId={calendarId} roster={query.data} />;
}
