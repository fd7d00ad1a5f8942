import { describe, expect, test } from "vitest";
import { createI18n } from "./create-i18n";
import { LANGUAGES } from "./language";
import { RESOURCES } from "./resources";

function flattenResource(resource, prefix = "") {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = flattenResource(RESOURCES[language]).map(([key, text]) => [
    key,
    (text.match(/{{[^}]*}}/g) ?? []).sort(),
  ]);
  return Object.fromEntries(entries);
}

describe.each(LANGUAGES)("%s", (language) => {
  test("has the keys and placeholders of English", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });

  test("has no empty text and no soft hyphen", () => {
    const entries = flattenResource(RESOURCES[language]);
    expect(entries.filter(([, text]) => text === "" || text.includes("\u00ad"))).toEqual([]);
  });
});

test.each(["$t(common.back)", "{{version}}", "<b>&amp;</b>", "$& $1"])(
  "the value %s is interpolated as text",
  (version) => {
    expect(createI18n("en").t("settings.about.version", { version })).toBe(`Version ${version}`);
  },
);
