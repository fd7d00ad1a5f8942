import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./e2e/support/chromium";
import { getContextOptions, VARIANTS } from "./e2e/support/variants";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: "./e2e/global-setup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  reporter: "list",
  use: {
    ...getContextOptions(VARIANTS.light),
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
