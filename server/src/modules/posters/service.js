import { BadRequestError, NotFoundError } from '../../lib/errors.js';
import { encodePoster } from './images.js';
import { insertPoster, isCalendarPoster, isPosterVisible } from './repository.js';
import { createPosterUrl, parsePosterId } from './url.js';

/** Stores `image` as a poster of the calendar and returns its `posterUrl`. */
export async function createPoster(client, posterStore, { calendarId, image, now }) {
  const posterId = crypto.randomUUID();
  const { images, aspectRatio, thumbhash } = await encodePoster(image);

  await insertPoster(client, { posterId, calendarId, aspectRatio, thumbhash, now });
  for (const [size, encodedImage] of Object.entries(images)) {
    await posterStore.writeImage(posterId, size, encodedImage);
  }
  return createPosterUrl(posterId);
}

export async function readPoster(client, posterStore, caller, { posterId, size }) {
  if (!(await isPosterVisible(client, { posterId, userId: caller.userId }))) {
    throw new NotFoundError('Poster', posterId);
  }
  return posterStore.readImage(posterId, size);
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
