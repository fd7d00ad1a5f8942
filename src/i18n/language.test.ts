import { expect, test } from "vitest";
import { selectSystemLanguage } from "./language";

test.each([
  ["pt-BR", "pt"],
  ["de-AT", "de"],
  ["nl-BE", "nl"],
  ["FR_ca", "fr"],
])("the regional locale %s selects %s", (localeTag, expectedLanguage) => {
  expect(selectSystemLanguage([localeTag])).toBe(expectedLanguage);
});

test("the first supported locale of the preference list is selected", () => {
  expect(selectSystemLanguage(["pl-PL", "it-IT", "en-GB"])).toBe("it");
});

test("English is selected when no locale is supported", () => {
  expect(selectSystemLanguage(["ja-JP"])).toBe("en");
});
