import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakePhoneCalendar } from '../fakePhoneCalendar';
import { fakePlatformSignIn } from '../fakePlatformSignIn';
import { createFakePushGateway } from '../fakePushGateway';
import { DateTimeInput } from './DateTimeInput';
import { filePicker } from './filePicker';
import { fileUploader } from './fileUploader';
import { location } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { getPreviewPermissionStatus } from './permissionStatus';
import { posterPicker } from './posterPicker';
import { qrScanner } from './qrScanner';
import { sharing } from './sharing';

// The bottom sheet's text input calls this method, which react-native-web names differently.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const ignoreCall = async () => {};

export function createDevAdapters({ apiPort }) {
  return {
    network: createNetwork(apiPort),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    imageCache: { prefetch: async () => true, clear: ignoreCall },
    haptics: { playSuccess: ignoreCall, playFailure: ignoreCall, playSelection: ignoreCall },
    screenReader: { announceMessage: ignoreCall, focusElement: ignoreCall },
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: ignoreCall,
    },
    location,
    maps,
    device: { name: 'Browser preview', createUuid: () => crypto.randomUUID() },
    filePicker,
    fileUploader,
    posterPicker,
    qrScanner,
    platformSignIn: fakePlatformSignIn,
    sharing,
    notifications: createFakeNotifications(getPreviewPermissionStatus('notifications')),
    pushGateway: createFakePushGateway(),
    phoneCalendar: createFakePhoneCalendar(getPreviewPermissionStatus('phoneCalendar')),
    DateTimeInput,
  };
}
