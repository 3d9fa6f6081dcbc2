import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { posterPicker } from './posterPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { uri, size: uri === 'file:///large' ? 11_000_000 : 1000 };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

/** Makes every picker return one file, and returns the manipulator's mocks. */
function mockPickedFile({ mimeType, width = 900, height = 1200 }) {
  const result = { canceled: false, assets: [{ uri: 'file:///picked', mimeType }] };
  getDocumentAsync.mockResolvedValue(result);
  ImagePicker.launchCameraAsync.mockResolvedValue(result);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);

  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded' }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { saveAsync, resize: context.resize };
}

test.each(['pickPhoto', 'pickDocument'])('%s asks for JPEG when given HEIC', async (method) => {
  const { saveAsync } = mockPickedFile({ mimeType: 'image/heic' });

  const pickedFile = await posterPicker[method]();

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(pickedFile).toMatchObject({ mimeType: 'image/jpeg', file: { uri: 'file:///encoded' } });
});

test.each([
  [{ width: 3024, height: 4032 }, { height: 2000 }],
  [{ width: 4032, height: 3024 }, { width: 2000 }],
])('a photo of %j is resized to %j', async (size, expected) => {
  const { resize } = mockPickedFile({ mimeType: 'image/jpeg', ...size });

  await posterPicker.takePhoto();

  expect(resize).toHaveBeenCalledWith(expected);
});

test('a small PNG is neither enlarged nor converted', async () => {
  const { resize } = mockPickedFile({ mimeType: 'image/png' });

  const { mimeType } = await posterPicker.pickPhoto();

  expect(resize).not.toHaveBeenCalled();
  expect(mimeType).toBe('image/png');
});

test('a PNG that exceeds the size limit once encoded becomes a JPEG', async () => {
  const { saveAsync } = mockPickedFile({ mimeType: 'image/png' });
  saveAsync.mockResolvedValueOnce({ uri: 'file:///large' });

  expect(await posterPicker.pickPhoto()).toMatchObject({ mimeType: 'image/jpeg', size: 1000 });
});

test('a PDF is returned unchanged', async () => {
  mockPickedFile({ mimeType: 'application/pdf' });

  const { file } = await posterPicker.pickDocument();

  expect(file.uri).toBe('file:///picked');
});

test('a cancelled picker returns null', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await posterPicker.pickPhoto()).toBeNull();
});
