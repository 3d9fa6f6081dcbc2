import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { RowGroup } from '../../../components/ui/Card';
import { ConfirmedSubmitButton } from '../../../components/ui/ConfirmedSubmitButton';
import { ListRow } from '../../../components/ui/ListRow';
import { OfflineChangesBar } from '../../../components/ui/OfflineBar';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { SubmitButton } from '../../../components/ui/SubmitButton';
import { Text } from '../../../components/ui/Text';
import { useSubmission } from '../../../components/ui/useSubmission';
import { formatInstant } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import { PosterImage } from '../../occurrences/components/PosterImage';
import { isSafetyReport, REPORT_CATEGORY_LABELS } from '../../reports/categories';
import { useDismissReport, useTakeDownTarget } from '../api';
import { describeTarget, getAdminErrorMessage } from '../messages';

const TAKEDOWN_CONSEQUENCES = {
  event: 'All of its dates will be hidden from everyone, the chapter’s advisors included.',
  calendar: 'It and all of its events will be hidden from everyone, its advisors included.',
};

function getTargetPath({ targetType, calendarId, occurrenceId }) {
  if (targetType === 'calendar') return `/calendars/${calendarId}`;
  return occurrenceId && `/occurrences/${occurrenceId}`;
}

function ReportedContent({ report, onLeave }) {
  const targetPath = getTargetPath(report);

  function openTarget() {
    onLeave();
    router.push(targetPath);
  }

  return (
    <Section title="As it was when reported">
      <RowGroup>
        <View className="gap-1 p-4">
          <Text variant="headline">{report.title}</Text>
          {report.content !== '' && <Text color="text-muted">{report.content}</Text>}
        </View>
        {report.posterUrl && (
          <View className="h-72 bg-surface-muted">
            <PosterImage posterUrl={report.posterUrl} alt="Poster" contentFit="contain" />
          </View>
        )}
        {targetPath && <ListRow title={`Open the ${report.targetType}`} onPress={openTarget} />}
      </RowGroup>
    </Section>
  );
}

function ReportDecision({ report, onDone }) {
  const { id, title, targetType, targetId, isTargetDeleted } = report;
  const options = { formatError: getAdminErrorMessage };
  const takedown = useSubmission(useTakeDownTarget({ targetType, targetId }), options);
  const dismissal = useSubmission(useDismissReport(id), options);

  const takedownConfirmation = {
    title: `Take down ${title}?`,
    message: `${TAKEDOWN_CONSEQUENCES[targetType]} They are told, and you can restore it later.`,
    confirmLabel: 'Take down',
  };

  async function dismissReport() {
    if (await dismissal.submit(undefined, 'Report dismissed')) onDone();
  }

  return (
    <>
      {isTargetDeleted ? (
        <Banner icon="trash-outline" tone="muted" message="The chapter has deleted this event." />
      ) : (
        <ConfirmedSubmitButton
          label={`Take down ${targetType}`}
          icon="eye-off-outline"
          tone="danger"
          submission={takedown}
          confirmation={takedownConfirmation}
          successMessage={`${title} taken down`}
          onSuccess={onDone}
        />
      )}
      <SubmitButton
        label="Dismiss report"
        tone="muted"
        submission={dismissal}
        onPress={dismissReport}
      />
    </>
  );
}

/** `sheet` is a `useItemSheet` of an open report. */
export function ReportSheet({ sheet: { item: report, isOpen, close } }) {
  if (!report) return null;

  const byline = joinDetails(report.reporterName, formatInstant(report.createdAt));
  return (
    <Sheet title="Report" subtitle={describeTarget(report)} isOpen={isOpen} onClose={close}>
      <OfflineChangesBar />
      <Banner
        icon={isSafetyReport(report) ? 'warning' : 'flag'}
        tone={isSafetyReport(report) ? 'danger' : 'accentContainer'}
        title={REPORT_CATEGORY_LABELS[report.category]}
        message={report.note ? `“${report.note}”\n${byline}` : byline}
      />
      <ReportedContent report={report} onLeave={close} />
      <ReportDecision key={report.id} report={report} onDone={close} />
    </Sheet>
  );
}
