import { BadRequestError } from '../../../lib/errors.js';

/** An entry that cannot become an event. `code` is the `reason` of a SkippedEntry. */
export class EntryError extends BadRequestError {}
