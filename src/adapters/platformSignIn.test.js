import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { platformSignIn } from './platformSignIn';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { googleWebClientId: 'web-client' } } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test('without an iOS client id, iOS offers only Apple and Android only Google', () => {
  expect(platformSignIn.providers).toEqual(
    Platform.select({ ios: ['apple'], android: ['google'] }),
  );
});

test('an Apple credential becomes a token and a name', async () => {
  signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Maya', familyName: null },
  });

  expect(await platformSignIn.requestIdentity('apple')).toEqual({
    idToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
    displayName: 'Maya',
  });
});

test('Apple receives the hash of the nonce', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });

  await platformSignIn.requestIdentity('apple');

  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(nonce)');
});

test('a Google user becomes a token and a name', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'token', user: { name: 'Maya Brandt' } },
  });

  expect(await platformSignIn.requestIdentity('google')).toEqual({
    idToken: 'token',
    displayName: 'Maya Brandt',
  });
});

test.each(['apple', 'google'])('a cancelled %s sheet resolves to null', async (provider) => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await platformSignIn.requestIdentity(provider)).toBeNull();
});
