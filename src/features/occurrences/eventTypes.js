export const EVENT_TYPES = {
  meeting: { label: 'Meeting', filterLabel: 'Meetings', icon: 'people' },
  service: { label: 'Service', filterLabel: 'Service', icon: 'heart' },
  social: { label: 'Social', filterLabel: 'Social', icon: 'sparkles' },
  fundraiser: { label: 'Fundraiser', filterLabel: 'Fundraisers', icon: 'ticket' },
  other: { label: 'Other', filterLabel: 'Other', icon: 'flag' },
};
