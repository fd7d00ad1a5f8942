const path = require("node:path");

const SOURCE_DIRECTORY = path.resolve(__dirname, "../src");

/**
 * In Bundle Mode, a worklet runs as bytecode and can import modules. It can call a relative import
 * only if its own file is under one of `relativePaths`.
 */
const BUNDLE_MODE_OPTIONS = {
  bundleMode: true,
  importForwarding: { relativePaths: ["src/services/device"] },
};

/** Returns the Babel config of the Expo project at `projectRoot`. */
function createBabelConfig(api, projectRoot) {
  // Jest and the browser have one JavaScript runtime, so there is no worklet bundle to load.
  const isTest = api.env("test");
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    // The preset would add the worklets plugin a second time, without its options.
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [
      [
        "react-native-unistyles/plugin",
        {
          root: path.relative(projectRoot, SOURCE_DIRECTORY),
          // Covers the components in dev/, which are outside `root`.
          autoProcessImports: ["react-native"],
        },
      ],
      ["react-native-worklets/plugin", isTest || isWeb ? {} : BUNDLE_MODE_OPTIONS],
    ],
  };
}

module.exports = { createBabelConfig };
