import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { start } from '@/start';
import { localNotifier } from './local-notifier';
import { NotificationOverlay } from './notification-overlay';

// The API runs on the machine that served this bundle.
const { hostname } =
  Platform.OS === 'web' ? window.location : new URL(`http://${Constants.expoConfig?.hostUri}`);

start({
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  notifier: localNotifier,
  Overlay: NotificationOverlay,
});
