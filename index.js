import { createNativeAdapters } from './src/adapters';
import { registerApp } from './src/registerApp';

registerApp(createNativeAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL }));
