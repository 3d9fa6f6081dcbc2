import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimeInput } from './DateTimeInput';
import { device } from './device';
import { filePicker } from './filePicker';
import { fileUploader } from './fileUploader';
import { haptics } from './haptics';
import { imageCache } from './imageCache';
import { links } from './links';
import { location } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { phoneCalendar } from './phoneCalendar';
import { platformSignIn } from './platformSignIn';
import { posterPicker } from './posterPicker';
import { createPushGateway } from './pushGateway';
import { qrScanner } from './qrScanner';
import { screenReader } from './screenReader';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeAdapters({ apiUrl }) {
  return {
    network: createNetwork(apiUrl),
    storage: AsyncStorage,
    secureStorage,
    imageCache,
    haptics,
    screenReader,
    links,
    location,
    maps,
    device,
    filePicker,
    fileUploader,
    posterPicker,
    qrScanner,
    platformSignIn,
    sharing,
    notifications: createNotifications(),
    pushGateway: createPushGateway(),
    phoneCalendar,
    DateTimeInput,
  };
}
