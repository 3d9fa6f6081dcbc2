import { Touchable } from '../../../components/ui/Touchable';
import { useMembership } from '../../currentUser/api';
import { FollowButton } from '../../follows/components/FollowButton';
import { JoinButton } from '../../joining/components/JoinButton';
import { MembershipBadge } from '../../joining/components/MembershipBadge';

/** The user's relation to a calendar, as a badge that opens it or as the button that changes it. */
export function CalendarRelation({ calendar, onOpen }) {
  const membership = useMembership(calendar.id);

  if (membership) {
    return (
      <Touchable className="min-h-[44px] justify-center" onPress={() => onOpen(calendar.id)}>
        <MembershipBadge status={membership.status} />
      </Touchable>
    );
  }
  if (calendar.visibility === 'public') return <FollowButton calendar={calendar} />;
  // The key keeps a recycled row from carrying a typed note to another calendar.
  return <JoinButton key={calendar.id} calendar={calendar} size="small" tone="muted" />;
}
