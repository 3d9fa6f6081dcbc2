import { createHash } from 'node:crypto';
import { ConflictError } from '../../lib/errors.js';
import { insertPublication, lockPublication } from './publicationRepository.js';
import { eventSchema } from './schemas.js';

/**
 * Runs `publishEvent` once per `idempotencyKey`. A repeat of the same `request` gets the first
 * response. A different request gets 409 with that response, so that the caller can send its later
 * changes as an update.
 */
export async function publishOnce(client, caller, { idempotencyKey, request }, publishEvent) {
  if (!idempotencyKey) return publishEvent();

  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('hex');
  const publication = await lockPublication(client, { userId: caller.userId, idempotencyKey });
  if (publication?.requestHash === requestHash) return publication.response;
  if (publication) {
    throw new ConflictError(
      'ALREADY_PUBLISHED',
      `idempotencyKey ${idempotencyKey} was used for a different request`,
      publication.response,
    );
  }

  const response = eventSchema.parse(await publishEvent());
  await insertPublication(client, caller, { idempotencyKey, requestHash, response });
  return response;
}
