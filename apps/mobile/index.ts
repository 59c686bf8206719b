import { Platform } from 'react-native';
import { keepOfflineCopy } from './src/lib/offline-copy';
import { start } from './src/start';

const apiUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address when building the app.');

start({ apiUrl });
keepOfflineCopy();
