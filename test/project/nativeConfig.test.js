import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { openSync } from 'fontkit';

const introspected = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { _internal, ...config } = JSON.parse(introspected);
const { ios, android } = _internal.modResults;
const { manifest } = android.manifest;

test('iOS may be Time Sensitive, and has no push entitlement', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('iOS plays audio and refreshes in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'processing']));
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test('iOS asks for nothing but what the development client needs', () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android declares only the permissions in use', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android has no cloud backup, and has the playback service', () => {
  const [{ $, service }] = manifest.application;
  expect($['android:allowBackup']).toBe('false');
  expect(service.map((each) => each.$['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
});

test('no hosted service is configured', () => {
  expect(JSON.stringify(config)).not.toMatch(/googleServicesFile|projectId/);
});

describe.each(['Roboto-Regular', 'Roboto-Medium', 'Roboto-Bold', 'MaterialDesignIcons'])(
  'the font %s',
  (fontFamily) => {
    test('is embedded in the iOS build', () => {
      expect(ios.infoPlist.UIAppFonts).toContain(`${fontFamily}.ttf`);
    });

    test('has a PostScript name equal to its file name', () => {
      expect(openSync(`assets/fonts/${fontFamily}.ttf`).postscriptName).toBe(fontFamily);
    });
  },
);

test('the icons, the splash, the chime and the fonts exist', () => {
  const paths = new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g));
  expect([...paths].filter(existsSync)).toHaveLength(6);
});
