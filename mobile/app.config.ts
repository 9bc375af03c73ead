import type { ExpoConfig } from 'expo/config';
import googleFiles from './googleFiles';
import { version } from './package.json';

const GREEN = '#154716';
const appId = process.env.APP_ID ?? 'id.pondok.app';
const buildNumber = process.env.APP_BUILD ?? '1';

const explanations = {
  en: {
    NSCameraUsageDescription: 'Pondok uses the camera to photograph transfer proofs and items.',
    NSPhotoLibraryUsageDescription: 'Pondok reads only the proof or photo that you choose.',
    NSFaceIDUsageDescription: 'Pondok uses Face ID to unlock a staff account.',
  },
  id: {
    NSCameraUsageDescription: 'Pondok memakai kamera untuk memotret bukti transfer dan barang.',
    NSPhotoLibraryUsageDescription: 'Pondok hanya membaca bukti atau foto yang Anda pilih.',
    NSFaceIDUsageDescription: 'Pondok memakai Face ID untuk membuka akun pengurus dan pimpinan.',
  },
};

const config: ExpoConfig = {
  name: 'Pondok',
  slug: 'pondok',
  version,
  scheme: 'pondok',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: explanations.en }, id: { ios: explanations.id } },
  experiments: { baseUrl: '/app' },
  extra: { crashReports: googleFiles.crashReports },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: GREEN },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: googleFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: explanations.en,
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: googleFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    // Cached lists hold children's names and families' bills.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 140, backgroundColor: GREEN }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-localization', { supportedLocales: Object.keys(explanations), supportsRTL: false }],
    'expo-local-authentication',
    'expo-secure-store',
    'expo-background-task',
    ...(googleFiles.crashReports ? ['./withCrashReports'] : []),
  ],
};

export default config;
