import type { Language } from "@/i18n/language";
import type { ContentRequest } from "./content-client";

export type ScannedCode = ContentRequest["code"];

/** What a response parser knows besides the body. */
export interface ParseContext {
  /** Null for a saved body, whose product then has the identifier that the body gives. */
  code: ScannedCode | null;
  requestedLanguage: Language;
  /** From the page's `lang` attribute or the `Content-Language` header. */
  documentLanguage: string | null;
}
