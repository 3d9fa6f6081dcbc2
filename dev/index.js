import '@expo/metro-runtime';
import { Platform } from 'react-native';
import { registerApp } from '../src/registerApp';

const { createDevAdapters } =
  Platform.OS === 'web' ? require('./browserAdapters') : require('./phoneAdapters');

registerApp(createDevAdapters({ apiPort: process.env.EXPO_PUBLIC_API_PORT ?? '3000' }));
