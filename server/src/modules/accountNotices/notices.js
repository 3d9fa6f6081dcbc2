import { createButtonBlock, createParagraphBlock, renderMail } from '../../lib/mailLayout.js';

const NOTICES = {
  dependentConverted: {
    subject: 'Your Trestle account is ready',
    message:
      'Open Trestle on your own phone, tap Continue with email and enter this address. Your chapters, RSVPs and service hours are already there.',
  },
  emailChanged: {
    subject: 'Your Trestle email was changed',
    message: 'Your account now uses a different email address, and this one no longer signs in.',
  },
  phoneChanged: {
    subject: 'Your Trestle phone number was changed',
    message: 'The phone number on your account was added, changed or removed.',
  },
  passwordChanged: {
    subject: 'Your Trestle password was changed',
    message: 'Your account has a new password, and your other devices were signed out.',
  },
  twoStepDisabled: {
    subject: 'Two-step sign-in is off',
    message:
      'Signing in to Trestle no longer asks for a second code. You can turn it on again in Profile.',
  },
  twoStepResetRequested: {
    subject: 'Two-step sign-in turns off in 72 hours',
    message:
      'Someone who can read your email asked to turn off two-step sign-in for your Trestle account. If that was you, there’s nothing more to do.',
    actionLabel: 'Keep two-step on',
  },
  textsStopped: {
    subject: 'Texts from Trestle are off',
    message:
      'You replied STOP, so we won’t text you any more codes. To get them again, reply START to the same number.',
  },
  twoStepSuspended: {
    subject: 'Texts and two-step sign-in are off',
    message:
      'You replied STOP, so we won’t text you any more codes and two-step sign-in is off. Until you review this in Profile, signing in still asks for an emailed code or a recovery code. To get texts again, reply START to the same number.',
  },
};

const FOOTER =
  'If this wasn’t you, sign in and check Profile, sign out any device you don’t know, or reply to this email for help.';

export function renderNoticeMail(config, { type, actionPath }) {
  const { subject, message, actionLabel } = NOTICES[type];
  const buttons = actionLabel
    ? [createButtonBlock(actionLabel, config.PUBLIC_URL + actionPath)]
    : [];
  return renderMail(config, {
    subject,
    blocks: [createParagraphBlock(message), ...buttons],
    footerBlocks: [createParagraphBlock(FOOTER)],
  });
}
