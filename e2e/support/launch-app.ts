import type { Page } from "@playwright/test";
import type { Language } from "@/i18n/language";
import type { Settings } from "@/settings/settings";
import { serializeSettings, SETTINGS_STORAGE_KEY } from "@/settings/settings-store";
import { CONDITIONS_STORAGE_KEY, type Conditions } from "../../dev/preview/conditions";
import { createAppDriver, type AppDriver } from "./app-driver";
import { VARIANTS, type Variant } from "./variants";

/** The page's date at launch. */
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
};

export interface LaunchSetup {
  /** The first route. Default `/`. */
  path?: string;
  settings?: Partial<Settings>;
  conditions?: Partial<Conditions>;
  /** Returns further stored values by key. */
  getStorage?(language: Language): Record<string, string>;
}

export async function launchApp(
  page: Page,
  setup: LaunchSetup,
  variant: Variant = VARIANTS.light,
): Promise<AppDriver> {
  const { language, insets } = variant;
  const settings = { ...BASE_SETTINGS, ...variant.settings, ...setup.settings };
  const conditions = {
    ...BASE_CONDITIONS,
    localeTags: [language],
    ...variant.conditions,
    ...setup.conditions,
  };
  await page.addInitScript(
    ({ conditionsKey, conditionsJson, storage }) => {
      // A reload keeps what the app has stored since.
      if (sessionStorage.getItem(conditionsKey) !== null) return;
      sessionStorage.setItem(conditionsKey, conditionsJson);
      for (const [key, value] of Object.entries(storage)) localStorage.setItem(key, value);
    },
    {
      conditionsKey: CONDITIONS_STORAGE_KEY,
      conditionsJson: JSON.stringify(conditions),
      storage: {
        [SETTINGS_STORAGE_KEY]: serializeSettings(settings),
        ...setup.getStorage?.(language),
      },
    },
  );
  // Keeps a development server's Fast Refresh from reloading the page.
  await page.routeWebSocket(/./, () => {});
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.clock.pauseAt(LAUNCH_DATE);
  await page.goto(setup.path ?? "/", { timeout: NAVIGATION_TIMEOUT_MS });

  const app = createAppDriver(page, language);
  await app.waitForStart();
  return app;
}
