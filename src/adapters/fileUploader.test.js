import { fileUploader } from './fileUploader';

jest.mock('expo-file-system', () => ({ UploadType: { MULTIPART: 1 } }));

const UPLOAD_URL = 'https://api.example.org/v1/upload';

async function sendFile() {
  const upload = jest.fn(async (url, options) => {
    options.onProgress({ bytesSent: 250, totalBytes: 1000 });
    return { status: 400, body: '{"code":"POSTER_UNREADABLE"}' };
  });
  const onProgress = jest.fn();
  const request = new Request(UPLOAD_URL, { headers: { Authorization: 'Bearer token' } });
  const pickedFile = { file: { upload }, mimeType: 'image/png' };
  const response = await fileUploader.sendFile(request, pickedFile, { onProgress });
  return { upload, onProgress, response };
}

test('the file is sent as multipart with the token of the request', async () => {
  const { upload } = await sendFile();

  expect(upload).toHaveBeenCalledWith(
    UPLOAD_URL,
    expect.objectContaining({ uploadType: 1, headers: { Authorization: 'Bearer token' } }),
  );
});

test('progress is reported as a fraction', async () => {
  const { onProgress } = await sendFile();

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a refusal is returned as a Response', async () => {
  const { response } = await sendFile();

  expect([response.status, await response.json()]).toEqual([400, { code: 'POSTER_UNREADABLE' }]);
});
