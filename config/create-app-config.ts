import type { ExpoConfig } from "expo/config";
import { LANGUAGES } from "../src/i18n/language";
import { THEMES } from "../src/styles/themes";
import { createAppIdentity, type AppVariant } from "./app-identity";
import { CAMERA_PERMISSION_TEXT } from "./camera-permission-text";
import { withAsyncStorageSize } from "./plugins/with-async-storage-size";
import { withDisabledUrlCache } from "./plugins/with-disabled-url-cache";

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

/** 500 products of 100 KB are 50 MB. The rest covers JSON escaping and SQLite's overhead. */
const ASYNC_STORAGE_SIZE_MB = 200;

const ANDROID_PERMISSIONS = ["CAMERA", "INTERNET", "VIBRATE"];

/** Requested by Expo's template or a library's manifest, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "SYSTEM_ALERT_WINDOW",
  // expo-file-system, which the expo package depends on.
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  // expo-audio, for routing to the earpiece.
  "MODIFY_AUDIO_SETTINGS",
  // Media3 under expo-audio, for streaming and background playback.
  "ACCESS_NETWORK_STATE",
  "WAKE_LOCK",
];

function getQualifiedPermission(name: string): string {
  return `android.permission.${name}`;
}

function createPlugins(variant: AppVariant): ExpoConfig["plugins"] {
  return [
    "expo-router",
    ["expo-dev-client", { addGeneratedScheme: variant === "development" }],
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        backgroundColor: THEMES.light.colors.page,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: THEMES.dark.colors.page,
        },
        imageWidth: 288,
      },
    ],
    [
      "expo-build-properties",
      {
        // The debug manifest overrides this, so a development build still reaches Metro.
        android: { usesCleartextTraffic: false },
        // The iOS 27 SDK requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ];
}

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const identity = createAppIdentity(variant);
  const config: ExpoConfig = {
    ...identity,
    platforms: ["ios", "android"],
    icon: "./assets/images/icon.png",
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXT[language] } },
      ]),
    ),
    ios: {
      ...identity.ios,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSCameraUsageDescription: CAMERA_PERMISSION_TEXT.en,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: variant === "development",
        },
        RCTAsyncStorageExcludeFromBackup: true,
      },
      privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
    },
    android: {
      ...identity.android,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      permissions: ANDROID_PERMISSIONS.map(getQualifiedPermission),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(getQualifiedPermission),
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/monochrome-icon.png",
        backgroundColor: THEMES.light.colors.accent,
      },
    },
    plugins: createPlugins(variant),
  };
  return withDisabledUrlCache(withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB));
}
