import { describe, expect, it } from "vitest";
import {
  createLinkedProduct,
  GTIN,
  parseProduct,
  readFixture,
} from "../../../test/support/content-bodies";

function parseProperties(properties, requestedLanguage = "en") {
  return parseProduct(createLinkedProduct(properties), { requestedLanguage });
}

describe("linked data", () => {
  it("maps a GS1 product", () => {
    expect(parseProduct(readFixture("gs1-product.jsonld"))).toEqual({
      codeId: GTIN,
      language: "en",
      name: "Oat biscuits",
      brand: "Fieldgold",
      category: "food",
      packSize: "250 g",
      sections: [
        {
          key: "ingredients",
          title: "Ingredients",
          kind: "text",
          body: "Oats, sugar, butter, salt.",
        },
        {
          key: "allergens",
          title: "Allergens",
          kind: "list",
          body: ["Contains: gluten (oats), milk", "May contain: tree nuts", "Free from: peanuts"],
          generatedItemCount: 3,
        },
        {
          key: "nutrition",
          title: "Nutrition",
          kind: "table",
          body: [
            { label: "Amounts per", value: "100 g" },
            { label: "Energy", value: "1950 kJ; 466 kcal" },
            { label: "Salt", value: "0.75 g" },
          ],
        },
        { key: "storage", title: "Storage", kind: "text", body: "Keep cool and dry." },
        {
          key: "contact",
          title: "Manufacturer contact",
          kind: "table",
          body: [
            { label: "Name", value: "Fieldgold Ltd" },
            { label: "Phone", value: "+44 20 7946 0000" },
          ],
        },
      ],
      updatedAt: null,
      declaredAllergens: [
        { allergen: "gluten", level: "contains" },
        { allergen: "peanuts", level: "free_from" },
        { allergen: "milk", level: "contains" },
        { allergen: "tree_nuts", level: "may_contain" },
      ],
    });
  });

  it("maps a schema.org product in a shop page", () => {
    expect(parseProduct(readFixture("shop-page.html"))).toMatchObject({
      codeId: "09521234500025",
      language: "nl",
      name: "Troebel appelsap",
      brand: "Boomgaard",
      category: "drink",
      packSize: "1 l",
      sections: [
        { title: "Samenvatting", body: "Geperst uit appels & peren." },
        { title: "Ingrediënten", body: "Appelsap, perensap." },
        {
          title: "Voedingswaarde",
          body: [{ value: "100 ml" }, { label: "Energie", value: "46 kcal" }],
        },
      ],
    });
  });

  it.each([
    { "@context": { s: "http://schema.org/" }, "@type": "s:Product", "s:name": "Oats" },
    {
      "@type": ["Thing", "https://schema.org/Product"],
      "https://schema.org/name": [{ "@value": "Oats" }],
    },
    {
      "@context": { a: "@type", title: { "@id": "gs1:productName" } },
      a: "gs1:Product",
      title: "Oats",
    },
    { "@context": "https://schema.org", type: "Product", name: "Oats" },
    { "@graph": [{ "@graph": [{ "@type": "Product", name: { "@set": ["Oats"] } }] }] },
  ])("reads the notation %j", (document) => {
    expect(parseProduct(document).name).toBe("Oats");
  });

  it("orders structured ingredients by their sequence", () => {
    const ingredient = [
      { ingredientName: "salt", ingredientSequence: 2 },
      { ingredientName: "oats", ingredientSequence: 1 },
    ];
    expect(parseProperties({ ingredient }).sections[0].body).toBe("oats\nsalt");
  });

  it("names the basis of each amount when the bases differ", () => {
    const saltPerNutrientBasis = [100, 30].map((value) => ({
      value: value / 100,
      unitCode: "GRM",
      nutrientBasisQuantity: { value, unitCode: "GRM" },
    }));
    expect(parseProperties({ saltPerNutrientBasis }).sections[0].body).toEqual([
      { label: "Salt", value: "1 g per 100 g; 0.3 g per 30 g" },
    ]);
  });

  it.each([
    [{ ingredientStatement: { "@id": "#missing" } }, "ingredients"],
    [{ consumerSafetyInformation: { file: "a.pdf" } }, "warnings"],
    [{ saltPerNutrientBasis: { unitCode: "GRM" } }, "nutrition"],
  ])("reports %j as unreadable", (properties, key) => {
    expect(parseProperties(properties).unreadableSections).toMatchObject([{ key }]);
  });

  it.each([
    [{ "@type": "Drug" }, "medicine"],
    [{ "@type": ["gs1:FoodBeverageTobaccoProduct", "gs1:Beverage"] }, "drink"],
    [{ category: "Health & Beauty > Personal Care > Soap" }, "personal_care"],
    [{ category: "Food storage" }, "other"],
  ])("gives %j the category %s", (properties, category) => {
    expect(parseProperties(properties).category).toBe(category);
  });
});

