import { addMilliseconds, MINUTE_MS } from '../../../src/lib/time.js';
import {
  createEmail,
  createPhone,
  getLastCode,
  getLastLinkToken,
  PASSWORD,
  postAuth,
  SIGN_UP_FIELDS,
  verifyEmail,
  verifyPhone,
} from '../../support/accounts.js';
import { createUser, fetchBody } from '../../support/fixtures.js';
import { OWNER, PUBLIC, SIGNED_IN } from '../access.js';

const createEmailBody = () => ({ email: createEmail() });
const createPhoneBody = () => ({ phone: createPhone() });

async function startEmailFlow({ server, user: { email } }) {
  const { flowToken } = (await postAuth(server, 'email', { email })).body;
  return {
    flowToken,
    code: getLastCode(server, email),
    linkToken: getLastLinkToken(server, email),
  };
}

/** Hashing recovery codes takes a second, so only the member has two-step; the others get 409. */
const TWO_STEP_USER = {
  allowed: ['owner'],
  refusalStatus: 409,
  async setUp({ server, member }) {
    await server.pool.query('update users set phone = $2, two_step = true where id = $1', [
      member.id,
      createPhone(),
    ]);
  },
};

export default {
  getHealth: PUBLIC,
  getSignInMethods: PUBLIC,
  startEmailSignIn: { ...PUBLIC, body: createEmailBody },
  startPhoneSignIn: { ...PUBLIC, body: createPhoneBody },
  verifyCode: { ...PUBLIC, body: startEmailFlow },
  verifyLink: { ...PUBLIC, body: startEmailFlow },
  resendCode: {
    ...PUBLIC,
    async body({ server, user }) {
      const { flowToken } = await startEmailFlow({ server, user });
      server.clock.setTime(addMilliseconds(server.clock.getTime(), MINUTE_MS));
      return { flowToken };
    },
  },
  signInWithPassword: {
    ...PUBLIC,
    body: ({ server }) => createUser(server, { password: PASSWORD }),
  },
  signInWithPlatform: {
    ...PUBLIC,
    body: () => ({ provider: 'apple', idToken: `verified:${createEmail()}` }),
  },
  signUp: {
    ...PUBLIC,
    async body({ server }) {
      const { flowToken } = await verifyEmail(server, createEmail());
      return { flowToken, ...SIGN_UP_FIELDS };
    },
  },
  addSignUpEmail: {
    ...PUBLIC,
    async body({ server }) {
      const { flowToken } = await verifyPhone(server, createPhone());
      return { flowToken, email: createEmail() };
    },
  },
  resetPassword: {
    ...PUBLIC,
    async body({ server }) {
      const { email } = await createUser(server);
      const { flowToken } = await verifyEmail(server, email, 'passwordReset');
      return { flowToken, password: PASSWORD };
    },
  },
  receiveSmsReply: {
    ...PUBLIC,
    allowed: ['smsGateway'],
    refusalStatus: 401,
    body: { From: '+13195550100', Body: 'STOP' },
  },

  signOut: SIGNED_IN,
  getCurrentAuthSession: SIGNED_IN,
  listAuthSessions: SIGNED_IN,
  deleteOtherAuthSessions: SIGNED_IN,
  deleteAuthSession: OWNER,

  getProfile: SIGNED_IN,
  updateProfile: { ...SIGNED_IN, body: { displayName: 'Robin Renamed' } },
  deleteAccount: SIGNED_IN,
  changePassword: { ...SIGNED_IN, body: { password: PASSWORD } },
  startEmailChange: { ...SIGNED_IN, body: createEmailBody },
  startPhoneChange: { ...SIGNED_IN, body: createPhoneBody },
  confirmContactChange: {
    ...SIGNED_IN,
    async body({ server, user }) {
      const email = createEmail();
      await fetchBody(server, user, 'POST', '/v1/me/email-change', { email });
      return { code: getLastCode(server, email) };
    },
  },
  removePhone: SIGNED_IN,
  disconnectProvider: { ...SIGNED_IN, params: { provider: 'apple' } },

  enableTwoStep: TWO_STEP_USER,
  regenerateRecoveryCodes: TWO_STEP_USER,
  disableTwoStep: SIGNED_IN,
  cancelTwoStepReset: SIGNED_IN,
};
