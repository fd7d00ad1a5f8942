import { describe, expect, it } from "vitest";
import {
  createLinkedProduct,
  createPage,
  getErrorKind,
  GTIN,
  GTIN_CODE,
  OTHER_GTIN,
  parseProduct,
} from "../../../test/support/content-bodies";

const CONTEXT = { code: GTIN_CODE };
const OATS = createLinkedProduct({ ingredientStatement: "Oats" });
const NUTS = createLinkedProduct({ name: "Nuts", ingredientStatement: "Peanuts" });

function expectOats(body, context = CONTEXT) {
  expect(parseProduct(body, context)).toMatchObject({ name: "Oats", sections: [{ body: "Oats" }] });
}

describe("selection by identifier", () => {
  it.each([
    { gtin13: "9521234500018" },
    { gtin: 9_521_234_500_018 },
    { "gs1:gtin": { "@value": GTIN } },
    { productID: "gtin13:9521234500018" },
    { "@id": `https://id.example/01/${GTIN}` },
    { hasGS1DigitalLink: `https://id.example/01/${GTIN}/10/LOT7` },
    { offers: [{ gtin13: "9521234500018" }] },
    { sku: GTIN },
  ])("selects the product with %j", (identifier) => {
    expectOats(createPage(NUTS, { ...OATS, ...identifier }));
  });

  it("selects by SKU for an /aqr/ code", () => {
    const code = {
      codeId: "oat-1",
      contentUrl: "https://brand.example/aqr/oat-1",
      categoryHint: null,
    };
    expectOats(
      [
        { ...NUTS, sku: "nut-1" },
        { ...OATS, sku: "oat-1" },
      ],
      { code },
    );
  });

  it.each([
    ["another GTIN", { ...NUTS, gtin: OTHER_GTIN }],
    [
      "another GTIN under the code's URL",
      { ...NUTS, gtin: OTHER_GTIN, "@id": GTIN_CODE.contentUrl },
    ],
    ["another GTIN beside an unidentified product", [{ ...NUTS, gtin: OTHER_GTIN }, OATS]],
    [
      "only other variants",
      { ...NUTS, "@type": "ProductGroup", hasVariant: { ...NUTS, gtin: OTHER_GTIN } },
    ],
  ])("refuses %s", (_name, body) => {
    expect(getErrorKind(body, CONTEXT)).toBe("wrong_product");
  });

  it.each(["", "N/A", "0000000000000"])("takes the placeholder GTIN %j as none", (gtin) => {
    expectOats({ ...OATS, gtin });
  });

  it("gives a variant its group's name but not its ingredients", () => {
    const hasVariant = [{ "@type": "Product", gtin: GTIN }];
    const product = parseProduct({ ...NUTS, "@type": "ProductGroup", hasVariant }, CONTEXT);
    expect(product).toMatchObject({ name: "Nuts", sections: [] });
  });

  it("gives a variant its group's description", () => {
    const hasVariant = [{ "@type": "Product", name: "Oats, 1 kg", gtin: GTIN }];
    const group = { "@type": "ProductGroup", name: "Oats", description: "Rolled", hasVariant };
    expect(parseProduct(group, CONTEXT).sections).toMatchObject([
      { key: "summary", body: "Rolled" },
    ]);
  });
});

describe("selection without a matching identifier", () => {
  it.each([
    ["a nested recommendation", { ...OATS, isRelatedTo: { ...NUTS, gtin: OTHER_GTIN } }],
    ["a list", [{ "@type": "ItemList", itemListElement: [{ item: NUTS }] }, OATS]],
    [
      "a referenced recommendation",
      [
        { ...NUTS, "@id": "#n" },
        { ...OATS, isSimilarTo: { "@id": "#n" } },
      ],
    ],
    ["a product beside the mainEntity", [NUTS, { "@type": "WebPage", mainEntity: OATS }]],
    [
      "a product beside a referenced mainEntity",
      [NUTS, { ...OATS, "@id": "#o" }, { mainEntity: { "@id": "#o" } }],
    ],
  ])("passes over %s", (_name, body) => {
    expectOats(body);
  });

  it.each([
    ["two products", [OATS, NUTS]],
    [
      "two products under one @id",
      [
        { ...OATS, "@id": "#p" },
        { ...NUTS, "@id": "#p" },
      ],
    ],
    ["two products of one name", [OATS, { ...NUTS, name: "Oats" }]],
    ["a product and a nameless one", [createLinkedProduct(), { ...NUTS, name: undefined }]],
    ["a list of one product", { "@type": "ItemList", itemListElement: [NUTS] }],
  ])("does not guess from %s", (_name, body) => {
    expect(getErrorKind(body, CONTEXT)).toBe("no_product");
  });
});

describe("one product in several blocks", () => {
  it("merges blocks with the same GTIN", () => {
    expectOats(
      createPage(createLinkedProduct({ gtin: GTIN }), { gtin: GTIN, ingredientStatement: "Oats" }),
    );
  });

  it("merges a fragment with the same @id", () => {
    const product = createLinkedProduct({ "@id": "#p", gtin: GTIN });
    expectOats(createPage(product, { "@id": "#p", ingredientStatement: "Oats" }));
  });

  it("accepts a block that is repeated", () => {
    expectOats(createPage(OATS, OATS));
  });

  it("does not merge another product that reuses the @id", () => {
    expectOats(createPage({ ...NUTS, "@id": "#p" }, { ...OATS, "@id": "#p", gtin: GTIN }));
  });

  it("resolves a blank node within its own block", () => {
    function createBlock(product, text) {
      return [
        { ...product, ingredientStatement: { "@id": "_:b0" } },
        { "@id": "_:b0", text },
      ];
    }
    expectOats(
      createPage(createBlock(NUTS, "Peanuts"), createBlock({ ...OATS, gtin: GTIN }, "Oats")),
    );
  });
});
