import {
  createButtonBlock,
  createCodeBlock,
  createParagraphBlock,
  renderMail,
} from '../../lib/mailLayout.js';

const APP_LINK_PATH = '/sign-in/link';
const DEFAULT_FOOTER = 'If you didn’t ask for this, you can ignore this email.';

// A link continues on whichever device opens it. A purpose that follows another proof therefore
// has none: a stranger's half-finished sign-in must not be completed by the address's owner.
const PURPOSES = {
  signIn: {
    subject: 'Sign in to Trestle',
    instruction: 'Tap the button on your phone, or enter this code in the app.',
    link: { label: 'Sign in', path: APP_LINK_PATH },
  },
  passwordReset: {
    subject: 'Reset your Trestle password',
    instruction: 'Tap the button on your phone, or enter this code in the app.',
    link: { label: 'Choose a new password', path: APP_LINK_PATH },
  },
  twoStepReset: {
    subject: 'Get back into your Trestle account',
    instruction: 'Enter this code in the app to turn off two-step sign-in after a 72-hour wait.',
  },
  accountDeletion: {
    subject: 'Delete your Trestle account',
    instruction: 'We got a request to delete the account for this address, if there is one.',
    link: { label: 'Review and delete', path: '/delete-account/confirm' },
    isLinkOnly: true,
  },
  secondStep: {
    subject: 'Finish signing in to Trestle',
    instruction: 'Enter this code to confirm that it’s you.',
    footer:
      'If you aren’t signing in, someone else passed the first step. Change your password, and check the phone number in Profile.',
  },
  dependentConversion: {
    subject: 'Get your own Trestle account',
    instruction:
      'Your parent or guardian is setting up an account for this address. Enter this code on their phone to finish.',
  },
  verification: {
    subject: 'Confirm your email for Trestle',
    instruction: 'Enter this code in the app to confirm that this address is yours.',
  },
};

export function hasLink(purpose) {
  return 'link' in PURPOSES[purpose];
}

export function renderChallengeMail(config, { purpose, code, linkToken }) {
  const { subject, instruction, link, isLinkOnly, footer = DEFAULT_FOOTER } = PURPOSES[purpose];
  const blocks = [
    createParagraphBlock(instruction),
    !isLinkOnly && createCodeBlock(code),
    link && createButtonBlock(link.label, `${config.PUBLIC_URL}${link.path}?token=${linkToken}`),
    createParagraphBlock('It works once and expires in 10 minutes. Don’t share it with anyone.'),
  ];
  return renderMail(config, {
    subject,
    blocks: blocks.filter(Boolean),
    footerBlocks: [createParagraphBlock(footer)],
  });
}

export function renderChallengeText(code) {
  return `${code} is your Trestle code. It expires in 10 minutes. Do not share it. Reply STOP to end texts.`;
}
