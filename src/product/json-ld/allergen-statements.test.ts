import { describe, expect, it } from "vitest";
import { checkAllergens } from "@/allergens/check-allergens";
import { LANGUAGES } from "@/i18n/language";
import { createLinkedProduct, parseProduct } from "../../../test/support/content-bodies";
import { findAllergenType } from "./allergen-codes";
import codeList from "./gs1-allergen-codes.json";

function createStatement([type, level]) {
  return {
    "gs1:allergenType": `gs1:AllergenTypeCode-${type}`,
    "gs1:allergenLevelOfContainmentCode": level && `gs1:LevelOfContainmentCode-${level}`,
  };
}

function parseStatements(statements, properties = {}) {
  const hasAllergen = statements.map(createStatement);
  return parseProduct(createLinkedProduct({ "gs1:hasAllergen": hasAllergen, ...properties }));
}

function getLevels(findings = []) {
  return Object.fromEntries(findings.map(({ allergen, level }) => [allergen, level]));
}

describe("structured allergens", () => {
  it.each([
    ["AM", "CONTAINS", { milk: "contains" }, "Contains: milk"],
    ["MILK", "MAY_CONTAIN", { milk: "may_contain" }, "May contain: milk"],
    ["AW", "FREE_FROM", { gluten: "free_from" }, "Free from: gluten"],
    ["UW", "CONTAINS", { gluten: "contains" }, "Contains: gluten (wheat)"],
    ["SQUID_%28CALAMARI%29", "CONTAINS", { molluscs: "contains" }, "Contains: molluscs (squid)"],
    ["WHEAT", "FREE_FROM", {}, "Free from: wheat"],
    ["SA", "FREE_FROM", {}, "Free from: almonds"],
    ["LACTOSE", "FREE_FROM", {}, "Free from: lactose"],
    ["TREE_NUT_TRACES", "CONTAINS", { tree_nuts: "may_contain" }, "Contains: traces of tree nuts"],
    [
      "UN",
      "CONTAINS",
      { crustaceans: "may_contain", molluscs: "may_contain" },
      "Contains: shellfish",
    ],
    ["BWD", "CONTAINS", {}, "Contains: buckwheat"],
    ["AP", undefined, { peanuts: "may_contain" }, "Listed by the maker, may be present: peanuts"],
    [
      "AP",
      "NOT_FREE_FROM",
      { peanuts: "may_contain" },
      "Listed by the maker, may be present: peanuts",
    ],
    ["X99", "CONTAINS", {}, "The maker lists no allergens that must be declared"],
  ])("reads %s at level %s", (type, level, expectedLevels, line) => {
    const product = parseStatements([[type, level]]);
    expect(getLevels(product.declaredAllergens)).toEqual(expectedLevels);
    expect(product.sections).toMatchObject([{ key: "allergens", body: [line] }]);
  });

  it.each([
    "https://ref.gs1.org/voc/AllergenTypeCode-AM",
    { "@id": "https://gs1.org/voc/AllergenTypeCode-MILK" },
    "am",
    "Milch",
  ])("accepts the spelling %j", (allergenType) => {
    const hasAllergen = { allergenType, allergenLevelOfContainmentCode: "Free from" };
    const product = parseProduct(createLinkedProduct({ hasAllergen }));
    expect(getLevels(product.declaredAllergens)).toEqual({ milk: "free_from" });
  });

  it("never says free from a group that the product contains a member of", () => {
    const product = parseStatements([
      ["AN", "FREE_FROM"],
      ["SH", "MAY_CONTAIN"],
    ]);
    expect(getLevels(product.declaredAllergens)).toEqual({ tree_nuts: "may_contain" });
    expect(product.sections[0].body).toEqual(["May contain: tree nuts (hazelnuts)"]);
  });

  it("shows an unknown code and reports the section", () => {
    expect(parseStatements([["ZZ9", "CONTAINS"]])).toMatchObject({
      sections: [{ body: ["Contains: ZZ9"] }],
      unreadableSections: [{ key: "allergens" }],
    });
  });

  it.each([{ "@id": "#missing" }, { allergenLevelOfContainmentCode: "CONTAINS" }, true])(
    "reports the statement %j",
    (hasAllergen) => {
      const product = parseProduct(createLinkedProduct({ hasAllergen }));
      expect(product.unreadableSections).toMatchObject([{ key: "allergens" }]);
    },
  );

  it("puts the maker's own statement after the generated lines", () => {
    const product = parseStatements([["AM", "CONTAINS"]], { allergenStatement: "Made near nuts." });
    expect(product.sections).toMatchObject([
      { body: ["Contains: milk", "Made near nuts."], generatedItemCount: 1 },
    ]);
  });

  it("gives each listed code to one substance", () => {
    for (const [name, codes] of Object.values(codeList).flatMap(Object.entries)) {
      for (const code of [name, ...codes]) expect(findAllergenType(code)).toMatchObject({ name });
    }
  });
});

describe("the allergen check on linked data", () => {
  it.each(LANGUAGES)("finds exactly the declared levels in %s", (inLanguage) => {
    const statements = [
      ["AM", "CONTAINS"],
      ["AY", "MAY_CONTAIN"],
      ["AE", "FREE_FROM"],
      ["UW", "FREE_FROM"],
    ];
    const { findings } = checkAllergens(parseStatements(statements, { inLanguage }));
    expect(getLevels(findings)).toEqual({
      milk: "contains",
      soy: "may_contain",
      eggs: "free_from",
    });
  });

  it("keeps the levels of schema.org properties apart", () => {
    const additionalProperty = [
      { name: "May contain", value: "sesame" },
      { name: "Allergens", value: "milk" },
      { name: "Gluten free", value: "No" },
    ];
    const { findings } = checkAllergens(parseProduct(createLinkedProduct({ additionalProperty })));
    expect(getLevels(findings)).toMatchObject({ milk: "contains", sesame: "may_contain" });
    expect(getLevels(findings).gluten).not.toBe("free_from");
  });

  it("finds a contained additive, and not one that the product is free from", () => {
    const additive = [
      { additiveName: "soy", additiveLevelOfContainment: "FREE_FROM" },
      { additiveName: "sulphite", additiveLevelOfContainment: "CONTAINS" },
    ];
    const { findings } = checkAllergens(parseProduct(createLinkedProduct({ additive })));
    expect(getLevels(findings)).toEqual({ sulphites: "contains" });
  });
});
