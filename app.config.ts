import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.trailmark.app';
const PRIMARY_COLOR = '#5B21B6';
const LIGHT_BACKGROUND_COLOR = '#F5F3FF';
const DARK_BACKGROUND_COLOR = '#0D0D1F';

/** The required-reason APIs that React Native, Expo and AsyncStorage call. */
const REASON_BY_API_CATEGORY = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** `OtherDataTypes` is the birth date; `OtherUserContent` is the progress records and notes. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherUserContent',
  'OtherDataTypes',
];

const config: ExpoConfig = {
  name: 'Trailmark',
  slug: 'trailmark',
  scheme: 'trailmark',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/images/splash.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-background-task',
    // The text is English, and the grid and trail are drawn from left to right.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    ['./plugins/with-async-storage-size', { sizeInMegabytes: 256 }],
    './plugins/with-data-extraction-rules',
  ],
};

export default config;
