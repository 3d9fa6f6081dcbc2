import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimeInput } from './DateTimeInput';
import { device } from './device';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { links } from './links';
import { location } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeAdapters({ apiUrl }) {
  return {
    network: createNetwork(apiUrl),
    storage: AsyncStorage,
    secureStorage,
    imageCache,
    haptics,
    links,
    location,
    maps,
    device,
    filePicker,
    sharing,
    DateTimeInput,
  };
}
