import type { Language } from "@/i18n/language";
import type { Settings } from "@/settings/settings";
import type { Conditions } from "../../dev/preview/conditions";

/** A phone, and the user's preferences on it. */
export interface Variant {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  language: Language;
  settings?: Partial<Settings>;
  conditions?: Partial<Conditions>;
}

const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALLEST_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS = {
  light: { ...STANDARD_PHONE, language: "en" },
  dark: { ...STANDARD_PHONE, language: "en", conditions: { colorScheme: "dark" } },
  "yellow-on-black": { ...STANDARD_PHONE, language: "en", settings: { theme: "yellowOnBlack" } },
  "german-large": { ...SMALLEST_PHONE, language: "de", conditions: { fontScale: 3.57 } },
} satisfies Record<string, Variant>;
