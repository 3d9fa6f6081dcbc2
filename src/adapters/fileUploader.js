import { UploadType } from 'expo-file-system';

export const fileUploader = {
  /**
   * Sends `request` with a picked file as its multipart part `file`, and returns the Response.
   * `onProgress` receives the sent fraction, which `fetch` does not report.
   */
  async sendFile(request, { file, mimeType }, { onProgress, signal }) {
    const { status, body } = await file.upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers: { Authorization: request.headers.get('Authorization') },
      // A background session waits for a lost connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      signal,
    });
    return new Response(body, { status });
  },
};
