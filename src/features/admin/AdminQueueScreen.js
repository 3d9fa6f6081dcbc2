import { router } from 'expo-router';
import { RowGroup } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { OfflineChangesBar } from '../../components/ui/OfflineBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { TopBar } from '../../components/ui/TopBar';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { formatCount } from '../../lib/text';
import { CalendarAvatar } from '../calendars/components/CalendarAvatar';
import { isSafetyReport, REPORT_CATEGORY_LABELS } from '../reports/categories';
import { useAdminQueue } from './api';
import { AppointmentSheet } from './components/AppointmentSheet';
import { ReportSheet } from './components/ReportSheet';
import { RequestSheet } from './components/RequestSheet';
import { describeGroup, describeTarget } from './messages';

const getGroupRowProps = (group) => ({
  leading: <CalendarAvatar calendar={group} />,
  title: group.name,
  subtitle: describeGroup(group),
});

const getReportRowProps = (report) => ({
  leading: isSafetyReport(report) ? (
    <IconCircle icon="warning" tone="danger" />
  ) : (
    <IconCircle icon="flag" tone="accentContainer" />
  ),
  title: report.title,
  subtitle: `${describeTarget(report)}\n${REPORT_CATEGORY_LABELS[report.category]}`,
});

/** Rows that each open `sheet` for their item. */
function QueueSection({ title, items, getRowProps, sheet: ItemSheet }) {
  const itemSheet = useItemSheet();
  return (
    <>
      {items.length > 0 && (
        <Section title={`${title} · ${items.length}`}>
          <RowGroup>
            {items.map((item) => (
              <ListRow key={item.id} {...getRowProps(item)} onPress={() => itemSheet.open(item)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <ItemSheet sheet={itemSheet} />
    </>
  );
}

function QueueSections({ queue }) {
  return (
    <>
      <QueueSection
        title="Safety reports"
        items={queue.reports.filter(isSafetyReport)}
        getRowProps={getReportRowProps}
        sheet={ReportSheet}
      />
      <QueueSection
        title="Reports"
        items={queue.reports.filter((report) => !isSafetyReport(report))}
        getRowProps={getReportRowProps}
        sheet={ReportSheet}
      />
      <QueueSection
        title="Calendar requests"
        items={queue.requests}
        getRowProps={getGroupRowProps}
        sheet={RequestSheet}
      />
      <QueueSection
        title="Without an advisor"
        items={queue.calendarsWithoutAdvisor}
        getRowProps={getGroupRowProps}
        sheet={AppointmentSheet}
      />
    </>
  );
}

function AdminTools() {
  return (
    <Section title="Tools">
      <RowGroup>
        <ListRow
          icon="person-add-outline"
          title="Appoint an advisor"
          subtitle="For any calendar"
          onPress={() => router.push('/admin/advisors')}
        />
        <ListRow
          icon="eye-off-outline"
          title="Taken down"
          subtitle="Restore an event or a calendar"
          onPress={() => router.push('/admin/takedowns')}
        />
      </RowGroup>
    </Section>
  );
}

export function AdminQueueScreen() {
  const query = useAdminQueue();
  const itemCount = Object.values(query.data ?? {}).flat().length;

  return (
    <Screen topBar={<TopBar />} onRefresh={query.refetch}>
      <ScreenHeader
        overline="Platform admin"
        title="Queue"
        subtitle={itemCount > 0 && `${formatCount(itemCount, 'item')} to review`}
      />
      <OfflineChangesBar />
      {query.data ? <QueueSections queue={query.data} /> : <QueryFallback query={query} />}
      {query.data && itemCount === 0 && (
        <EmptyState
          icon="checkmark-done"
          title="All caught up"
          message="New requests and reports show up here."
        />
      )}
      <AdminTools />
    </Screen>
  );
}
