export const CONTACT_ROLE_LABELS = {
  advisor: 'Advisor',
  parent: 'Parent',
  member: 'Member',
  other: 'Other',
};

export const STATUS_BADGES = {
  pending: { label: 'In review', icon: 'time-outline', tone: 'accentContainer' },
  approved: { label: 'Approved', icon: 'checkmark', tone: 'success' },
  declined: { label: 'Declined', icon: 'close', tone: 'danger' },
};