describe("the language of linked data", () => {
  const fixture = readFixture("gs1-product.jsonld");

  it("words structured data in the selected language", () => {
    const { name, sections } = parseProduct(fixture, { requestedLanguage: "fr" });
    expect(name).toBe("Biscuits à l’avoine");
    expect(sections[1].body[0]).toBe("Contient: gluten (avoine), lait");
    expect(sections[2].body[2]).toEqual({ label: "Sel", value: "0,75 g" });
  });

  it("marks a section that lacks the translation", () => {
    expect(parseProduct(fixture, { requestedLanguage: "fr" }).sections[3]).toMatchObject({
      key: "storage",
      language: "en",
    });
  });

  it("falls back to English", () => {
    expect(parseProduct(fixture, { requestedLanguage: "de" }).language).toBe("en");
  });

  it("follows the ingredients, not a translated name", () => {
    const properties = { name: { de: "Hafer", it: "Avena" }, ingredientStatement: { it: "avena" } };
    expect(parseProperties(properties, "de")).toMatchObject({ language: "it", name: "Avena" });
  });

  it("keeps an ingredient that lacks the translation", () => {
    const ingredient = [{ ingredientName: { de: "Hafer" } }, { ingredientName: { fr: "lait" } }];
    expect(parseProperties({ ingredient }, "de").sections).toMatchObject([
      { body: "Hafer" },
      { body: "lait", language: "fr" },
    ]);
  });

  it.each([
    [{ "@context": { "@language": "pt-BR" } }, "pt"],
    [{ inLanguage: "pl" }, "pl"],
    [{ name: [{ "@value": "Hafer", "@language": "de-CH" }, "Oats"] }, "de"],
    [{ description: "Rolled oats with salt and sugar" }, "en"],
  ])("finds the language of %j", (properties, language) => {
    expect(parseProperties(properties, "de").language).toBe(language);
  });
});

describe("boolean properties", () => {
  it.each([true, "true", { "@value": true }])("warns of isProductRecalled %j", (value) => {
    expect(parseProperties({ isProductRecalled: value }).sections).toMatchObject([
      { key: "warnings", body: ["The maker has recalled this product."] },
    ]);
  });

  it.each([false, "false"])("gives no warning for isProductRecalled %j", (value) => {
    expect(parseProperties({ isProductRecalled: value }).sections).toEqual([]);
  });

  it("words the value of an additionalProperty", () => {
    const additionalProperty = [
      { name: "Contains nuts", value: true },
      { name: "Vegan", value: false },
    ];
    expect(parseProperties({ additionalProperty }).sections[0].body).toEqual([
      { label: "Contains nuts", value: "Yes" },
      { label: "Vegan", value: "No" },
    ]);
  });
});

it("does not report an additionalProperty with an empty value as unreadable", () => {
  const product = parseProperties({ additionalProperty: { name: "Colour", value: "" } });
  expect(product.unreadableSections).toBeUndefined();
});
