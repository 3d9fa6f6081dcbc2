import { createImage } from '../posters/files.js';

/** Uploads `bytes`, by default a small PNG, under the name and media type of a PNG. */
export async function uploadPoster({ app }, user, calendarId, bytes) {
  const content = bytes ?? (await createImage(30, 40).png().toBuffer());
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'image/png' }), 'flyer.png');
  const response = await app.inject({
    method: 'POST',
    url: `/v1/calendars/${calendarId}/posters`,
    headers: { authorization: `Bearer ${user.token}` },
    body,
  });
  return { statusCode: response.statusCode, ...response.json() };
}
