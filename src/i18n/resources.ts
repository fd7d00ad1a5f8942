import type { Language } from "./language";
import { de } from "./locales/de/resource";
import { en } from "./locales/en/resource";
import { es } from "./locales/es/resource";
import { fr } from "./locales/fr/resource";
import { it } from "./locales/it/resource";
import { nl } from "./locales/nl/resource";
import { pt } from "./locales/pt/resource";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES: Record<Language, typeof en> = { en, fr, de, it, es, nl, pt };
