import { POSTER_MIME_TYPES } from '../../src/lib/posterLimits';
import { filePicker } from './filePicker';
import { qrScanner } from './qrScanner';

const pickImage = () => filePicker.pickFile(['image/jpeg', 'image/png']);

/** Every source opens the browser's file dialog. The server resizes the file. */
export const posterPicker = {
  requestCameraPermission: qrScanner.requestPermission,
  takePhoto: pickImage,
  pickPhoto: pickImage,
  pickDocument: () => filePicker.pickFile(POSTER_MIME_TYPES),
};
