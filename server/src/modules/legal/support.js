export const SUPPORT = {
  overline: 'Help',
  title: 'Support',
  summary:
    'For anything about a chapter, its events or its members, ask that chapter’s advisor. For anything about the app, write to us.',
  sections: {
    'Can’t sign in?': [
      'Choose Continue with email and we’ll send you a code. If it hasn’t arrived after a minute, look in your spam folder.',
    ],
    'Seen something that shouldn’t be there?': [
      'Sign in, open the event or calendar and choose Report. If someone is in danger, call 911.',
    ],
  },
};
