const fs = require("node:fs");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { getBundleModeMetroConfig } = require("react-native-worklets/bundleMode");

/**
 * A reinstall deletes the worklet modules that Babel has generated inside react-native-worklets.
 * Cached transforms still import them, so the cache must not outlive the installation.
 */
function getWorkletsInstallTimeMs() {
  const packageDirectory = path.dirname(require.resolve("react-native-worklets/package.json"));
  return fs.statSync(path.join(packageDirectory, ".worklets", "dummy.md")).ctimeMs;
}

/** Returns the Metro config of the Expo project at `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.cacheVersion = `worklets-${getWorkletsInstallTimeMs()}`;
  // This also enables inline requires: only a bare `import "x"` is evaluated eagerly.
  return getBundleModeMetroConfig(config);
}

module.exports = { createMetroConfig };
