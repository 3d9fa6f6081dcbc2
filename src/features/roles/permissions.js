import { formatList } from '../../lib/text';

export const PERMISSIONS = {
  editEvents: { label: 'Edit events', description: 'Create, change and cancel events' },
  reviewSuggestions: {
    label: 'Review suggestions',
    description: 'Apply or decline suggested changes',
  },
  reviewRequests: { label: 'Review requests', description: 'Answer join requests, share invites' },
  manageMembers: { label: 'Manage members', description: 'Remove anyone but an advisor' },
  recordHours: { label: 'Record hours', description: 'Take attendance, log service hours' },
};

export const PERMISSION_NAMES = Object.keys(PERMISSIONS);

/** Words a role's permission flags: "Can edit events and record hours". */
export function describePermissions(permissions) {
  const names = PERMISSION_NAMES.filter((name) => permissions[name]);
  if (names.length === 0) return 'No extra permissions';
  if (names.length === PERMISSION_NAMES.length) return 'Every permission';
  return `Can ${formatList(names.map((name) => PERMISSIONS[name].label.toLowerCase()))}`;
}
