import { formatDateWithYear } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { VISIBILITIES } from '../calendarInfo/infoFields';

/**
 * The screens under Manage, by path segment. A section without a `permission` is for advisors.
 * `formatStatus` words the value `summaryField` of the manage summary.
 */
const SECTIONS = {
  requests: {
    title: 'Requests',
    icon: 'person-add-outline',
    permission: 'reviewRequests',
    summaryField: 'requestCount',
    formatStatus: (count) =>
      count > 0
        ? `${formatCount(count, 'person wants', 'people want')} to join`
        : 'Nobody is waiting',
  },
  suggestions: {
    title: 'Suggestions',
    icon: 'git-compare-outline',
    permission: 'reviewSuggestions',
    summaryField: 'suggestionCount',
    formatStatus: (count) => `${count > 0 ? formatCount(count, 'change') : 'Nothing'} to review`,
  },
  events: {
    title: 'Events',
    icon: 'calendar-outline',
    permission: 'editEvents',
    summaryField: 'upcomingEventCount',
    formatStatus: (count) => (count > 0 ? `${count} ahead` : 'None ahead'),
  },
  members: {
    title: 'Members',
    icon: 'people-outline',
    permission: 'manageMembers',
    summaryField: 'memberCount',
    formatStatus: (count) => `${count} active`,
  },
  offices: {
    title: 'Offices',
    icon: 'ribbon-outline',
    summaryField: 'termEnd',
    formatStatus: (termEnd) =>
      termEnd ? `To ${formatDateWithYear(termEnd, 'MMM d')}` : 'All vacant',
  },
  roles: {
    title: 'Roles',
    icon: 'key-outline',
    summaryField: 'roleCount',
    formatStatus: (count) => formatCount(count, 'role'),
  },
  hours: {
    title: 'Hours',
    icon: 'heart-outline',
    permission: 'recordHours',
    summaryField: 'termHourTotal',
    formatStatus: (total) => `${Math.round(total)} this term`,
  },
  info: {
    title: 'Info',
    icon: 'information-circle-outline',
    summaryField: 'visibility',
    formatStatus: (visibility) => VISIBILITIES[visibility].label,
  },
  invites: { permission: 'reviewRequests' },
};

/** Without a `sectionName`, returns whether `membership` can open any section. */
export function canManage(membership, sectionName) {
  if (!membership) return false;
  if (!sectionName) return Boolean(findFirstSectionName(membership));

  const permission = SECTIONS[sectionName]?.permission;
  return permission ? membership.permissions[permission] : membership.isAdvisor;
}

export function findFirstSectionName(membership) {
  return Object.keys(SECTIONS).find((name) => canManage(membership, name));
}

/** Returns those of `sectionNames` that `membership` can open, each with its value in `summary`. */
export function listSections(sectionNames, { membership, summary }) {
  return sectionNames
    .filter((name) => canManage(membership, name))
    .map((name) => {
      const { title, icon, summaryField, formatStatus } = SECTIONS[name];
      const value = summary?.[summaryField];
      return { name, title, icon, value, status: value === undefined ? null : formatStatus(value) };
    });
}
