import { getGroupEdges, groupBy } from '../../lib/collections';

export function isAttendanceOpen({ status, startsAt }, now) {
  return status !== 'cancelled' && Date.parse(startsAt) <= now;
}

/** Splits the roster, which arrives with those who answered going first, into its two sections. */
export function createRosterRows(roster) {
  const groups = groupBy(roster, (member) => member.answer === 'going');
  const othersTitle = groups.has(true) ? 'Everyone else' : 'Members';

  return [...groups].flatMap(([isGoing, members]) =>
    members.map((member, index) => ({
      member,
      sectionTitle: `${isGoing ? 'Said they’re going' : othersTitle} · ${members.length}`,
      ...getGroupEdges(members, index),
    })),
  );
}

/** Adds `isPresent` and `isSaving` to each member, so that a tap shows before the server answers. */
export function applyPendingMarks(roster, pendingMarks) {
  return roster.map((member) => {
    const mark = pendingMarks.find(({ userId }) => userId === member.userId);
    return {
      ...member,
      isSaving: Boolean(mark),
      isPresent: mark ? !mark.entry : Boolean(member.entry),
    };
  });
}
