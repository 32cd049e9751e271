import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties, withInfoPlist } from 'expo/config-plugins';

const APPLICATION_ID = process.env.EXPO_PUBLIC_APPLICATION_ID || 'br.com.passada.app';
const BACKGROUND_COLOR = '#000000';
const ACCENT_COLOR = '#FFD700';

// Android's default of 6 MB is full at about 2,000 runs.
const ASYNC_STORAGE_SIZE_MB = 200;
const HEALTH_CONNECT_MIN_SDK_VERSION = 26;

const USAGE_DESCRIPTIONS = {
  location:
    'O Passada usa sua localização para medir distância, ritmo e percurso durante a corrida, mesmo com a tela bloqueada.',
  motion: 'O Passada usa os sensores de movimento para medir sua cadência durante a corrida.',
  healthRead:
    'O Passada lê as corridas do app Saúde para incluí-las no seu histórico e no seu plano.',
  healthWrite: 'O Passada grava no app Saúde as corridas que você conclui.',
};

const ANDROID_PERMISSIONS = [
  // Location fixes arrive through persisted jobs, which crash the process without it.
  'RECEIVE_BOOT_COMPLETED',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'ACTIVITY_RECOGNITION',
  // Without it Android 12+ samples the accelerometer at 5 Hz, too slowly for cadence.
  'HIGH_SAMPLING_RATE_SENSORS',
  'health.READ_EXERCISE',
  'health.WRITE_EXERCISE',
  'health.READ_DISTANCE',
  'health.WRITE_DISTANCE',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
];

// Libraries and the native template declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return modConfig;
  });

/** expo-task-manager declares background fetch, and App Review rejects a mode that is not used. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

function getPlugins(imageDirectory: string): ExpoConfig['plugins'] {
  const notificationIcon = `${imageDirectory}/notification-icon.png`;
  return [
    'expo-router',
    'expo-apple-authentication',
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK_VERSION } }],
    [
      'expo-splash-screen',
      {
        image: `${imageDirectory}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        // A run starts in the foreground, so "while in use" covers the locked screen too. App
        // Store Connect still requires the "always" texts, because the library links that API.
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysPermission: USAGE_DESCRIPTIONS.location,
        motionUsagePermission: USAGE_DESCRIPTIONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    ['expo-sensors', { motionPermission: USAGE_DESCRIPTIONS.motion }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: notificationIcon, color: ACCENT_COLOR }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: USAGE_DESCRIPTIONS.healthRead,
        NSHealthUpdateUsageDescription: USAGE_DESCRIPTIONS.healthWrite,
        background: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY },
    ],
  ];
}

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

/** `imageDirectory` is relative to the Expo project that uses the configuration. */
export function createAppConfig(imageDirectory: string): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Passada',
    slug: 'passada',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    // Google sign-in redirects to the application id.
    scheme: ['passada', APPLICATION_ID],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: `${imageDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'pt-BR',
        // Voice cues play while the screen is locked.
        UIBackgroundModes: ['audio'],
      },
    },
    android: {
      package: APPLICATION_ID,
      // Records hold health data and routes, and sync already restores them on a new phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(qualifyPermission),
    },
    plugins: getPlugins(imageDirectory),
    experiments: { typedRoutes: true },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
  return withoutBackgroundFetch(withAsyncStorageSize(config));
}

export default function getAppConfig(): ExpoConfig {
  return createAppConfig('./assets/images');
}
