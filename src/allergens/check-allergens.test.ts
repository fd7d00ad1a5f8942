import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LANGUAGES } from "@/i18n/language";
import { ALLERGEN_KEYS } from "@/product/allergen";
import {
  checkProduct,
  checkText,
  createTextSection,
  formatFindings,
} from "../../test/support/allergen-check";
import { expandPatterns } from "./term-index";
import { TERM_LISTS } from "./term-lists";

function checkIngredients(body, overrides = {}) {
  return checkProduct({ sections: [createTextSection("ingredients", body)], ...overrides });
}

describe("findings", () => {
  it("keeps the label's own words for the strongest level, once each", () => {
    const report = checkIngredients("_Vollmilchpulver_, SAHNE, Sahne. Kann Molke enthalten.", {
      language: "de",
    });
    expect(report.findings).toEqual([
      { allergen: "milk", level: "contains", matchedTerms: ["Vollmilchpulver", "SAHNE"] },
    ]);
  });

  it("skips the app's own wording of structured data", () => {
    const body = ["Free from: gluten", "Milk"];
    const sections = [{ key: "allergens", title: "", kind: "list", body, generatedItemCount: 1 }];
    expect(formatFindings(checkProduct({ sections }))).toBe("+milk");
  });

  it("orders findings as the regulation does", () => {
    const { findings } = checkIngredients("Mussels, milk, wheat");
    expect(findings.map(({ allergen }) => allergen)).toEqual(["gluten", "milk", "molluscs"]);
  });

  it("takes the stronger of structured data and text", () => {
    const declaredAllergens = [
      { allergen: "milk", level: "free_from" },
      { allergen: "soy", level: "contains" },
    ];
    expect(checkIngredients("Whey. May contain soya.", { declaredAllergens }).findings).toEqual([
      { allergen: "soy", level: "contains", matchedTerms: [] },
      { allergen: "milk", level: "contains", matchedTerms: ["Whey"] },
    ]);
  });
});

describe("coverage", () => {
  it("is complete for ingredients without an allergen", () => {
    expect(checkIngredients("Apples")).toEqual({ coverage: "complete", findings: [] });
  });

  it("is complete for structured data alone, in any language", () => {
    const declaredAllergens = [{ allergen: "milk", level: "contains" }];
    expect(checkProduct({ language: "sv", declaredAllergens }).coverage).toBe("complete");
  });

  it("is no_information without an ingredient or allergen section", () => {
    const sections = [createTextSection("summary", "Crisp and light.")];
    expect(checkProduct({ sections }).coverage).toBe("no_information");
  });

  it.each([
    "",
    " - ",
    "N/A",
    "See pack.",
    "For allergens, including cereals containing gluten, see ingredients in bold.",
  ])("is no_information for the text %j", (body) => {
    expect(checkIngredients(body)).toEqual({ coverage: "no_information", findings: [] });
  });

  it.each([
    ["sv", "Råg, mjölk, salt"],
    ["en", "Mąka pszenna, cukier, mleko"],
    ["en", "Γάλα, ζάχαρη"],
    ["de", "小麦粉、砂糖"],
  ])("is unsupported_language for text declared as %s: %j", (language, body) => {
    expect(checkIngredients(body, { language }).coverage).toBe("unsupported_language");
  });

  it("is incomplete when an allergen section is unreadable, and withholds text claims", () => {
    const unreadableSections = [{ key: "allergens", title: "Allergens" }];
    const report = checkIngredients("Milk. Gluten free.", { unreadableSections });
    expect([report.coverage, formatFindings(report)]).toEqual(["incomplete", "+milk"]);
  });

  it("stays complete when an unrelated section is unreadable", () => {
    const unreadableSections = [{ key: "recycling", title: "Recycling" }];
    expect(checkIngredients("Apples", { unreadableSections }).coverage).toBe("complete");
  });
});

