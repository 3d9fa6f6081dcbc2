import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';
import { DateTimeInput } from './DateTimeInput';
import { filePicker } from './filePicker';
import { location } from './location';
import { maps } from './maps';
import { createNetwork } from './network';
import { sharing } from './sharing';

// The bottom sheet's text input calls this method, which react-native-web names differently.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const ignoreCall = async () => {};

export function createDevAdapters({ apiPort }) {
  return {
    network: createNetwork(apiPort),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    imageCache: { clear: ignoreCall },
    haptics: { playSuccess: ignoreCall, playFailure: ignoreCall, playSelection: ignoreCall },
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: ignoreCall,
    },
    location,
    maps,
    device: { name: 'Browser preview', createUuid: () => crypto.randomUUID() },
    filePicker,
    sharing,
    DateTimeInput,
  };
}
