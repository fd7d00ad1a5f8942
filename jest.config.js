/** Packages that ship ES modules or Flow, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@formatjs",
  "lucide-react-native",
  "standard-navigation",
  "qr/",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    setupFiles: ["<rootDir>/test/support/jest-setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The source, as Metro resolves it. The worklets plugin cannot process the CommonJS build.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    // lucide ships .mjs files, which the preset's pattern does not match.
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, a worker's first test transforms the whole app.
  testTimeout: 300_000,
};
