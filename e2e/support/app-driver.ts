import type { Locator, Page } from "@playwright/test";
import { createI18n } from "@/i18n/create-i18n";
import type { Language } from "@/i18n/language";
import { selectTranslation } from "../../dev/fakes/fake-content-client";
import type { Conditions } from "../../dev/preview/conditions";
import type { Output } from "../../dev/preview/output";
import { SAMPLE_PRODUCTS, type SampleProductKey } from "../../dev/samples/sample-catalog";

type Role = Parameters<Page["getByRole"]>[0];

const POLL_INTERVAL_MS = 100;
/** Real time, with room for a slow machine. */
const WAIT_TIMEOUT_MS = 30_000;

/**
 * Operates the app as a user does. The app's clock is paused and moves only in these methods, so
 * the speed of the machine does not change what the app does.
 */
export function createAppDriver(page: Page, language: Language) {
  /** Advances the app's clock, running its timers and camera frames. */
  function advanceTime(durationMs: number): Promise<void> {
    return page.evaluate((value) => window.packVoicePreview.advanceTime(value), durationMs);
  }

  async function waitUntil(description: string, predicate: () => Promise<boolean>): Promise<void> {
    const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await predicate())) {
      if (Date.now() > deadlineMs) throw new Error(`Timeout while waiting for ${description}`);
      await advanceTime(POLL_INTERVAL_MS);
    }
  }

  /** Returns the last match, since a dialog follows the screen that it covers. */
  async function waitForElement(locator: Locator): Promise<Locator> {
    const element = locator.filter({ visible: true }).last();
    await waitUntil(String(locator), () => element.isVisible());
    return element;
  }

  function getOutput(): Promise<Output> {
    return page.evaluate(() => window.packVoicePreview.getOutput());
  }

  async function getSpokenTexts(): Promise<string[]> {
    const { transcript } = await getOutput();
    return transcript
      .filter(({ channel }) => channel === "speech" || channel === "screenReader")
      .map(({ text }) => text);
  }

  async function waitForStart(): Promise<void> {
    await page.waitForFunction(() => "packVoicePreview" in window);
    await page.evaluate(async () => void (await document.fonts.ready));
    await waitUntil("the splash screen to hide", async () => (await getOutput()).isSplashHidden);
    await advanceTime(POLL_INTERVAL_MS);
  }

  /** Prefers an exact name, so that "Close" does not press "Close all". */
  async function findControl(name: string | RegExp, role: Role): Promise<Locator> {
    const partialMatch = await waitForElement(page.getByRole(role, { name }));
    const exactMatch = page.getByRole(role, { name, exact: true }).last();
    return (await exactMatch.isVisible()) ? exactMatch : partialMatch;
  }

  return {
    page,
    language,
    t: createI18n(language).t,
    advanceTime,
    waitUntil,
    waitForStart,
    getOutput,
    getSpokenTexts,
    getProductName: (key: SampleProductKey) =>
      selectTranslation(SAMPLE_PRODUCTS[key], language).name,
    /** Waits for a visible element that contains `text`. */
    waitForText: (text: string | RegExp) => waitForElement(page.getByText(text)),
    async waitForSpeech(text: string) {
      await waitUntil(`speech that contains "${text}"`, async () =>
        (await getSpokenTexts()).some((spokenText) => spokenText.includes(text)),
      );
    },
    async setConditions(changes: Partial<Conditions>) {
      await page.evaluate((value) => window.packVoicePreview.setConditions(value), changes);
      await advanceTime(POLL_INTERVAL_MS);
    },
    /** Waits for the control whose accessible name contains `name`, and presses it. */
    async press(name: string | RegExp, role: Role = "button") {
      await (await findControl(name, role)).click({ timeout: WAIT_TIMEOUT_MS });
      await advanceTime(POLL_INTERVAL_MS);
    },
    async fill(label: string, text: string) {
      const fields = page.getByLabel(label).and(page.locator("input, textarea"));
      await (await waitForElement(fields)).fill(text);
      await advanceTime(POLL_INTERVAL_MS);
    },
    /** Starts the app again, keeping its storage and the conditions. */
    async restart() {
      await page.goto("/");
      await waitForStart();
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
