import { execFile } from "node:child_process";
import { mkdtempSync, realpathSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

export function createTemporaryDirectory() {
  return realpathSync(mkdtempSync(path.join(os.tmpdir(), "packvoice-")));
}

async function runExpoBinary(name: string, args: string[], cwd: string) {
  const binaryPath = path.join(PROJECT_ROOT, "node_modules/expo/bin", name);
  const env = {
    ...process.env,
    // Vitest sets "test", which would turn off Bundle Mode.
    NODE_ENV: "production",
    APP_VARIANT: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  const { stdout } = await promisify(execFile)(process.execPath, [binaryPath, ...args], {
    cwd,
    env,
  });
  return stdout;
}

export async function runExpo(args: string[], cwd = PROJECT_ROOT) {
  await runExpoBinary("cli", args, cwd);
}

async function runAutolinking(command: string, platform: "android" | "ios") {
  const args = [command, "--platform", platform, "--json"];
  return JSON.parse(await runExpoBinary("autolinking", args, PROJECT_ROOT));
}

/** Returns the Expo modules that Gradle compiles in place of their prebuilt libraries. */
export async function getAndroidSourceBuilds() {
  const { configuration } = await runAutolinking("resolve", "android");
  return configuration?.buildFromSource ?? [];
}

/** Returns the directory of every package that a native build links, by package name. */
export async function getLinkedPackageDirectories(platform: "android" | "ios") {
  const [expoModules, reactNativeConfig] = await Promise.all(
    ["search", "react-native-config"].map((command) => runAutolinking(command, platform)),
  );
  return {
    "react-native": reactNativeConfig.reactNativePath,
    ...Object.fromEntries([
      ...Object.entries(expoModules).map(([name, entry]) => [name, entry.path]),
      ...Object.entries(reactNativeConfig.dependencies).map(([name, entry]) => [name, entry.root]),
    ]),
  };
}
