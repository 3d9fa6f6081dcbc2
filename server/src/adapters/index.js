import { systemClock } from './clock.js';
import { createPosterStore } from './posterStore.js';

export function createProductionAdapters(config) {
  return {
    clock: systemClock,
    posterStore: createPosterStore(config.MEDIA_DIRECTORY),
  };
}
