import { systemClock } from '../src/adapters/clock.js';
import { createPosterStore } from '../src/adapters/posterStore.js';

export function createDevAdapters(config) {
  return {
    clock: systemClock,
    posterStore: createPosterStore(config.MEDIA_DIRECTORY),
  };
}
