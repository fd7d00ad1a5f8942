import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import {
  createCode,
  createProduct,
  createResolvedProduct,
  createSection,
} from "../../test/history/product-builders";
import { createDetailsContent, getReadingSteps } from "./details-content";
import { getDisplayedSections, getLineText, takeLines } from "./displayed-sections";

const NO_INFORMATION = "No allergen information provided. This does not mean allergen-free.";
const UNREADABLE = "This section could not be read in full. Information may be missing.";
const english = createI18n("en");

function getOutline(overrides) {
  const sections = getDisplayedSections(createProduct(overrides), english);
  return sections.map(({ title, lines }) => [title.text].concat(lines.map(getLineText)));
}

function getUtterances(overrides, { i18n = english, allergenAlerts = [] } = {}) {
  const context = { i18n, allergenAlerts, origin: "scan", now: new Date(2027, 2, 15) };
  const content = createDetailsContent(createResolvedProduct(overrides), context);
  return getReadingSteps(content, i18n).map(({ utterance }) => utterance);
}

describe("a missing allergen section", () => {
  it.each(["food", "drink", "other"])("is stated for %s, in its usual position", (category) => {
    const sections = [createSection("ingredients", "Apples"), createSection("storage", "Chill")];
    expect(getOutline({ category, sections })).toEqual([
      ["Ingredients", "Apples"],
      ["Allergens", NO_INFORMATION],
      ["Storage", "Chill"],
    ]);
  });

  it.each(["household", "personal_care", "medicine"])("is not stated for %s", (category) => {
    expect(getOutline({ category, sections: [] })).toEqual([]);
  });

  it.each([[""], [[]]])("includes one whose body is %j", (body) => {
    expect(getOutline({ sections: [createSection("allergens", body)] })).toEqual([
      ["Allergens", NO_INFORMATION],
    ]);
  });

  it("is replaced by the structured statements", () => {
    const declaredAllergens = [
      { allergen: "gluten", level: "free_from" },
      { allergen: "milk", level: "contains" },
    ];
    expect(getOutline({ sections: [], declaredAllergens })).toEqual([
      ["Allergens", "Contains milk", "Labelled free from gluten"],
    ]);
  });
});

describe("an unreadable section", () => {
  const unreadableSections = [{ key: "allergens", title: "Allergens" }];

  it("is reported under its heading", () => {
    expect(getOutline({ sections: [], unreadableSections })).toEqual([["Allergens", UNREADABLE]]);
  });

  it("is reported ahead of its readable part", () => {
    expect(getOutline({ unreadableSections })).toEqual([
      ["Allergens", UNREADABLE, "Contains gluten"],
    ]);
  });
});

it("splits a long paragraph without losing or breaking a word", () => {
  const words = fc.array(fc.stringMatching(/^[a-z]{1,20}[.,]?$/), {
    minLength: 300,
    maxLength: 600,
  });
  const property = fc.property(words, (bodyWords) => {
    const body = bodyWords.join(" ");
    const [[, ...lines]] = getOutline({ sections: [createSection("allergens", body)] });
    expect(lines.join(" ")).toBe(body);
    expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(1200);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it("cuts the sections to a line count", () => {
  const sections = ["allergens", "usage", "storage"].map((key) => createSection(key, ["a", "b"]));
  const taken = takeLines(getDisplayedSections(createProduct({ sections }), english), 3);
  expect(taken.map(({ lines }) => lines.length)).toEqual([2, 1]);
});

describe("Read all", () => {
  it("speaks the whole screen in its order", () => {
    const sections = [
      createSection("ingredients", "Oats, whey\n\nPacked in Leeds"),
      createSection("allergens", ["Gluten"]),
      {
        key: "nutrition",
        title: "Nutrition",
        kind: "table",
        body: [{ label: "Fat", value: "7 g" }],
      },
    ];
    const code = createCode({ packDates: { useBy: null, bestBefore: "2027-06-30" } });
    const overrides = { code, product: createProduct({ sections }), note: "Top shelf" };
    const utterances = getUtterances(overrides, { allergenAlerts: ["milk"] });
    expect(utterances.map(({ text }) => text).join(" | ")).toBe(
      "Rolled oats | Contains milk | On the label: | whey | Food | Mill Lane | 500 g | " +
        "Best before 30 June 2027 | Your note: Top shelf | Ingredients | Oats, whey | " +
        "Packed in Leeds | Allergens | Gluten | Nutrition | Fat: 7 g | Source: packs.example.com",
    );
  });

  it("speaks content and the app's words each in their own language", () => {
    const sections = [{ ...createSection("ingredients", "Avoine"), language: "fr" }];
    const product = createProduct({ brand: "", packSize: "", sections });
    const utterances = getUtterances({ product }, { i18n: createI18n("de") });
    expect(utterances.map(({ language, text }) => `${language} ${text}`)).toEqual([
      "en Rolled oats",
      "de Lebensmittel",
      "de Auf Englisch angezeigt",
      "en Ingredients",
      "fr Avoine",
      "de Allergene",
      "de Keine Angaben zu Allergenen. Das bedeutet nicht, dass das Produkt allergenfrei ist.",
      "de Quelle: packs.example.com",
    ]);
  });
});
