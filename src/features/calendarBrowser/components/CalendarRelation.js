import { Touchable } from '../../../components/ui/Touchable';
import { findPersonMembership, useFamily } from '../../currentUser/family';
import { FollowButton } from '../../follows/components/FollowButton';
import { JoinButton } from '../../joining/components/JoinButton';
import { MembershipBadge } from '../../joining/components/MembershipBadge';

/** The family's relation to a calendar, as a badge that opens it or the button that changes it. */
export function CalendarRelation({ calendar, isRowSelected, onOpen }) {
  const memberships = useFamily().flatMap(
    (person) => findPersonMembership(person, calendar.id) ?? [],
  );
  const membership = memberships.find(({ status }) => status === 'active') ?? memberships[0];

  if (membership) {
    return (
      <Touchable className="min-h-[44px] justify-center" onPress={() => onOpen(calendar.id)}>
        <MembershipBadge status={membership.status} />
      </Touchable>
    );
  }
  if (calendar.visibility === 'public') return <FollowButton calendar={calendar} />;
  // The key keeps a recycled row from carrying a typed note to another calendar.
  return (
    <JoinButton
      key={calendar.id}
      calendar={calendar}
      size="small"
      tone={isRowSelected ? 'surface' : 'muted'}
    />
  );
}
