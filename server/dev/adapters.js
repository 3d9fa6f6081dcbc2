import { systemClock } from '../src/adapters/clock.js';
import { createPosterStore } from '../src/adapters/posterStore.js';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.js';
import { createFakeMailSender, createFakePushSender, createFakeSmsSender } from './fakeSenders.js';

export function createDevAdapters(config, { printMessage = () => {} } = {}) {
  return {
    mailSender: createFakeMailSender(printMessage),
    smsSender: createFakeSmsSender(printMessage),
    pushSender: createFakePushSender(printMessage),
    identityVerifier: fakeIdentityVerifier,
    appleTokenClient: null,
    clock: systemClock,
    posterStore: createPosterStore(config.MEDIA_DIRECTORY),
  };
}
