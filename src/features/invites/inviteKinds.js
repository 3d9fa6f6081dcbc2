export const INVITE_KINDS = {
  standard: {
    label: 'Standard invite',
    effect: 'You approve each request',
    description: 'For flyers and messages. You approve each request. Lasts 30 days.',
    icon: 'mail-outline',
    tone: 'hero',
  },
  instant: {
    label: 'Meeting invite',
    effect: 'Joins without approval',
    description: 'For people in the room. Anyone with it joins at once. Lasts 24 hours.',
    icon: 'flash-outline',
    tone: 'accent',
  },
};
