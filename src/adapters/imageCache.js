import { Image } from 'expo-image';

export const imageCache = {
  /** Resolves to whether the image is now stored on the device. */
  prefetch: (uri, headers) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
  clear: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
