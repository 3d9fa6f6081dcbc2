import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDate, formatTime } from '../../../lib/dates';
import { joinDetails, joinPhrases } from '../../../lib/text';
import { useNow, useToday } from '../../../lib/useNow';
import { useLayout } from '../../../theme/useLayout';
import { getAgendaSessionStatus, groupAgendaSessionsByDay } from '../../occurrences/agenda';
import { DayHeader } from '../../occurrences/components/DayHeader';
import { formatTimeRange, getZoneLabel } from '../../occurrences/schedule';
import { getVenueName } from '../../occurrences/venues';
import { useOpenAddress } from '../../places/useOpenAddress';

const TIME_COLUMN_WIDTH = 76;
const STATUS_LABELS = { current: 'Now', ended: 'Ended' };

function AgendaSessionText({ isEnded, children }) {
  return (
    <Text
      weight="semibold"
      color={isEnded ? 'text-muted' : 'text'}
      className={isEnded ? 'line-through' : 'no-underline'}
    >
      {children}
    </Text>
  );
}

function AgendaSessionTimes({ session: { startDate, startTime, endDate, endTime }, isEnded }) {
  const { fontScale } = useWindowDimensions();
  const { isCompact } = useLayout();
  const endDay = endDate === startDate ? '' : `${formatDate(endDate, 'EEE')} `;
  return (
    <View
      className={isCompact ? 'max-w-full flex-row flex-wrap items-baseline gap-x-1' : 'flex-col'}
      style={{ width: isCompact ? 'auto' : TIME_COLUMN_WIDTH * fontScale }}
    >
      <AgendaSessionText isEnded={isEnded}>{formatTime(startTime)}</AgendaSessionText>
      <Text
        variant="caption"
        color="text-muted"
        className={isEnded ? 'line-through' : 'no-underline'}
      >
        {isCompact && '– '}
        {endDay + formatTime(endTime)}
      </Text>
    </View>
  );
}

function AgendaSessionStatus({ status }) {
  if (status === 'current')
    return <Badge label={STATUS_LABELS.current} icon="radio-button-on" tone="accent" />;
  if (status !== 'ended') return null;
  return (
    <Text variant="caption" color="text-muted">
      {STATUS_LABELS.ended}
    </Text>
  );
}

function AgendaSessionDetails({ session: { title, venue }, isEnded }) {
  return (
    <>
      <AgendaSessionText isEnded={isEnded}>{title}</AgendaSessionText>
      {venue && (
        <View className="flex-row items-center gap-0.5">
          <Icon name="location-outline" size={14} color="text-muted" />
          <Text variant="caption" color="text-muted" className="shrink underline">
            {getVenueName(venue)}
          </Text>
        </View>
      )}
    </>
  );
}

function AgendaSessionContent({ session, status }) {
  const { isCompact } = useLayout();
  const isEnded = status === 'ended';
  const details = <AgendaSessionDetails session={session} isEnded={isEnded} />;

  return (
    <View className={`px-4 py-3.5 ${status === 'current' ? 'bg-accent-container' : 'bg-surface'}`}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AgendaSessionTimes session={session} isEnded={isEnded} />
        {!isCompact && <View className="flex-1">{details}</View>}
        <View className="justify-center">
          <AgendaSessionStatus status={status} />
        </View>
      </View>
      {isCompact && details}
    </View>
  );
}

/** The whole row opens the venue, because its name alone is too small a touch target. */
function AgendaSessionRow({ session, status }) {
  const openAddress = useOpenAddress();
  const { title, venue } = session;
  const content = <AgendaSessionContent session={session} status={status} />;
  const label = joinPhrases([
    formatTimeRange(session),
    title,
    getVenueName(venue),
    STATUS_LABELS[status],
  ]);

  if (!venue) {
    return (
      <View accessible role="group" aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      label={label}
      accessibilityHint="Opens the maps app"
      onPress={() => openAddress(venue.address || venue.name)}
    >
      {content}
    </Touchable>
  );
}

export function Agenda({ occurrence }) {
  const now = useNow();
  const today = useToday();
  const zoneLabel = getZoneLabel(occurrence);
  const getStatus = (session) =>
    occurrence.status === 'cancelled' ? 'cancelled' : getAgendaSessionStatus(session, now);

  return groupAgendaSessionsByDay(occurrence.agendaSessions).map(
    ({ date, dayNumber, sessions }) => (
      <View key={date} className="gap-3 pt-2">
        <DayHeader
          date={date}
          note={joinDetails(`Day ${dayNumber}`, date === today && 'Today', zoneLabel)}
        />
        <RowGroup>
          {sessions.map((session) => (
            <AgendaSessionRow key={session.id} session={session} status={getStatus(session)} />
          ))}
        </RowGroup>
      </View>
    ),
  );
}
