import { expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { formatDistance, roundDistance } from "./distance";

it.each([
  [0.02, "m", "en", "about 0.1 metres"],
  [0.44, "m", "en", "about 0.4 metres"],
  [0.96, "m", "en", "about 1 metre"],
  [1.24, "m", "en", "about 1 metre"],
  [1.26, "m", "en", "about 1.5 metres"],
  [2.2, "m", "en", "about 2 metres"],
  [0.02, "ft", "en", "about 0.5 feet"],
  [0.3, "ft", "en", "about 1 foot"],
  [0.75, "ft", "en", "about 2.5 feet"],
  [1.2, "ft", "en", "about 4 feet"],
  [2, "ft", "en", "about 7 feet"],
  [1.5, "m", "de", "etwa 1,5 Meter"],
  [1.5, "m", "fr", "environ 1,5 mètre"],
  [2, "m", "fr", "environ 2 mètres"],
  [1, "m", "it", "circa 1 metro"],
  [0.5, "m", "es", "a unos 0,5 metros"],
  [0.5, "m", "nl", "ongeveer 0,5 meter"],
  [0.5, "m", "pt", "cerca de 0,5 metros"],
  [2, "m", "pt", "cerca de 2 metros"],
])("words %d m in %s and %s as %s", (distanceM, units, language, expected) => {
  const distance = roundDistance(distanceM, units);
  expect(formatDistance(distance, units, createI18n(language))).toBe(expected);
});