describe("languages", () => {
  it("checks a section in its own language", () => {
    const sections = [{ ...createTextSection("allergens", "Ei"), language: "nl" }];
    expect(formatFindings(checkProduct({ sections }))).toBe("+eggs");
  });

  it("finds no term in an unsupported language", () => {
    const report = checkIngredients("Ris, salt. Utan gluten.", { language: "sv" });
    expect(report).toEqual({ coverage: "unsupported_language", findings: [] });
  });

  it("reports findings, but not a complete check, when the language is assumed", () => {
    const report = checkIngredients("Kabeljauwfilet", { isLanguageAssumed: true });
    expect([report.coverage, formatFindings(report)]).toEqual(["unsupported_language", "+fish"]);
  });

  it.each([
    ["de-CH", "Rahm", "+milk"],
    ["de", "Zucker, Cheddar Cheese, Peanuts", "+milk +peanuts"],
    ["en", "Zucker, Vollmilchpulver, Haselnüsse", "+milk +tree_nuts"],
    ["en", "Erdnussbutter", "+peanuts"],
    ["fr", "Sucre, lait. Suiker, tarwebloem.", "+gluten +milk"],
    ["und", "Sugar, wheat flour", "+gluten"],
    ["en", "Rape seed, choco drops, pan fried", ""],
    ["es", "Pasta de cacao, azúcar", ""],
    ["es", "Cacao en polvo, azúcar. Cacau em pó, açúcar.", ""],
  ])("checks text declared as %s: %j", (language, body, expected) => {
    expect(checkText(language, "ingredients", body)).toBe(expected);
  });
});

const PREPOSITIONS = {
  en: "of with in from",
  fr: "de du au en",
  de: "mit aus in von",
  it: "di al con in",
  es: "de con en al",
  nl: "met van in uit",
  pt: "de do com em",
};

describe.each(LANGUAGES)("the %s term list", (language) => {
  const terms = ALLERGEN_KEYS.flatMap((allergen) =>
    expandPatterns(Object.values(TERM_LISTS[language].allergens[allergen]).join(","))
      .filter((pattern) => !/^~|_/.test(pattern))
      .map((pattern) => ({ allergen, text: pattern.replace(/[*=]/g, "") })),
  );

  function isHidden({ allergen, text }) {
    return !checkText(language, "ingredients", text).includes(`+${allergen}`);
  }

  it("has no term that a lookalike or marker hides", () => {
    expect(terms.filter(isHidden)).toEqual([]);
  });

  // Matching ignores spaces, so a lookalike such as "deleite" would hide "de leite".
  it("has no allergen name that a neighbouring preposition hides", () => {
    const texts = ALLERGEN_KEYS.flatMap((allergen) =>
      expandPatterns(TERM_LISTS[language].allergens[allergen].names).flatMap((pattern) =>
        PREPOSITIONS[language].split(" ").map((word) => ({
          allergen,
          text: `xyz ${word} ${pattern.replaceAll("*", "")} ${word} xyz`,
        })),
      ),
    );
    expect(texts.filter(isHidden)).toEqual([]);
  });

  it("finds every term of any ingredient list", () => {
    const separator = fc.constantFrom(", ", "; ", ". ", " 5%, ", "\n", " (", "), ");
    const listArbitrary = fc.array(fc.tuple(fc.constantFrom(...terms), separator));
    fc.assert(
      fc.property(listArbitrary, (items) => {
        const body = items.map(([term, suffix]) => term.text + suffix).join("");
        const findings = checkText(language, "ingredients", body);
        for (const [{ allergen }] of items) expect(findings).toContain(`+${allergen}`);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("any sequence of statement words", () => {
  const word = fc.constantFrom(
    ..."milk nuts gluten free from no not may contain contains traces sugar and or , . : ( ) - \n x".split(
      " ",
    ),
  );
  const textArbitrary = fc
    .array(word, { maxLength: 20, size: "max" })
    .map((words) => words.join(" "));

  it("never weakens a separate ingredient sentence", () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        expect(checkText("en", "allergens", `${before}. Boiled eggs. ${after}`)).toContain("+eggs");
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("reports only terms that occur in the text", () => {
    fc.assert(
      fc.property(fc.oneof(textArbitrary, fc.string({ unit: "binary" })), (body) => {
        const terms = checkIngredients(body).findings.flatMap(({ matchedTerms }) => matchedTerms);
        expect(terms.filter((term) => !body.replace(/\s+/g, " ").includes(term))).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
