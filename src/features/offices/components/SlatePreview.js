import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Section } from '../../../components/ui/Section';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { addDaysToDate } from '../../../lib/dates';
import { formatCount, formatList, joinDetails } from '../../../lib/text';
import { useHandOverSlate } from '../api';
import { formatTermDate } from '../terms';
import { useOfficeSubmission } from '../useOfficeSubmission';

function SlateOutcomes({ changes, membersByOfficeId }) {
  const listChanges = (outcome) => changes.filter((change) => change.outcome === outcome);
  const vacantTitles = listChanges('vacant').map(({ title }) => title);

  return (
    <RowGroup>
      {listChanges('installed').map(({ officeId, title }) => (
        <ListRow
          key={officeId}
          title={membersByOfficeId[officeId]?.displayName}
          subtitle={title}
          trailing={<Badge label="New term" icon="ribbon" tone="accentContainer" />}
        />
      ))}
      {listChanges('continuing').map(({ officeId, title, continuingInstallation }) => (
        <ListRow
          key={officeId}
          title={continuingInstallation.displayName}
          subtitle={joinDetails(title, `to ${formatTermDate(continuingInstallation.termEnd)}`)}
          trailing={<Badge label="Continues" icon="repeat" tone="success" />}
        />
      ))}
      {vacantTitles.length > 0 && (
        <ListRow
          title={`${formatCount(vacantTitles.length, 'office')} left vacant`}
          subtitle={formatList(vacantTitles)}
        />
      )}
    </RowGroup>
  );
}

function ShortenedTerms({ changes, termStart }) {
  const shortenedChanges = changes.filter((change) => change.shortenedInstallation);
  if (shortenedChanges.length === 0) return null;

  return (
    <Section title={`Ending early, on ${formatTermDate(addDaysToDate(termStart, -1))}`}>
      <RowGroup>
        {shortenedChanges.map(({ officeId, title, shortenedInstallation }) => (
          <ListRow
            key={officeId}
            title={shortenedInstallation.displayName}
            subtitle={title}
            value={`Was ${formatTermDate(shortenedInstallation.termEnd)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Shows the `changes` that the server reported for `slate`, and sends it once confirmed. */
export function SlatePreview({
  calendarId,
  slate,
  changes,
  membersByOfficeId,
  confirmLabel,
  onInstalled,
}) {
  const submission = useOfficeSubmission(useHandOverSlate(calendarId));

  async function confirmSlate() {
    const successMessage = `${formatCount(slate.assignments.length, 'officer')} installed`;
    if (await submission.submit(slate, successMessage)) onInstalled();
  }

  return (
    <>
      <OfflineChangesBar />
      <SlateOutcomes changes={changes} membersByOfficeId={membersByOfficeId} />
      <ShortenedTerms changes={changes} termStart={slate.termStart} />
      <SubmitButton label={confirmLabel} submission={submission} onPress={confirmSlate} />
    </>
  );
}
