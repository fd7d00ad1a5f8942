import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { AndroidConfig } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { LANGUAGES } from "@/i18n/language";
import { CAMERA_PERMISSION_TEXT } from "../../config/camera-permission-text";
import {
  createTemporaryDirectory,
  getAndroidSourceBuilds,
  getLinkedPackageDirectories,
  PROJECT_ROOT,
  runExpo,
} from "./expo-command";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "config", "src", "assets"];

/** Media3 comes from Maven, so its manifests are not in node_modules. */
const MEDIA3_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.WAKE_LOCK",
];

const TRACKING_LIBRARY_PATTERN =
  /ml-?kit|play-services|firebase|analytics|crashlytics|datatransport|installreferrer|sentry|bugsnag|amplitude|appsflyer|expo-insights|expo-observe|expo-app-metrics/i;

const projectDirectory = createTemporaryDirectory();
let androidPackages, iosPackages;

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  const nodeModules = path.join(PROJECT_ROOT, "node_modules");
  symlinkSync(nodeModules, path.join(projectDirectory, "node_modules"), "junction");
  [androidPackages, iosPackages] = await Promise.all([
    getLinkedPackageDirectories("android"),
    getLinkedPackageDirectories("ios"),
    runExpo(["prebuild", "--no-install"], projectDirectory),
  ]);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function readManifest(filePath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;
}

function readAppManifest() {
  return readManifest(path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"));
}

/** Returns the files directly inside `subdirectories` of each package whose name matches `pattern`. */
function findPackageFiles(packages, subdirectories, pattern) {
  return Object.values(packages)
    .flatMap((root) => subdirectories.map((subdirectory) => path.join(root, subdirectory)))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => pattern.test(filePath));
}

function findTrackingLines(filePaths) {
  return filePaths
    .flatMap((filePath) => readFileSync(filePath, "utf8").split("\n"))
    .filter((line) => TRACKING_LIBRARY_PATTERN.test(line));
}

describe("the Android release", () => {
  it("has only camera, internet and vibration once the libraries' manifests are merged", async () => {
    const manifestPaths = findPackageFiles(
      androidPackages,
      ["android/src/main", "android/src/release", "ReactAndroid/src/main"],
      /AndroidManifest\w*\.xml$/,
    );
    const manifests = await Promise.all([readAppManifest(), ...manifestPaths.map(readManifest)]);
    const entries = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
    const permissions = new Set([
      ...MEDIA3_PERMISSIONS,
      ...entries.map(({ $ }) => $["android:name"]),
    ]);
    for (const { $ } of entries)
      if ($["tools:node"] === "remove") permissions.delete($["android:name"]);

    expect(manifestPaths.length).toBeGreaterThan(10);
    expect([...permissions].sort()).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it.each(["android:usesCleartextTraffic", "android:allowBackup"])("turns off %s", async (name) => {
    const { application } = await readAppManifest();
    expect(application[0].$[name]).toBe("false");
  });

  it("raises AsyncStorage's size to hold 500 products of 100 KB", () => {
    const properties = readProjectFile("android/gradle.properties");
    const sizeMb = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)[1]);
    expect(sizeMb).toBeGreaterThanOrEqual(100);
  });

  it("has an adaptive icon with a monochrome layer", () => {
    const icon = readProjectFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");
    expect(icon).toMatch(/<background .*<foreground .*<monochrome /s);
  });

  it("declares no ML Kit or analytics library", () => {
    const packages = { ...androidPackages, app: projectDirectory };
    const buildFiles = findPackageFiles(packages, ["android", "android/app"], /\.gradle(\.kts)?$/);
    // expo-dev-launcher scans QR codes with ML Kit, in the build types that `debugOnly` covers.
    const releaseLines = findTrackingLines(buildFiles).filter(
      (line) => !/^\s*debugOnly /.test(line),
    );
    expect(buildFiles.length).toBeGreaterThan(30);
    expect(releaseLines).toEqual([]);
  });

  it("keeps the speech engine when the activity is recreated", async () => {
    const modulePath = path.join(
      androidPackages["expo-speech"],
      "android/src/main/java/expo/modules/speech/SpeechModule.kt",
    );
    expect(readFileSync(modulePath, "utf8")).not.toContain("OnActivityDestroys");
    expect(await getAndroidSourceBuilds()).toContain("expo-speech");
  });

  it("keeps the development launcher's dependencies out", () => {
    expect(readProjectFile("android/gradle.properties")).not.toContain("configureInRelease");
  });
});

describe("the iOS release", () => {
  function readInfoPlist() {
    return readProjectFile("ios/PackVoice/Info.plist").replaceAll(/>\s+</g, "><");
  }

  it("asks for the camera only", () => {
    // A build phase deletes the development launcher's local network entry outside Debug.
    expect(readProjectFile("ios/PackVoice.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    );
    expect(readInfoPlist().match(/NS\w+UsageDescription|UIBackgroundModes/g)).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  it.each(LANGUAGES)("explains the camera permission in %s", (language) => {
    expect(readProjectFile(`ios/PackVoice/Supporting/${language}.lproj/InfoPlist.strings`)).toBe(
      `NSCameraUsageDescription = "${CAMERA_PERMISSION_TEXT[language]}";`,
    );
  });

  it("allows no cleartext traffic", () => {
    expect(readInfoPlist()).toContain(
      "<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/>" +
        "<key>NSAllowsLocalNetworking</key><false/></dict>",
    );
  });

  it("excludes saved data from backups", () => {
    expect(readInfoPlist()).toContain("<key>RCTAsyncStorageExcludeFromBackup</key><true/>");
  });

  it("has no URL cache", () => {
    expect(readProjectFile("ios/PackVoice/AppDelegate.swift")).toContain(
      "URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)",
    );
  });

  it("declares no ML Kit or analytics library", () => {
    const podspecs = findPackageFiles(iosPackages, [".", "ios", "apple"], /\.podspec$/);
    expect(podspecs.length).toBeGreaterThan(30);
    expect(findTrackingLines([...podspecs, path.join(projectDirectory, "ios/Podfile")])).toEqual(
      [],
    );
  });
});
