import { BadRequestError, NotFoundError, TooManyRequestsError } from '../../lib/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { findCalendarAccess } from '../permissions/repository.js';
import { requireMemberViewer } from '../permissions/service.js';
import { encodePoster } from './images.js';
import { MAX_DAILY_UPLOAD_COUNT } from './limits.js';
import {
  countUploadsSince,
  findPoster,
  insertPoster,
  isCalendarPoster,
  isPosterOfVisibleEvent,
  markPosterAsUsed,
} from './repository.js';
import { createPosterUrl, parsePosterId } from './url.js';

const UNPUBLISHED_POSTER_PERMISSIONS = ['editEvents', 'reviewSuggestions'];

/** Any member may upload, because a suggestion can carry a poster. */
export async function requireUploadAccess(client, caller, calendarId) {
  await requireMemberViewer(client, caller, calendarId);

  const since = addMilliseconds(caller.now, -DAY_MS);
  const uploadCount = await countUploadsSince(client, { userId: caller.userId, since });
  if (uploadCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new TooManyRequestsError(
      'UPLOAD_LIMIT_REACHED',
      `Caller has reached the limit of ${MAX_DAILY_UPLOAD_COUNT} poster uploads in 24 hours`,
    );
  }
}

/** Stores `image` as a poster of the calendar and returns its `posterUrl`. */
export async function createPoster(client, posterStore, { calendarId, uploaderId, image, now }) {
  const posterId = crypto.randomUUID();
  const { images, aspectRatio, thumbhash } = await encodePoster(image);

  // The row is written first, so that the cleanup job finds the files of an interrupted upload.
  await insertPoster(client, { posterId, calendarId, uploaderId, aspectRatio, thumbhash, now });
  for (const [size, encodedImage] of Object.entries(images)) {
    await posterStore.writeImage(posterId, size, encodedImage);
  }
  return createPosterUrl(posterId);
}

async function canReadUnpublishedPoster(client, caller, posterId) {
  const poster = await findPoster(client, posterId);
  const access = poster && (await findCalendarAccess(client, caller, poster.calendarId));
  if (!access?.isMemberViewer) return false;

  return (
    poster.uploaderId === caller.userId ||
    UNPUBLISHED_POSTER_PERMISSIONS.some((permission) => access.permissions.includes(permission))
  );
}

async function requireReadablePoster(client, caller, posterId) {
  const isReadable =
    (await isPosterOfVisibleEvent(client, { posterId, userId: caller.userId })) ||
    (await canReadUnpublishedPoster(client, caller, posterId));
  if (!isReadable) throw new NotFoundError('Poster', posterId);
}

export async function readPoster(client, posterStore, caller, { posterId, size }) {
  await requireReadablePoster(client, caller, posterId);
  return posterStore.readImage(posterId, size);
}

/** Restarts the retention period. Drafts are stored on the device, so the app reports their use. */
export async function retainPoster(client, caller, posterId) {
  await requireReadablePoster(client, caller, posterId);
  await markPosterAsUsed(client, { posterId, now: caller.now });
}

export async function requireCalendarPoster(client, { posterUrl, calendarId }) {
  if (!(await isCalendarPoster(client, { posterId: parsePosterId(posterUrl), calendarId }))) {
    throw new BadRequestError(
      'UNKNOWN_POSTER',
      `posterUrl "${posterUrl}" is not an upload of calendar ${calendarId}`,
      { field: 'posterUrl' },
    );
  }
}
