import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { formatPhoneNumber } from '../../../lib/phone';
import { formatList } from '../../../lib/text';

const formatNames = (people) => formatList([...new Set(people.map((item) => item.displayName))]);

/** What advisors see when `joiners`, who are the user or their dependents, ask to join. */
export function SharedDetails({ profile: { id, email, phone }, joiners }) {
  const guardians = joiners.flatMap((person) => person.guardians ?? []);
  const hasOtherGuardian = guardians.some(({ userId }) => userId !== id);
  return (
    <RowGroup>
      {joiners.length > 0 && (
        <ListRow
          icon="person-outline"
          title={formatNames(joiners)}
          subtitle={joiners.length > 1 ? 'Names' : 'Name'}
        />
      )}
      {guardians.length > 0 && (
        <ListRow
          icon="people-outline"
          title={formatNames(guardians)}
          subtitle={hasOtherGuardian ? 'Guardians, each with email and phone' : 'Guardian'}
        />
      )}
      <ListRow icon="mail-outline" title={email} subtitle="Email" />
      {phone && (
        <ListRow icon="call-outline" title={formatPhoneNumber(phone)} subtitle="Verified phone" />
      )}
    </RowGroup>
  );
}
