import { router } from 'expo-router';
import { Avatar } from '../../../components/ui/Avatar';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { findPersonMembership, isActiveMember, useFamily } from '../../currentUser/family';
import { RequestStatus } from './RequestStatus';

/** The family's pending and declined requests to a calendar, and the dependents who are members. */
export function FamilyMemberships({ calendarId }) {
  const family = useFamily();
  const memberDependents = family.filter(
    (person) => person.isDependent && isActiveMember(person, calendarId),
  );
  const requests = family
    .map((person) => ({ person, membership: findPersonMembership(person, calendarId) }))
    .filter(({ membership }) => membership && membership.status !== 'active');

  return (
    <>
      {requests.map((request) => (
        <RequestStatus key={request.person.id} {...request} />
      ))}
      {memberDependents.length > 0 && (
        <RowGroup>
          {memberDependents.map(({ id, displayName }) => (
            <ListRow
              key={id}
              title={displayName}
              subtitle="Member of this chapter"
              leading={<Avatar name={displayName} tone="accentContainer" />}
              onPress={() => router.push(`/family/${id}`)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
