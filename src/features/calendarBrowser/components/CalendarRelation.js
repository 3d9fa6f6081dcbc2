import { Badge } from '../../../components/ui/Badge';
import { useMembership } from '../../currentUser/api';
import { FollowButton } from '../../follows/components/FollowButton';

/** The user's relation to a calendar, as a badge or as the button that changes it. */
export function CalendarRelation({ calendar }) {
  const membership = useMembership(calendar.id);

  if (membership?.status === 'active')
    return <Badge label="Joined" icon="checkmark" tone="success" />;
  if (calendar.visibility === 'members') return <Badge label="Private" icon="lock-closed" />;
  return <FollowButton calendar={calendar} />;
}
