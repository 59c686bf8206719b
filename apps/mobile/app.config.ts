import type { ExpoConfig } from 'expo/config';

const cameraPermission = 'Keystand photographs each vehicle and scans employee badges.';

const config: ExpoConfig = {
  name: 'Keystand',
  slug: 'keystand',
  scheme: 'keystand',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.keystand', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.keystand',
    // A restored backup would bring another phone's queue and customers' details with it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Keystand fotografía cada vehículo y escanea las credenciales de los empleados.',
      },
    },
  },
  // The API serves the web build here, clear of its own routes.
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, microphonePermission: false, photosPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F1F5F9',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
};

export default config;
