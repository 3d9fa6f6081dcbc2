import { POSTER_MIME_TYPES } from '../../src/lib/posterLimits';
import { filePicker } from './filePicker';

const pickImage = () => filePicker.pickFile(['image/jpeg', 'image/png']);

/** Every source opens the browser's file dialog. The server resizes the file. */
export const posterPicker = {
  requestCameraPermission: async () => 'granted',
  takePhoto: pickImage,
  pickPhoto: pickImage,
  pickDocument: () => filePicker.pickFile(POSTER_MIME_TYPES),
};
