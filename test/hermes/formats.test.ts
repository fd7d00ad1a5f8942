import path from "node:path";
import { runInNewContext } from "node:vm";
import { beforeAll, expect, test, vi } from "vitest";
import { LANGUAGES } from "@/i18n/language";
import { runOnHermes } from "../../scripts/hermes/run-on-hermes";
import { formatSamples } from "./format-samples";

const BUNDLE_TIMEOUT_MS = 180_000;

let hermesSamples;

/** The app's polyfills have replaced this context's Intl. A new context has Node's own ICU. */
function createIcuIntl() {
  const intl = runInNewContext("Intl");
  // The app's Portuguese is European, and ICU's "pt" is Brazilian.
  intl.PluralRules = class extends intl.PluralRules {
    constructor(language, options) {
      super(language === "pt" ? "pt-PT" : language, options);
    }
  };
  return intl;
}

beforeAll(async () => {
  vi.stubGlobal("Intl", createIcuIntl());
  const modulePath = path.join(__dirname, "formats-entry.ts");
  hermesSamples = await runOnHermes({ modulePath, entry: formatSamples, input: LANGUAGES });
}, BUNDLE_TIMEOUT_MS);

test.each(LANGUAGES)("Hermes with the polyfills formats %s as Node's ICU does", (language) => {
  expect(hermesSamples[language]).toEqual(formatSamples([language])[language]);
});
