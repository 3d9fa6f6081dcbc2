export const SUPPORT = {
  overline: 'Help',
  title: 'Support',
  summary:
    'For anything about a chapter, its events or its members, ask that chapter’s advisor. For anything about the app, write to us.',
  sections: {
    'Can’t sign in?': [
      'Choose Continue with email and we’ll send you a code. If it hasn’t arrived after a minute, look in your spam folder.',
    ],
    'Lost your phone?': [
      'If two-step sign-in is on, enter a recovery code instead of the texted one. Without any, choose “I lost my phone and my codes”, and you can get in after 72 hours. Then sign the phone out under Signed-in devices in Profile.',
    ],
    'Is your child under 13?': [
      'Add them under Family in your own Profile. You can then join their chapter and RSVP for them.',
    ],
    'Seen something that shouldn’t be there?': [
      'Sign in, open the event or calendar and choose Report. If someone is in danger, call 911.',
    ],
  },
};
