const path = require("node:path");
const { createMetroConfig } = require("../config/create-metro-config");

const config = createMetroConfig(__dirname);
config.watchFolders = ["src", "assets", "node_modules"].map((directory) =>
  path.resolve(__dirname, "..", directory),
);
config.resolver.assetExts.push("woff2");

module.exports = config;
