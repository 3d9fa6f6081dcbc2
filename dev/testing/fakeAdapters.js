import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakePhoneCalendar } from '../fakePhoneCalendar';
import { fakePlatformSignIn } from '../fakePlatformSignIn';
import { createFakePushGateway } from '../fakePushGateway';
import { createFakeQrScanner } from './fakeQrScanner';

export function createMemoryStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

/** A test picks a value with `fireEvent(button, 'change', value)`. */
function DateTimeInput({ label, onChange, children }) {
  return (
    <View accessible role="button" aria-label={label} onChange={onChange}>
      {children}
    </View>
  );
}

const createAsyncMock = (value) => jest.fn(async () => value);

export function createFakeAdapters(api) {
  return {
    network: {
      apiUrl: 'https://api.example.org',
      fetch: api.fetch,
      subscribeToConnectivity: jest.fn(() => () => {}),
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    imageCache: { prefetch: createAsyncMock(true), clear: createAsyncMock() },
    haptics: { playSuccess: jest.fn(), playFailure: jest.fn(), playSelection: jest.fn() },
    screenReader: { announceMessage: jest.fn(), focusElement: jest.fn() },
    links: { openUrl: createAsyncMock(), openSettings: createAsyncMock() },
    location: {
      getPermissionStatus: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('undetermined'),
      getPosition: createAsyncMock({ lat: 42.5, lng: -92.4 }),
    },
    maps: { isAvailable: true, AreaMap: () => null, openAddress: createAsyncMock() },
    device: { name: 'Test phone', createUuid: randomUUID },
    filePicker: { pickFile: createAsyncMock(null) },
    notifications: createFakeNotifications(),
    pushGateway: createFakePushGateway(),
    phoneCalendar: createFakePhoneCalendar(),
    posterPicker: {
      requestCameraPermission: createAsyncMock('granted'),
      takePhoto: createAsyncMock(null),
      pickPhoto: createAsyncMock(null),
      pickDocument: createAsyncMock(null),
    },
    fileUploader: { sendFile: jest.fn((request) => api.fetch(request)) },
    qrScanner: createFakeQrScanner(),
    platformSignIn: { ...fakePlatformSignIn },
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      copyText: createAsyncMock(),
      readCopiedText: createAsyncMock(''),
    },
    DateTimeInput,
  };
}
