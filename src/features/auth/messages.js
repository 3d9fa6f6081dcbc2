import { getErrorMessage } from '../../api/errors';
import { formatCount } from '../../lib/text';

const MESSAGES = {
  INVALID_CREDENTIALS: 'That email and password don’t match.',
  CODE_NOT_ACCEPTED: 'Code not accepted',
  INVALID_PHONE: 'Enter a 10-digit number like (319) 555-0142.',
  UNSUPPORTED_PHONE: 'We can only text US mobile numbers.',
  DELIVERY_FAILED: 'We couldn’t send the code. Check what you entered and try again.',
  METHOD_UNAVAILABLE: 'That option isn’t available right now.',
  INVALID_ID_TOKEN: 'We couldn’t confirm that sign-in. Try again, or use your email.',
  PROVIDER_UNAVAILABLE: 'That sign-in service isn’t answering. Try again, or use your email.',
  PLAY_SERVICES_NOT_AVAILABLE: 'This device can’t sign in with Google. Use your email instead.',
  FLOW_EXPIRED: 'That took too long. Go back and start again.',
  LINK_EXPIRED: 'Links work once and expire after 10 minutes. Ask for a new one.',
  OTHER_ACCOUNT_SIGNED_IN: 'It’s for a different account. Sign out in Profile, then open it again.',
  CONTACT_IN_USE: 'Another Trestle account already uses that. Go back and enter a different one.',
  PHONE_REQUIRED: 'Two-step sign-in needs a verified phone number.',
  SMS_OPTED_OUT: 'Texts are off. Reply START to our last text, then try again.',
  RECENT_SIGN_IN_REQUIRED: 'We had to confirm it’s you first. Try again now.',
};

function formatRetryDelay(secondCount) {
  const minuteCount = Math.ceil(secondCount / 60);
  return minuteCount <= 90
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
}

/** Returns undefined without an `error`. `fieldMessages` adds or replaces messages by code. */
export function getAuthErrorMessage(error, fieldMessages) {
  if (!error) return undefined;
  const retryAfterSeconds = error.details?.retryAfterSeconds;
  if (!retryAfterSeconds) return getErrorMessage(error, { ...MESSAGES, ...fieldMessages });

  const cause =
    error.code === 'SEND_LIMIT_REACHED' ? 'We’ve sent too many codes' : 'Too many tries';
  return `${cause}. Try again in ${formatRetryDelay(retryAfterSeconds)}.`;
}

export function describeChallenge({ channel, destinationHint }) {
  return channel === 'sms'
    ? `We texted 6 digits to the number ending in ${destinationHint}.`
    : `We emailed 6 digits to ${destinationHint}.`;
}
