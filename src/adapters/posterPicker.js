import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_POSTER_BYTE_COUNT, MAX_POSTER_SIZE_PX, POSTER_MIME_TYPES } from '../lib/posterLimits';
import { filePicker } from './filePicker';
import { parsePermissionResponse } from './permissionStatus';

const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
const JPEG_QUALITY = 0.9;

const decodeImage = (uri) => ImageManipulator.manipulate(uri).renderAsync();
const isOversized = ({ width, height }) => Math.max(width, height) > MAX_POSTER_SIZE_PX;

function resizeImage(image) {
  const longSide = image.width > image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(image)
    .resize({ [longSide]: MAX_POSTER_SIZE_PX })
    .renderAsync();
}

async function saveImage(image, format) {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  const file = new File(uri);
  return { file, size: file.size, mimeType: `image/${format}` };
}

/**
 * Writes the upright pixels without metadata. JPEG has no transparency, so a PNG stays one unless
 * the result exceeds the upload limit.
 */
async function encodeImage(image, sourceMimeType) {
  const fittedImage = isOversized(image) ? await resizeImage(image) : image;
  if (sourceMimeType === 'image/png') {
    const pngFile = await saveImage(fittedImage, SaveFormat.PNG);
    if (pngFile.size <= MAX_POSTER_BYTE_COUNT) return pngFile;
  }
  return saveImage(fittedImage, SaveFormat.JPEG);
}

async function convertPickerResult({ canceled, assets }) {
  if (canceled) return null;
  return encodeImage(await decodeImage(assets[0].uri), assets[0].mimeType);
}

/** Each picker returns `{ file, size, mimeType }` or null, and rejects for an unreadable image. */
export const posterPicker = {
  requestCameraPermission: () =>
    ImagePicker.requestCameraPermissionsAsync().then(parsePermissionResponse),

  takePhoto: () =>
    ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(convertPickerResult),

  // The system photo picker needs no permission.
  pickPhoto: () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(convertPickerResult),

  async pickDocument() {
    const document = await filePicker.pickFile([...POSTER_MIME_TYPES, ...HEIC_MIME_TYPES]);
    if (!document?.mimeType?.startsWith('image/') || document.size > MAX_POSTER_BYTE_COUNT) {
      return document;
    }

    const image = await decodeImage(document.uri);
    const needsEncoding = isOversized(image) || HEIC_MIME_TYPES.includes(document.mimeType);
    return needsEncoding ? encodeImage(image, document.mimeType) : document;
  },
};
