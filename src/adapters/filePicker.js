import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /** Returns `{ name, size, mimeType, uri, file }`, or null if cancelled. `file` suits FormData. */
  async pickFile(mimeTypes) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;

    const { name, mimeType, uri } = assets[0];
    const file = new File(uri);
    return { name, size: file.size, mimeType, uri, file };
  },
};
