import { Badge } from '../../../components/ui/Badge';

export const STATUS_BADGES = {
  active: { label: 'Joined', icon: 'checkmark', tone: 'success' },
  requested: { label: 'Pending', icon: 'time-outline', tone: 'accentContainer' },
  declined: { label: 'Declined', icon: 'close', tone: 'danger' },
};

export function MembershipBadge({ status }) {
  return <Badge {...STATUS_BADGES[status]} />;
}
