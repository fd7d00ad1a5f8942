// Expo compiles only this file; tsx compiles its imports.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createAppIdentity } from "../config/app-identity";

/** This root only serves JavaScript. The native project is generated from ../app.config.ts. */
const config: ExpoConfig = {
  ...createAppIdentity("development"),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};

export default config;
