import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Platform } from 'react-native';

type Named = { $: Record<string, string> };
interface Introspected {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': Named[] } } };
    };
  };
}

/** Runs the config plugins, as a build does, and gives the native files that they would write. */
async function introspect(settings: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );
  return (JSON.parse(stdout) as Introspected)._internal.modResults;
}

// One run of the plugins covers both systems, so each preset takes one kind of build.
if (Platform.OS === 'ios') {
  test('the plain build asks only for the permissions that the app uses', async () => {
    const { ios, android } = await introspect({
      EXPO_PUBLIC_SERVER_URL: 'https://swapshelf.example',
    });

    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // The development client's; its build step removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
    expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);

    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:swapshelf.example',
    ]);
    expect(JSON.stringify(android.manifest)).toContain('"android:host":"swapshelf.example"');
    expect(ios.infoPlist).not.toHaveProperty('GADApplicationIdentifier');
  });
} else {
  test('an AdMob build carries its app ids and measures nothing before consent', async () => {
    const { ios, android } = await introspect({
      BANNERS: 'admob',
      ADMOB_IOS_APP_ID: 'ca-app-pub-1~1',
      ADMOB_ANDROID_APP_ID: 'ca-app-pub-1~2',
    });
    expect(ios.infoPlist).toMatchObject({
      GADApplicationIdentifier: 'ca-app-pub-1~1',
      GADDelayAppMeasurementInit: true,
    });
    expect(JSON.stringify(android.manifest)).toContain('ca-app-pub-1~2');
  });

  test('an AdMob build without app ids is refused by name', async () => {
    await expect(introspect({ BANNERS: 'admob' })).rejects.toThrow('ADMOB_ANDROID_APP_ID');
  });
}
