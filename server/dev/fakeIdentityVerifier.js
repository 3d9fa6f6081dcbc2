/** Accepts "verified:<email>" and "unverified:<email>" as ID tokens; the email is the subject. */
export const fakeIdentityVerifier = {
  providers: ['apple', 'google'],
  async verifyIdToken(provider, idToken) {
    const [, status, email] = idToken.match(/^(verified|unverified):([\w.@+-]+)$/) ?? [];
    return email ? { subject: email, email, isEmailVerified: status === 'verified' } : null;
  },
};
