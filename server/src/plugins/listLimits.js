import fastifyPlugin from 'fastify-plugin';
import { BadRequestError } from '../lib/errors.js';

// Both are at or above what an event batch, the largest request, may hold.
const MAX_LIST_LENGTH = 2000;
const MAX_TOTAL_ITEM_COUNT = 50_000;

const isContainer = (value) => typeof value === 'object' && value !== null;

function createLimitError(field, message) {
  const details = { fields: [{ field, message }] };
  return new BadRequestError('VALIDATION_FAILED', `${field}: ${message}`, details);
}

function findLimitError(body) {
  const containers = isContainer(body) ? [['body', body]] : [];
  let totalItemCount = 0;

  // The loop visits the entries that it appends. Recursion would overflow on deeply nested JSON.
  for (const [field, container] of containers) {
    const itemCount = Array.isArray(container) ? container.length : 0;
    totalItemCount += itemCount;
    if (itemCount > MAX_LIST_LENGTH) {
      return createLimitError(field, `No list may have more than ${MAX_LIST_LENGTH} items`);
    }
    if (totalItemCount > MAX_TOTAL_ITEM_COUNT) {
      return createLimitError('body', `Expected at most ${MAX_TOTAL_ITEM_COUNT} list items in all`);
    }
    for (const entry of Object.entries(container)) {
      if (isContainer(entry[1])) containers.push(entry);
    }
  }
  return undefined;
}

/**
 * Refuses long lists before validation. zod reports every invalid item before it checks a list's
 * length, so a few megabytes of `{}` would exhaust the heap.
 */
export default fastifyPlugin(async (app) => {
  app.addHook('preValidation', (request, reply, done) => done(findLimitError(request.body)));
});
