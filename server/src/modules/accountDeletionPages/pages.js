import { html } from '../../lib/html.js';

const OVERLINE = 'Delete account';
const CONSEQUENCES =
  'This removes your profile, memberships, offices, RSVPs, bookmarks and service hours, and can’t be undone. It also deletes the profile of any child under Family who has no other guardian. Events you wrote stay, without your name.';

const ERROR_MESSAGES = {
  VALIDATION_FAILED: 'Check what you entered and try again.',
  CODE_NOT_ACCEPTED: 'Code not accepted',
  SIGN_IN_LOCKED: 'Too many tries. Wait 15 minutes and try again.',
  SEND_LIMIT_REACHED: 'We’ve sent a lot of emails to that address. Try again later.',
  DELIVERY_FAILED: 'We couldn’t send the email. Check the address and try again.',
  LINK_EXPIRED: 'That link has expired or was already used. Ask for a new one.',
  FLOW_EXPIRED: 'That took too long. Ask for a new link.',
};

function renderError(errorCode) {
  if (!errorCode) return null;
  const message = ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Try again.';
  return html`<p class="error" role="alert">${message}</p>`;
}

export function createRequestPage({ email, errorCode } = {}) {
  return {
    overline: OVERLINE,
    title: 'Delete your Trestle account',
    message: `${CONSEQUENCES} We’ll email you a link to confirm.`,
    content: html`<form method="post" action="/delete-account">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${renderError(errorCode)}
      <button class="button">Email me the link</button>
    </form>`,
  };
}

export function createLinkSentPage(email) {
  return {
    overline: OVERLINE,
    title: 'Check your email',
    message: `We sent a link to ${email}. It works for 10 minutes. Nothing is deleted until you confirm.`,
  };
}

export function createConfirmationPage(linkToken) {
  return {
    overline: OVERLINE,
    title: 'Delete it for good?',
    message: CONSEQUENCES,
    content: html`<form method="post" action="/delete-account/confirm">
      <input type="hidden" name="linkToken" value="${linkToken}" />
      <button class="button danger">Delete my account</button>
    </form>`,
  };
}

export function createSecondStepPage({ flowToken, errorCode }) {
  return {
    overline: OVERLINE,
    title: 'Enter your code',
    message: 'Two-step sign-in is on. Enter the 6 digits texted to your phone, or a recovery code.',
    content: html`<form method="post" action="/delete-account/code">
      <input type="hidden" name="flowToken" value="${flowToken}" />
      <label for="code">Code</label>
      <input id="code" name="code" autocomplete="one-time-code" required />
      ${renderError(errorCode)}
      <button class="button danger">Delete my account</button>
    </form>`,
  };
}

export const DELETED_PAGE = {
  overline: OVERLINE,
  title: 'Your account is deleted',
  message: 'Trestle no longer has an account for your email address.',
};
