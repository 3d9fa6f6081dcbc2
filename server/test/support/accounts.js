import { genSalt, hash } from 'bcryptjs';
import { replaceRecoveryCodeHashes, updateTwoStep } from '../../src/modules/twoStep/repository.js';
import { createUser, fetchBody, GUEST, sendRequest } from './fixtures.js';

export const PASSWORD = 'correct horse battery';
export const SIGN_UP_FIELDS = {
  displayName: 'Nora Lind',
  birthMonth: 6,
  birthYear: 2010,
  hasAcceptedTerms: true,
};

const RECOVERY_CODES = ['K7M2QX9DPA', 'W4HT8ZRC3N'];
// The lowest cost. A real set of codes takes a second to hash.
const BCRYPT_COST = 4;

let phoneCount = 0;

export const createEmail = () => `${crypto.randomUUID()}@example.org`;

/** Returns an unused number from the range that is reserved for fiction. */
export function createPhone() {
  phoneCount += 1;
  return `+13195550${100 + phoneCount}`;
}

/** Returns the mail or texts that the fake senders got for `destination`, oldest first. */
export function listMessages({ adapters }, destination) {
  const messages = [...adapters.mailSender.messages, ...adapters.smsSender.messages];
  return messages.filter(({ to }) => to === destination);
}

export function getLastCode(server, destination) {
  return listMessages(server, destination)
    .findLast(({ text }) => /^\d{6}\b/m.test(text))
    .text.match(/^\d{6}/m)[0];
}

/** Returns the path and query of the link in the last message. */
export function getLastLink(server, destination) {
  const { text } = listMessages(server, destination).at(-1);
  return text.match(/http\S+/)[0].slice(server.config.PUBLIC_URL.length);
}

export function getLastLinkToken(server, destination) {
  return getLastLink(server, destination).split('?token=')[1];
}

/** Posts to `/v1/auth/<name>` as a guest. */
export function postAuth(server, name, body) {
  return sendRequest(server, GUEST, 'POST', `/v1/auth/${name}`, body);
}

export function postForm({ app }, url, fields, headers) {
  return app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    body: new URLSearchParams(fields).toString(),
  });
}

/** Answers a code step with the last code sent to `destination`; returns the next result. */
export function submitLastCode(server, { flowToken }, destination) {
  const code = getLastCode(server, destination);
  return fetchBody(server, GUEST, 'POST', '/v1/auth/code', { flowToken, code });
}

export async function verifyEmail(server, email, intent) {
  const { body } = await postAuth(server, 'email', { email, intent });
  return submitLastCode(server, body, email);
}

export async function verifyPhone(server, phone) {
  const { body } = await postAuth(server, 'phone', { phone });
  return submitLastCode(server, body, phone);
}

export async function submitPassword(server, { email }, password = PASSWORD) {
  return (await postAuth(server, 'password', { email, password })).body;
}

/** Returns the response to the new address's code. */
export async function changeEmail(server, user, email) {
  await fetchBody(server, user, 'POST', '/v1/me/email-change', { email });
  return sendRequest(server, user, 'POST', '/v1/me/contact-verification', {
    code: getLastCode(server, email),
  });
}

export async function createPhoneUser(server, { phone = createPhone(), ...overrides } = {}) {
  const user = await createUser(server, { password: PASSWORD, ...overrides });
  await fetchBody(server, user, 'POST', '/v1/me/phone-change', { phone });
  await fetchBody(server, user, 'POST', '/v1/me/contact-verification', {
    code: getLastCode(server, phone),
  });
  return { ...user, phone };
}

/** Returns a user with PASSWORD, `phone` and `recoveryCodes`. */
export async function createTwoStepUser(server, overrides) {
  const user = await createPhoneUser(server, overrides);
  const salt = await genSalt(BCRYPT_COST);
  const codeHashes = await Promise.all(RECOVERY_CODES.map((code) => hash(code, salt)));
  await updateTwoStep(server.pool, user.id, true);
  await replaceRecoveryCodeHashes(server.pool, user.id, codeHashes);
  return { ...user, recoveryCodes: RECOVERY_CODES };
}

/** 200 while the token of `user` is valid, and 401 afterwards. */
export async function getProfileStatus(server, user) {
  return (await server.request(user, 'GET', '/v1/me')).statusCode;
}
