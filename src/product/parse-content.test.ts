import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  createLinkedProduct,
  createPage,
  getErrorKind,
  GTIN,
  GTIN_CODE,
  parseBody,
  parseProduct,
  readFixture,
} from "../../test/support/content-bodies";
import { productInfoSchema } from "./product-info";

const PRODUCT_JSON = JSON.stringify(createLinkedProduct());

describe("HTML pages", () => {
  it.each([
    `<SCRIPT id=a TYPE='Application/LD+JSON; charset=utf-8'>${PRODUCT_JSON}</SCRIPT >`,
    `<script type="application/ld&#x2B;json">${PRODUCT_JSON}</script>`,
    createPage(`//<![CDATA[\n${PRODUCT_JSON}\n//]]>`),
    createPage(`<!-- ${PRODUCT_JSON}; -->`),
    createPage('{"@type":"BreadcrumbList",}', PRODUCT_JSON),
    `Warning: deprecated call\n${createPage(PRODUCT_JSON)}`,
  ])("finds the product in %s", (page) => {
    expect(parseProduct(page).name).toBe("Oats");
  });

  it("finds the product at every offset from a step boundary", () => {
    for (let length = 8000; length < 8300; length++) {
      const page = `<p>${"é".repeat(length)}${createPage(PRODUCT_JSON)}${"x".repeat(8000)}`;
      expect(parseProduct(page).name).toBe("Oats");
    }
  });

  it.each([
    `<!-- ${createPage(PRODUCT_JSON)} -->`,
    `<textarea>${createPage(PRODUCT_JSON)}</textarea>`,
    `<script type="text/plain">${PRODUCT_JSON}</script>`,
  ])("ignores the inactive data in %s", (page) => {
    expect(getErrorKind(page)).toBe("web_page");
  });

  it("names the truncation of a page that ends inside its data", () => {
    expect(() => parseBody(createPage(PRODUCT_JSON).slice(0, 110))).toThrow("truncated");
  });

  it("takes no unidentified product from beside a broken product block", () => {
    const page = createPage('{"@type":"Product","name":"17" pizza"}', PRODUCT_JSON);
    expect(getErrorKind(page, { code: GTIN_CODE })).toBe("malformed");
  });

  it("reports allergen data that is in a broken block", () => {
    const page = createPage(createLinkedProduct({ gtin: GTIN }), '{"gs1:hasAllergen":[,]}');
    expect(parseProduct(page, { code: GTIN_CODE }).unreadableSections).toMatchObject([
      { key: "allergens" },
    ]);
  });
});

describe("any body", () => {
  const options = { seed: 1, numRuns: 400 };
  const fixtures = [
    "product-info.json",
    "gs1-product.jsonld",
    "shop-page.html",
    "linkset.json",
  ].map(readFixture);

  function expectProductOrTypedError(body) {
    for (const code of [null, GTIN_CODE]) {
      if (getErrorKind(body, { code }) !== null) continue;
      const content = parseBody(body, { code });
      if (content.kind === "links") expect(content.links).not.toHaveLength(0);
      else expect(productInfoSchema.parse(content.product)).toEqual(content.product);
    }
  }

  it("gives a valid result or a typed error for random bytes", () => {
    fc.assert(fc.property(fc.uint8Array(), expectProductOrTypedError), options);
  });

  it("gives a valid result or a typed error for a damaged fixture", () => {
    const editArbitrary = fc.tuple(
      fc.constantFrom(...fixtures),
      fc.nat(2000),
      fc.nat(40),
      fc.string(),
    );
    fc.assert(
      fc.property(editArbitrary, ([text, start, length, insertion]) =>
        expectProductOrTypedError(text.slice(0, start) + insertion + text.slice(start + length)),
      ),
      options,
    );
  });

  it("gives a valid result or a typed error for known keys with any values", () => {
    const keyArbitrary = fc.constantFrom(
      ...`@context @id @type @graph @value @language @list name gtin brand hasAllergen allergenType
      ingredient additionalProperty nutrition value en sections key title body kind label language
      linkset anchor pip href hreflang manufacturer address offers hasVariant mainEntity constructor
      __proto__ toString category saltPerNutrientBasis unitCode updatedAt data`.split(/\s+/),
    );
    const { object } = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom("Product", "#a", "AM", "en", "constructor", "", GTIN, 0, null, true),
        fc.array(tie("value"), { maxLength: 3 }),
        tie("object"),
      ),
      object: fc.dictionary(keyArbitrary, tie("value"), { maxKeys: 6 }),
    }));
    const baseArbitrary = fc.constantFrom({}, createLinkedProduct(), {
      name: "Oats",
      sections: [],
    });
    fc.assert(
      fc.property(baseArbitrary, object, (base, fields) =>
        expectProductOrTypedError({ ...base, ...fields }),
      ),
      { ...options, numRuns: 800 },
    );
  });

  it.each([
    ["many values", Array(2000).fill("x")],
    ["one long text", "x".repeat(1_000_000)],
  ])("refuses references that multiply %s", (_name, ingredientName) => {
    const body = {
      "@graph": [
        createLinkedProduct({ ingredient: Array.from({ length: 2000 }, () => ({ "@id": "#a" })) }),
        { "@id": "#a", ingredientName },
      ],
    };
    expect(getErrorKind(body)).toBe("too_large");
  });
});
