import { createAppleTokenClient } from './appleTokenClient.js';
import { systemClock } from './clock.js';
import { createIdentityVerifier } from './identityVerifier.js';
import { createMailSender } from './mailSender.js';
import { createPosterStore } from './posterStore.js';
import { createPushSender } from './pushSender.js';
import { createSmsSender } from './smsSender.js';

export function createProductionAdapters(config) {
  return {
    clock: systemClock,
    mailSender: createMailSender(config),
    smsSender: config.SMS_GATEWAY_URL ? createSmsSender(config) : null,
    pushSender: config.PUSH_RELAY_URL ? createPushSender(config) : null,
    identityVerifier: createIdentityVerifier(config),
    appleTokenClient: config.APPLE_PRIVATE_KEY ? createAppleTokenClient(config) : null,
    posterStore: createPosterStore(config.MEDIA_DIRECTORY),
  };
}
