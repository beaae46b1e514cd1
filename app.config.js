const { withEntitlementsPlist } = require('expo/config-plugins');

const BRAND_BLUE = '#1565C0';

// Declared by Expo's template, or by push, badge, referrer and biometric libraries in its modules.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// expo-notifications always adds this. Legroom's notifications are all local.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = {
  name: 'Legroom',
  slug: 'legroom',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',

  ios: {
    bundleIdentifier: 'app.legroom',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },

  android: {
    package: 'app.legroom',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-foreground.png',
      backgroundColor: BRAND_BLUE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },

  plugins: [
    // Listed first, so that it runs last.
    withoutRemotePush,
    'expo-background-task',
    ['expo-font', { fonts: ['./assets/fonts'] }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification.png',
        color: BRAND_BLUE,
        sounds: ['./assets/sounds/chime.wav'],
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 160,
        backgroundColor: '#FEFEFE',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
};
