import { BadgeList } from '../../../components/ui/Badge';
import { useFamily } from '../../currentUser/family';
import { listRsvpBadges } from '../badges';
import { useOccurrenceWithQueue } from '../mutationQueue/store';

export function FamilyRsvpBadges({ occurrence }) {
  const badges = listRsvpBadges(useOccurrenceWithQueue(occurrence), useFamily());
  return <BadgeList badges={badges} />;
}
