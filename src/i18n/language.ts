export const LANGUAGES = ["en", "fr", "de", "it", "es", "nl", "pt"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the lower-case primary subtag: `de` for `de-CH` or `DE_ch`. */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.trim().toLowerCase().split(/[-_]/)[0];
}

/** Returns the app language that `languageTag` selects, or null if the app lacks it. */
export function findLanguage(languageTag: string): Language | null {
  const primaryLanguage = getPrimaryLanguage(languageTag);
  return LANGUAGES.find((language) => language === primaryLanguage) ?? null;
}

/** Returns the first supported language of the system's preference list, else English. */
export function selectSystemLanguage(localeTags: readonly string[]): Language {
  return localeTags.map(findLanguage).find((language) => language !== null) ?? "en";
}

/** Returns the app language of an i18next instance, whose `language` has the type `string`. */
export function getAppLanguage(i18n: { language: string }): Language {
  return selectSystemLanguage([i18n.language]);
}
