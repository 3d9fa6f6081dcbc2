import { useState } from 'react';
import { useDevicePermission } from '../../../adapters/useDevicePermission';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../lib/text';
import { useNow } from '../../../lib/useNow';
import { OccurrenceCard } from '../../occurrences/components/OccurrenceCard';
import { sortOccurrences } from '../../occurrences/dayRows';
import { openOccurrence } from '../../occurrences/links';
import { hasEnded } from '../../occurrences/schedule';
import { useExportQuery, useExportSelection } from '../api';
import { hasExports } from '../selection';
import { useExportActions } from '../useExportActions';
import { CalendarAccessBanner } from './CalendarAccessBanner';

function describeExport({ isExportingAll, isDenied, query, upcomingCount }) {
  if (!isExportingAll) return 'Every event from the calendars you follow';
  if (isDenied) return 'Paused until you allow calendar access';
  if (query.isError) return 'Waiting to update';
  return query.data
    ? `Up to date · ${formatCount(upcomingCount, 'event')} ahead`
    : 'Adding events…';
}

export function ExportSection() {
  const [wasRefused, setWasRefused] = useState(false);
  const selection = useExportSelection();
  const query = useExportQuery();
  const { status } = useDevicePermission('phoneCalendar');
  const actions = useExportActions({ onDenied: () => setWasRefused(true) });
  const now = useNow();

  const { isExportingAll, occurrenceIds } = selection;
  const isDenied =
    status === 'blocked' || (status === 'undetermined' && (wasRefused || hasExports(selection)));
  const upcoming = query.data?.items.filter((occurrence) => !hasEnded(occurrence, now)) ?? [];
  const added = sortOccurrences(upcoming.filter(({ id }) => occurrenceIds.includes(id)));

  return (
    <>
      <Section title="On this device">
        {isDenied && <CalendarAccessBanner />}
        <RowGroup>
          <SwitchRow
            title="Add all my calendars"
            subtitle={describeExport({
              isExportingAll,
              isDenied,
              query,
              upcomingCount: upcoming.length,
            })}
            isOn={isExportingAll}
            isDisabled={actions.isPending}
            onChange={isExportingAll ? actions.stopExportingAll : actions.startExportingAll}
          />
        </RowGroup>
        <Text variant="caption" color="text-muted" className="px-1">
          Events go in a calendar named Trestle and follow every edit and cancellation when you open
          the app. Your own entries are never touched.
        </Text>
      </Section>
      {added.length > 0 && (
        <Section title="Added one by one">
          <RowGroup>
            {added.map((occurrence) => (
              <OccurrenceCard
                key={occurrence.id}
                occurrence={occurrence}
                hasDate
                onOpen={openOccurrence}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
