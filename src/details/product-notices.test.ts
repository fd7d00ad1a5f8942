import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import {
  createCode,
  createProduct,
  createResolvedProduct,
  createSection,
} from "../../test/history/product-builders";
import { getProductNotices } from "./product-notices";

const LATE_EVENING = new Date(2027, 2, 15, 23, 59);

function getNotices(overrides, { language = "en", allergenAlerts = [], origin = "scan" } = {}) {
  const context = { i18n: createI18n(language), allergenAlerts, origin, now: LATE_EVENING };
  return getProductNotices(createResolvedProduct(overrides), context);
}

function getTexts(overrides, options) {
  return getNotices(overrides, options).map(({ text }) => text);
}

function getSpokenTexts(overrides, options) {
  return getNotices(overrides, options).flatMap(({ text, isSpokenWithName }) =>
    isSpokenWithName ? [text] : [],
  );
}

function createIngredients(text, overrides = {}) {
  return {
    product: createProduct({ sections: [createSection("ingredients", text)], ...overrides }),
  };
}

function createPackDates(packDates) {
  return { code: createCode({ packDates: { useBy: null, bestBefore: null, ...packDates } }) };
}

it("has nothing to add to a fresh product under default settings", () => {
  expect(getNotices({})).toEqual([]);
});

it("puts allergens first, then the date, changes, host, note, saved copy and language", () => {
  const overrides = {
    ...createPackDates({ useBy: "2027-03-01" }),
    changes: { allergens: true, warnings: true },
    conflictingHost: "other.example.org",
    note: "Top shelf",
    isSavedCopy: true,
  };
  const notices = getNotices(overrides, { language: "de", allergenAlerts: ["gluten"] });
  expect(notices.map(({ kind }) => kind)).toEqual([
    "allergen_contains",
    "use_by_passed",
    "allergens_changed",
    "warnings_changed",
    "other_host",
    "note",
    "saved_copy",
    "fallback_language",
  ]);
});

describe("allergens", () => {
  const biscuit = createIngredients("Wheat flour, whey, sugar. May contain peanuts.");

  it("names the user's matches by level, with the label's words", () => {
    expect(getNotices(biscuit, { allergenAlerts: ["peanuts", "milk"] })).toMatchObject([
      { text: "Contains milk", severity: "danger", matchedTerms: ["whey"] },
      { text: "May contain peanuts", severity: "danger", matchedTerms: ["peanuts"] },
    ]);
  });

  it("says that an allergen is not mentioned", () => {
    expect(getSpokenTexts(biscuit, { allergenAlerts: ["eggs", "fish"] })).toEqual([
      "Not mentioned: eggs and fish",
    ]);
  });

  it("shows, but does not speak, what is not mentioned after a match", () => {
    const options = { allergenAlerts: ["eggs", "milk"] };
    expect(getTexts(biscuit, options)).toEqual(["Contains milk", "Not mentioned: eggs"]);
    expect(getSpokenTexts(biscuit, options)).toEqual(["Contains milk"]);
  });

  it("attributes a free-from claim to the label", () => {
    const product = createIngredients("Rice. Gluten-free.");
    expect(getSpokenTexts(product, { allergenAlerts: ["gluten"] })).toEqual([
      "Labelled free from gluten",
    ]);
  });

  it("says that there is no information", () => {
    const product = createProduct({ sections: [] });
    expect(getSpokenTexts({ product }, { allergenAlerts: ["milk"] })).toEqual([
      "No information on milk",
    ]);
  });

  it("says that another language could not be checked", () => {
    const product = createIngredients("Mjölk, vetemjöl", { language: "sv" });
    expect(getSpokenTexts(product, { allergenAlerts: ["milk"] })).toContain(
      "Could not check for milk in this language",
    );
  });

  it("speaks an incomplete check after a match, and does not repeat a free-from claim", () => {
    const product = createIngredients("Rice, whey. Gluten-free.", {
      unreadableSections: [{ key: "allergens", title: "Allergens" }],
    });
    expect(getSpokenTexts(product, { allergenAlerts: ["gluten", "milk"] })).toEqual([
      "Contains milk",
      "Could not check for gluten. Part of the label is unreadable",
    ]);
  });
});

describe("pack dates", () => {
  it("shows, but does not speak, a use-by date until the end of its day", () => {
    expect(getNotices(createPackDates({ useBy: "2027-03-15" }))).toMatchObject([
      { text: "Use by 15 March 2027", isSpokenWithName: false },
    ]);
  });

  it("speaks a passed use-by date", () => {
    expect(getSpokenTexts(createPackDates({ useBy: "2027-03-14" }))).toEqual([
      "Use-by date passed on 14 March 2027",
    ]);
  });

  it("gives no warning for a passed best-before date", () => {
    expect(getNotices(createPackDates({ bestBefore: "2026-01-31" }))).toMatchObject([
      { text: "Best before 31 January 2026", severity: "info" },
    ]);
  });

  it("attributes the date to the last scanned pack in History", () => {
    expect(getTexts(createPackDates({ useBy: "2027-04-01" }), { origin: "history" })).toEqual([
      "Last scanned pack: use by 1 April 2027",
    ]);
  });
});

it.each([
  ["en", "de", "Auf Englisch angezeigt"],
  ["sv", "en", "Shown in Swedish"],
  ["cy", "en", "Shown in another language (cy)"],
])("names content in %s for a user of %s", (contentLanguage, language, expectedText) => {
  const product = createProduct({ language: contentLanguage });
  expect(getSpokenTexts({ product }, { language })).toEqual([expectedText]);
});

it("dates a saved copy", () => {
  expect(getTexts({ isSavedCopy: true })).toEqual(["Saved copy from 12 March 2027"]);
});

it("names both hosts when they differ", () => {
  const [text] = getSpokenTexts({ conflictingHost: "maker.example.org" });
  expect(text).toMatch(/packs\.example\.com.*maker\.example\.org/);
});

it("does not read a note as translation markup", () => {
  const note = "$t(details.stop) {{note}} <b>";
  expect(getSpokenTexts({ note })).toEqual([`Your note: ${note}`]);
});
