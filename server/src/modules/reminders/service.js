import {
  createPage,
  decodeCursor,
  getStartKey,
  instantCursorSchema,
} from '../../lib/pagination.js';
import { getOccurrence, lockOccurrence } from '../occurrences/service.js';
import { deleteReminder, listSavedOccurrenceRows, upsertReminder } from './repository.js';

export async function listSavedOccurrences(client, { userId, now }, { cursor, limit }) {
  const afterKey = decodeCursor(cursor, instantCursorSchema);
  const rows = await listSavedOccurrenceRows(client, { userId, now, afterKey, limit: limit + 1 });
  return createPage(rows, limit, getStartKey);
}

export async function saveReminder(client, caller, { occurrenceId, offsets }) {
  const occurrence = await lockOccurrence(client, caller, occurrenceId);
  const reminderOffsets = [...new Set(offsets)].sort((a, b) => b - a);
  await upsertReminder(client, { userId: caller.userId, occurrenceId, reminderOffsets });
  return { ...occurrence, reminderOffsets };
}

export async function clearReminder(client, caller, occurrenceId) {
  const occurrence = await getOccurrence(client, caller, occurrenceId);
  await deleteReminder(client, { userId: caller.userId, occurrenceId });
  return { ...occurrence, reminderOffsets: null };
}
