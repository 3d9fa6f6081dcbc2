import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (message) => Share.share({ message }),
  copyText: (text) => setStringAsync(text),
  readCopiedText: () => getStringAsync(),

  /** `bytes` is a Uint8Array. */
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
