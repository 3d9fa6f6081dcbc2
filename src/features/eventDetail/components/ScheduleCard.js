import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { formatFullSchedule } from '../../occurrences/schedule';
import { getVenueName } from '../../occurrences/venues';
import { AddressRow } from '../../places/components/AddressRow';
import { describeRule } from '../../recurrence/describeRule';

/** An itinerary's times are in its agenda, so only its main venue shows here. */
export function ScheduleCard({ occurrence }) {
  const { venue, rrule, agendaSessions } = occurrence;
  if (agendaSessions && !venue) return null;
  const { dates, times } = formatFullSchedule(occurrence);

  return (
    <RowGroup>
      {!agendaSessions && (
        <ListRow
          icon="time-outline"
          title={dates}
          subtitle={rrule ? `${times}\n${describeRule(rrule)}` : times}
        />
      )}
      {venue && (
        <AddressRow
          title={getVenueName(venue)}
          address={venue.name && venue.address}
          mapQuery={venue.address || venue.name}
        />
      )}
    </RowGroup>
  );
}
