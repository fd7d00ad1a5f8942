import "./intl-polyfills";
import { createInstance, type i18n } from "i18next";
import { LANGUAGES, type Language } from "./language";
import { RESOURCES } from "./resources";

/** Returns an instance that is ready at once; `changeLanguage` also takes effect synchronously. */
export function createI18n(initialLanguage: Language): i18n {
  const resources = LANGUAGES.map((language) => [language, { translation: RESOURCES[language] }]);
  const instance = createInstance();
  void instance.init({
    lng: initialLanguage,
    fallbackLng: "en",
    resources: Object.fromEntries(resources),
    initAsync: false,
    // Values come from content hosts: they are never HTML, and never translation markup.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
