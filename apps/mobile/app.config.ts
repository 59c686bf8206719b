import type { ExpoConfig } from 'expo/config';

/** The App Store wants a text for all that a library links, so the photo library and the microphone have one unused. */
const usageTexts = {
  en: {
    NSCameraUsageDescription: 'Keystand photographs each vehicle and scans badges and tickets.',
    NSLocalNetworkUsageDescription: 'Keystand connects to its server, if that is on this network.',
    NSMicrophoneUsageDescription: 'Keystand plays a chime for new jobs. It does not record sound.',
    NSPhotoLibraryUsageDescription:
      'Keystand takes its photos with the camera. It does not read your library.',
  },
  es: {
    NSCameraUsageDescription: 'Keystand fotografía cada vehículo y escanea credenciales y tiques.',
    NSLocalNetworkUsageDescription: 'Keystand se conecta a su servidor, si está en esta red.',
    NSMicrophoneUsageDescription: 'Keystand avisa de las tareas nuevas con un tono. No graba sonido.',
    NSPhotoLibraryUsageDescription: 'Keystand hace sus fotos con la cámara. No lee tu fototeca.',
  },
};

const config: ExpoConfig = {
  name: 'Keystand',
  slug: 'keystand',
  scheme: 'keystand',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.keystand',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...usageTexts.en },
  },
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
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  locales: { en: { ios: usageTexts.en }, es: { ios: usageTexts.es } },
  // The API serves the web build here, clear of its own routes.
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { recordAudioAndroid: false }],
    'expo-image-picker',
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    // `allowBackup` does not stop a transfer to a new phone. This plugin's rules leave files and databases out of one.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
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
