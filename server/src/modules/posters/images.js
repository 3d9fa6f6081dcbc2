import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const FULL_SIZE_PX = 2000;
const THUMBNAIL_SIZE_PX = 320;
// The largest input that thumbhash accepts.
const THUMBHASH_INPUT_SIZE_PX = 100;

function resizeImage(image, sizePx) {
  return sharp(image)
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true });
}

async function createThumbhash(image) {
  const { data, info } = await resizeImage(image, THUMBHASH_INPUT_SIZE_PX)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Re-encodes `image` as JPEG in both sizes. sharp writes no metadata unless told to. */
export async function encodePoster(image) {
  const { data: full, info } = await resizeImage(image, FULL_SIZE_PX)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await resizeImage(full, THUMBNAIL_SIZE_PX).jpeg({ quality: 80 }).toBuffer();

  return {
    images: { full, thumbnail },
    aspectRatio: info.width / info.height,
    thumbhash: await createThumbhash(thumbnail),
  };
}
