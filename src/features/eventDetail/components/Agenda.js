import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDate, formatTime } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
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
      className={isCompact ? 'flex-row flex-wrap items-baseline gap-x-1' : 'flex-col'}
      style={{ width: isCompact ? 'auto' : TIME_COLUMN_WIDTH * fontScale }}
    >
      <AgendaSessionText isEnded={isEnded}>{formatTime(startTime)}</AgendaSessionText>
      <Text variant="caption" color="text-muted">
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

function AgendaSessionContent({ session, status }) {
  const { isCompact } = useLayout();
  const isEnded = status === 'ended';
  const backgroundClass = status === 'current' ? 'bg-accent-container' : 'bg-surface';

  return (
    <View
      className={`px-4 py-3.5 ${isCompact ? 'flex-col gap-0.5' : 'flex-row gap-3'} ${backgroundClass}`}
    >
      <AgendaSessionTimes session={session} isEnded={isEnded} />
      <View className={`flex-1 gap-1.5 ${isCompact ? 'items-start' : 'flex-row items-center'}`}>
        <View className="max-w-full shrink grow self-start">
          <AgendaSessionText isEnded={isEnded}>{session.title}</AgendaSessionText>
          {session.venue && (
            <View className="flex-row items-center gap-0.5">
              <Icon name="location-outline" size={14} color="text-muted" />
              <Text variant="caption" color="text-muted" className="shrink underline">
                {getVenueName(session.venue)}
              </Text>
            </View>
          )}
        </View>
        <AgendaSessionStatus status={status} />
      </View>
    </View>
  );
}

/** The whole row opens the venue, because its name alone is too small a touch target. */
function AgendaSessionRow({ session, status }) {
  const openAddress = useOpenAddress();
  const { title, venue } = session;
  const content = <AgendaSessionContent session={session} status={status} />;
  const label = [formatTimeRange(session), title, getVenueName(venue), STATUS_LABELS[status]]
    .filter(Boolean)
    .join(', ');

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
