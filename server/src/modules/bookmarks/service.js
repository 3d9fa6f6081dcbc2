import { lockOccurrence } from '../occurrences/service.js';
import { deleteBookmark, insertBookmark } from './repository.js';

export async function setBookmark(client, caller, { occurrenceId, isBookmarked }) {
  const occurrence = await lockOccurrence(client, caller, occurrenceId);
  const bookmark = { userId: caller.userId, occurrenceId };

  if (isBookmarked) await insertBookmark(client, bookmark);
  else await deleteBookmark(client, bookmark);

  return { ...occurrence, isBookmarked };
}
