import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import type { Language } from "@/i18n/language";
import type { Settings } from "@/settings/settings";
import { serializeSettings, SETTINGS_STORAGE_KEY } from "@/settings/settings-store";
import { CONDITIONS_STORAGE_KEY, type Conditions } from "../../dev/preview/conditions";
import { createAppDriver, type AppDriver } from "./app-driver";
import { VARIANTS, type Variant } from "./variants";

/** The app's date at launch. */
export const LAUNCH_DATE = new Date("2027-03-15T10:00:00Z");

/** The first request to a development server waits for the bundle. */
const NAVIGATION_TIMEOUT_MS = 120_000;

/** A returning user in front of a shelf without labels. */
const BASE_SETTINGS: Partial<Settings> = { onboardingDone: true };
const BASE_CONDITIONS: Partial<Conditions> = {
  permission: "granted",
  detector: "scripted",
  packs: [],
  delayMs: 0,
  isSoundOn: false,
  pausedClockDate: LAUNCH_DATE.toISOString(),
};

export interface LaunchSetup {
  /** The first route. Default `/`. */
  path?: string;
  settings?: Partial<Settings>;
  conditions?: Partial<Conditions>;
  /** Returns further stored values by key. */
  getStorage?(language: Language): Record<string, string>;
}

export interface PreviewPage {
  page: Page;
  /** Loads the app anew, with nothing left of an earlier launch. */
  launchApp(setup: LaunchSetup, variant?: Variant): Promise<AppDriver>;
}

function getStoredValues(setup: LaunchSetup, variant: Variant) {
  const { language } = variant;
  const settings = { ...BASE_SETTINGS, ...variant.settings, ...setup.settings };
  const conditions = {
    ...BASE_CONDITIONS,
    localeTags: [language],
    ...variant.conditions,
    ...setup.conditions,
  };
  return {
    local: { [SETTINGS_STORAGE_KEY]: serializeSettings(settings), ...setup.getStorage?.(language) },
    session: { [CONDITIONS_STORAGE_KEY]: JSON.stringify(conditions) },
  };
}

export async function openPreviewPage(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<PreviewPage> {
  const page = await browser.newPage({ timezoneId: "UTC", ...options });
  // Keeps a development server's Fast Refresh from reloading the page.
  await page.routeWebSocket(/./, () => {});
  const devTools = await page.context().newCDPSession(page);

  return {
    page,
    async launchApp(setup, variant = VARIANTS.light) {
      await page.setViewportSize(variant.viewport);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: variant.insets });
      const storageScript = await page.addInitScript(
        ({ local, session }) => {
          localStorage.clear();
          Object.assign(localStorage, local);
          Object.assign(sessionStorage, session);
        },
        getStoredValues(setup, variant),
      );
      try {
        await page.goto(setup.path ?? "/", { timeout: NAVIGATION_TIMEOUT_MS });
      } finally {
        await storageScript.dispose();
      }
      const app = createAppDriver(page, variant.language);
      await app.waitForStart();
      return app;
    },
  };
}
