import { filterBySearch } from '../../lib/search';

export function filterMembersByName(members, search) {
  return filterBySearch(members, search, (member) => member.displayName);
}
