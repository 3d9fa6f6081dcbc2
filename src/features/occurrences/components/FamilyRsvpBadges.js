import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { useFamily } from '../../currentUser/family';
import { listRsvpBadges } from '../badges';
import { useOccurrenceWithQueue } from '../mutationQueue/store';

export function FamilyRsvpBadges({ occurrence }) {
  const badges = listRsvpBadges(useOccurrenceWithQueue(occurrence), useFamily());
  if (badges.length === 0) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
