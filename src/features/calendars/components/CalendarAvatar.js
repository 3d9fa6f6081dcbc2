import { Avatar } from '../../../components/ui/Avatar';
import { ORGANIZATIONS } from '../organizations';

export function CalendarAvatar({ calendar, tone = ORGANIZATIONS[calendar.organization].tone }) {
  // A Bethel is known by its number.
  const unitNumber = calendar.name.match(/\b\d{1,3}\b/)?.[0];
  return <Avatar name={calendar.name} initials={unitNumber} tone={tone} />;
}
