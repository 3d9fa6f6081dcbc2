import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { convertDecodingError, detectFormat, openImage } from './decoding.js';
import { FULL_SIZE_PX } from './limits.js';

const THUMBNAIL_SIZE_PX = 320;
// The largest input that thumbhash accepts.
const THUMBHASH_INPUT_SIZE_PX = 100;

function resizeImage(pipeline, sizePx) {
  return pipeline.autoOrient().resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true });
}

async function createThumbhash(image) {
  const { data, info } = await resizeImage(sharp(image), THUMBHASH_INPUT_SIZE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function encodeFullSize(bytes) {
  const format = detectFormat(bytes);
  try {
    return await resizeImage(await openImage(bytes, format), FULL_SIZE_PX)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw convertDecodingError(error, format);
  }
}

/** Re-encodes a JPEG, PNG or PDF as JPEG in both sizes. sharp writes no metadata unless told to. */
export async function encodePoster(bytes) {
  const { data: full, info } = await encodeFullSize(bytes);
  const thumbnail = await resizeImage(sharp(full), THUMBNAIL_SIZE_PX)
    .jpeg({ quality: 80 })
    .toBuffer();

  return {
    images: { full, thumbnail },
    aspectRatio: info.width / info.height,
    thumbhash: await createThumbhash(thumbnail),
  };
}
