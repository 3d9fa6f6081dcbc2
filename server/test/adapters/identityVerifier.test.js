import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { createIdentityVerifier } from '../../src/adapters/identityVerifier.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const NOW = new Date('2027-03-01T18:00:00Z');
const CONFIG = { APPLE_CLIENT_IDS: ['org.trestle.app'], GOOGLE_CLIENT_IDS: ['web-client'] };
const GOOGLE_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'web-client',
  sub: '42',
  exp: NOW / 1000 + 60,
  email: 'maya@example.org',
  email_verified: true,
};
const NONCE = 'abc';
const APPLE_CLAIMS = {
  iss: 'https://appleid.apple.com',
  aud: 'org.trestle.app',
  nonce: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
};

const { publicKey, privateKey } = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [await exportJWK(publicKey)] });

async function verifyToken(
  t,
  { provider = 'google', claims, nonce = NONCE, signingKey = privateKey, keySetStatus = 200 } = {},
) {
  const url = await startLoopbackServer(t, (request, response) =>
    response.writeHead(keySetStatus).end(keySet),
  );
  const idToken = await new SignJWT({ ...GOOGLE_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(signingKey);
  return createIdentityVerifier(CONFIG, { apple: url, google: url }).verifyIdToken({
    provider,
    idToken,
    nonce,
    now: NOW,
  });
}

test('a valid token returns its subject and email', async (t) => {
  assert.deepEqual(await verifyToken(t), {
    subject: '42',
    clientId: 'web-client',
    email: 'maya@example.org',
    isEmailVerified: true,
  });
});

for (const isVerified of [true, false]) {
  test(`Apple’s email_verified string "${isVerified}" is read as a boolean`, async (t) => {
    const claims = { ...APPLE_CLAIMS, email_verified: String(isVerified) };

    assert.equal((await verifyToken(t, { provider: 'apple', claims })).isEmailVerified, isVerified);
  });
}

for (const [description, claims] of Object.entries({
  'a wrong audience': { aud: 'another-app' },
  'a wrong issuer': { iss: APPLE_CLAIMS.iss },
  'a past expiry': { exp: NOW / 1000 - 1 },
  'no expiry': { exp: undefined },
})) {
  test(`a token with ${description} is invalid`, async (t) => {
    assert.equal(await verifyToken(t, { claims }), null);
  });
}

for (const [description, options] of Object.entries({
  'another nonce': { nonce: 'abd' },
  'its own hash as the nonce': { nonce: APPLE_CLAIMS.nonce },
  'no nonce at all': { nonce: null, claims: { ...APPLE_CLAIMS, nonce: undefined } },
})) {
  test(`an Apple token with ${description} is invalid`, async (t) => {
    assert.equal(
      await verifyToken(t, { provider: 'apple', claims: APPLE_CLAIMS, ...options }),
      null,
    );
  });
}

test('a token signed with another key is invalid', async (t) => {
  const signingKey = (await generateKeyPair('RS256')).privateKey;

  assert.equal(await verifyToken(t, { signingKey }), null);
});

test('an unavailable key set rejects', async (t) => {
  await assert.rejects(verifyToken(t, { keySetStatus: 503 }), /200 OK/);
});

test('a provider without a client id is not offered', () => {
  const verifier = createIdentityVerifier(
    { ...CONFIG, APPLE_CLIENT_IDS: [] },
    { google: 'http://unused.invalid' },
  );

  assert.deepEqual(verifier.providers, ['google']);
});
