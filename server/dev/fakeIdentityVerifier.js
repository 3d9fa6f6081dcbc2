import { APPLICATION_ID } from '../src/lib/application.js';

/** Accepts "verified:<email>" and "unverified:<email>" as ID tokens; the email is the subject. */
export const fakeIdentityVerifier = {
  providers: ['apple', 'google'],
  async verifyIdToken({ idToken }) {
    const [, status, email] = idToken.match(/^(verified|unverified):([\w.@+-]+)$/) ?? [];
    const isEmailVerified = status === 'verified';
    return email ? { subject: email, clientId: APPLICATION_ID, email, isEmailVerified } : null;
  },
};
