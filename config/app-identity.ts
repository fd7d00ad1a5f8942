import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";

/** Each variant has its own identifier and scheme, so that both can be installed on one phone. */
const VARIANTS = {
  production: { name: "PackVoice", identifier: "org.packvoice.app", scheme: "packvoice" },
  development: {
    name: "PackVoice Dev",
    identifier: "org.packvoice.app.dev",
    scheme: "packvoice-dev",
  },
};

export type AppVariant = keyof typeof VARIANTS;

/** Parses the `APP_VARIANT` environment variable. Unset or empty selects production. */
export function parseAppVariant(value: string | undefined): AppVariant {
  const variant = value?.trim().toLowerCase() || "production";
  if (variant !== "production" && variant !== "development") {
    throw new Error(`APP_VARIANT must be "production" or "development", received "${value}".`);
  }
  return variant;
}

/** Returns the part of the app config that both project roots share. */
export function createAppIdentity(variant: AppVariant): ExpoConfig {
  const { name, identifier, scheme } = VARIANTS[variant];
  return {
    name,
    slug: "packvoice",
    version,
    scheme,
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: identifier },
    android: { package: identifier },
  };
}
