import { Button } from '../src/components/ui/Button';

// The token format of server/dev/fakeIdentityVerifier.js.
const IDENTITIES = {
  apple: { idToken: 'verified:apple.user@example.org', displayName: 'Avery Appleton' },
  google: { idToken: 'verified:google.user@example.org', displayName: 'Gale Goodwin' },
};

function AppleButton({ onPress }) {
  return <Button label="Continue with Apple" icon="logo-apple" tone="surface" onPress={onPress} />;
}

export const fakePlatformSignIn = {
  providers: Object.keys(IDENTITIES),
  requestIdentity: async (provider) => IDENTITIES[provider],
  AppleButton,
};
