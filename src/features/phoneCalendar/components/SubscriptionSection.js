import { useState } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Section } from '../../../components/ui/Section';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { formatCity } from '../../../lib/text';
import { useCalendars } from '../../calendars/api';
import { CalendarAvatar } from '../../calendars/components/CalendarAvatar';
import { useFollowedCalendarIds } from '../../follows/api';
import { FindCalendarsButton } from '../../follows/components/FindCalendarsButton';
import { useSubscriptions } from '../api';
import { SubscriptionForm } from './SubscriptionForm';

function SubscriptionRow({ calendarId, hasLink, title, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        title={title}
        label={hasLink ? `${title}, Link on` : title}
        trailing={hasLink ? <Badge label="Link on" icon="link" tone="success" /> : undefined}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <Sheet isOpen={isOpen} title="Subscription link" subtitle={title} onClose={closeSheet}>
        <SubscriptionForm calendarId={calendarId} onRevoked={closeSheet} />
      </Sheet>
    </>
  );
}

/** An unfollowed calendar stays listed while it has a link, so that the link can be revoked. */
function SubscriptionRows({ subscriptions, followedIds }) {
  const linkedIds = subscriptions.map(({ calendarId }) => calendarId);
  const calendars = (useCalendars().data ?? [])
    .filter(({ id }) => followedIds.includes(id) || linkedIds.includes(id))
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <RowGroup>
      <SubscriptionRow
        calendarId={null}
        hasLink={linkedIds.includes(null)}
        title="All my calendars"
        subtitle="One link for all you follow"
        leading={<IconCircle icon="layers-outline" tone="inverse" />}
      />
      {calendars.map((calendar) => (
        <SubscriptionRow
          key={calendar.id}
          calendarId={calendar.id}
          hasLink={linkedIds.includes(calendar.id)}
          title={calendar.name}
          subtitle={formatCity(calendar)}
          leading={<CalendarAvatar calendar={calendar} />}
        />
      ))}
    </RowGroup>
  );
}

export function SubscriptionSection() {
  const query = useSubscriptions();
  const followedIds = useFollowedCalendarIds();

  return (
    <Section title="Subscribe with a link">
      {query.data ? (
        <SubscriptionRows subscriptions={query.data} followedIds={followedIds ?? []} />
      ) : (
        <QueryFallback query={query} />
      )}
      <Text variant="caption" color="text-muted" className="px-1">
        For a shared family calendar, Google Calendar or Outlook.
      </Text>
      {followedIds?.length === 0 && <FindCalendarsButton />}
    </Section>
  );
}
