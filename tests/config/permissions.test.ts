import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

const USED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.READ_DISTANCE',
  'health.READ_EXERCISE',
  'health.WRITE_ACTIVE_CALORIES_BURNED',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
];

let infoPlist;
let manifest;

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function listAppPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** Gradle merges these into the app's manifest, which introspection does not show. */
function readLibraryManifest(packageName) {
  const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

/** expo-dev-launcher removes its own local network text from a release build. */
function listUsageDescriptionKeys() {
  return Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

describe('Info.plist', () => {
  it('runs in the background only for voice cues and location', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  it('describes only the access that the app uses', () => {
    expect(listUsageDescriptionKeys()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('has every description in Portuguese', () => {
    expect(
      listUsageDescriptionKeys().filter((key) => !infoPlist[key].startsWith('O Passada ')),
    ).toEqual([]);
  });
});

describe('AndroidManifest.xml', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listAppPermissions({ isRemoved: false }).sort()).toEqual(USED_ANDROID_PERMISSIONS);
  });

  it('gains only the network state permissions from libraries', () => {
    const listedPermissions = [
      ...USED_ANDROID_PERMISSIONS,
      ...listAppPermissions({ isRemoved: true }),
    ];
    const libraryPermissions = Object.keys(dependencies)
      .flatMap((name) => [
        ...readLibraryManifest(name).matchAll(
          /<uses-permission[^>]*"android\.permission\.([\w.]+)"/g,
        ),
      ])
      .map((match) => match[1]);
    expect(new Set(libraryPermissions.filter((name) => !listedPermissions.includes(name)))).toEqual(
      new Set(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE']),
    );
  });

  it('gains a location foreground service from expo-location', () => {
    expect(readLibraryManifest('expo-location')).toContain(
      'android:foregroundServiceType="location"',
    );
  });
});
