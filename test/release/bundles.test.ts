import { DEMO_PARENT, DEMO_PASSWORD } from '../../dev/logins';
import { PROJECT_ID } from '../../dev/emulatorSettings';
import { exportRelease } from './bundles';

describe.each(['ios', 'android', 'web'])('the %s release', (platform) => {
  let release;
  beforeAll(async () => {
    release = await exportRelease(platform);
  }, 900_000);

  test('holds nothing from dev/ or test/', () => {
    expect(release.sources).toContain('/adapters/cloud.ts');
    expect(release.sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
    expect(
      [DEMO_PASSWORD, DEMO_PARENT.email, PROJECT_ID].filter((word) => release.code.includes(word)),
    ).toEqual([]);
  });

  test('ships one icon font and only the weights in use', () => {
    const fonts = release.sources
      .filter((source) => source.endsWith('.ttf'))
      .map((source) => source.split('/').at(-1));
    expect(fonts.sort()).toEqual([
      'DMSans_400Regular.ttf',
      'DMSans_500Medium.ttf',
      'DMSans_700Bold.ttf',
      'Fraunces_700Bold.ttf',
      'MaterialCommunityIcons.ttf',
    ]);
  });

  if (platform === 'web') {
    test('draws its first screen with under 1.2 MB of JavaScript', () => {
      expect(release.firstScreenKb()).toBeGreaterThan(0);
      expect(release.firstScreenKb()).toBeLessThan(1200);
    });
  } else {
    test('holds the Bluetooth link', () => {
      expect(release.sources).toContain('/adapters/sensorLink.ts');
      expect(
        release.sources.filter((source) => /react-native-ble-plx\/.*BleManager/.test(source)),
      ).toHaveLength(1);
    });
  }
});
