import { runExpo } from '../../dev/web';

let written;
beforeAll(async () => {
  const settings = { EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'family.example.com' };
  written = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], settings))._internal
    .modResults;
});

test('the Android manifest asks only for what Pipit uses', () => {
  const named = (removed) =>
    written.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual([
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    // The image picker will not open the camera without it on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(named(true)).toEqual(
    expect.arrayContaining([
      'READ_APP_BADGE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]),
  );
});

test('iOS asks for Bluetooth, the camera and photos, each in Pipit’s own words', () => {
  // The development client adds the local network, and takes it out again when a release is built.
  const { NSLocalNetworkUsageDescription: _, ...plist } = written.ios.infoPlist;
  expect(
    Object.fromEntries(Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSBluetoothAlwaysUsageDescription: expect.stringMatching(/^Pipit .* sensor/),
    NSCameraUsageDescription: expect.stringMatching(/^Pipit .* note/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pipit .* note/),
  });
  expect(plist.UIBackgroundModes).toEqual(['bluetooth-central']);
});

test('both phones open the project’s sign-in links', () => {
  expect(written.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:family.example.com',
  ]);
  expect(JSON.stringify(written.android.manifest)).toContain('"android:host":"family.example.com"');
});
