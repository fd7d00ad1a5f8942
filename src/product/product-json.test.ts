import { describe, expect, it } from "vitest";
import { getErrorKind, GTIN, parseProduct, readFixture } from "../../test/support/content-bodies";

const CLEAN = JSON.parse(readFixture("product-info.json"));
const CODE = {
  codeId: "8412345",
  contentUrl: "https://brand.example/aqr/8412345",
  categoryHint: null,
};

function parseSections(sections) {
  return parseProduct({ ...CLEAN, language: "en", sections });
}

describe("ProductInfo fields", () => {
  it("returns a clean document unchanged", () => {
    expect(parseProduct(CLEAN, { code: CODE })).toStrictEqual(CLEAN);
  });

  it.each([
    ["an array of one", [CLEAN]],
    ["an envelope", { data: CLEAN }],
    ["snake case", { ...CLEAN, packSize: undefined, pack_size: "500 g" }],
    ["a brand object", { ...CLEAN, brand: { name: "Feldgold" } }],
    ["a language name", { ...CLEAN, language: "Deutsch" }],
    ["no language, with recognisable text", { ...CLEAN, language: undefined }],
    ["a category in capitals", { ...CLEAN, category: " FOOD " }],
    ["a time with an offset", { ...CLEAN, updatedAt: "2026-05-01 02:00:00+02:00" }],
    ["no codeId", { ...CLEAN, codeId: undefined }],
  ])("reads %s as the clean form", (_name, document) => {
    expect(parseProduct(document, { code: CODE })).toStrictEqual(CLEAN);
  });

  it.each(["01/02/2026", "2026-02-30", 1_777_000_000])("gives no date for %j", (updatedAt) => {
    expect(parseProduct({ ...CLEAN, updatedAt }).updatedAt).toBeNull();
  });

  it("takes an unknown category from the code's hint", () => {
    const code = { ...CODE, categoryHint: "drink" };
    expect(parseProduct({ ...CLEAN, category: "smoothies" }, { code }).category).toBe("drink");
  });

  it("flags ingredient text whose language is neither declared nor recognised", () => {
    const sections = [{ key: "ingredients", body: "mleko, orzechy" }];
    expect(parseProduct({ name: "Baton", sections }).isLanguageAssumed).toBe(true);
  });

  it.each([undefined, "", " \u200b", {}])("refuses the name %j", (name) => {
    expect(getErrorKind({ ...CLEAN, name })).toBe("missing_name");
  });

  it("refuses an error body that has a name", () => {
    expect(getErrorKind({ name: "NotFound", message: "No such product" })).toBe("no_product");
  });

  it.each(["gtin", "EAN"])("refuses another product's %s in place of codeId", (key) => {
    const code = { ...CODE, codeId: GTIN };
    const document = { ...CLEAN, codeId: undefined, [key]: "4000417025005" };
    expect(getErrorKind(document, { code })).toBe("wrong_product");
  });

  it("refuses text in another encoding than UTF-8", () => {
    expect(() => parseProduct(Buffer.from(JSON.stringify(CLEAN), "latin1"))).toThrow("UTF-8");
  });
});

describe("ProductInfo sections", () => {
  it.each([
    [{ key: "Allergens" }, "allergens"],
    [{ key: "allergen_info" }, "allergens"],
    [{ key: "may-contain" }, "allergens"],
    [{ key: "s2", title: "Ingrédients" }, "ingredients"],
    [{ key: "ingredientList" }, "ingredients"],
    [{ key: "Manufacturer contact" }, "contact"],
    [{ key: "allergen_free" }, "allergen_free"],
    [{ key: "origin" }, "origin"],
  ])("gives %j the key %s", (header, key) => {
    expect(parseSections([{ ...header, body: "x" }]).sections[0].key).toBe(key);
  });

  it("titles an untitled section in the content's language", () => {
    const { sections } = parseProduct({ ...CLEAN, sections: [{ key: "storage", body: "Kühl" }] });
    expect(sections[0].title).toBe("Aufbewahrung");
  });

  it.each([
    [{ kind: "list", body: "Milk\nEggs" }, "list", ["Milk", "Eggs"]],
    [{ kind: "text", body: ["One.", "Two."] }, "text", "One.\nTwo."],
    [{ kind: "bullets", body: ["Milk", null, ""] }, "list", ["Milk"]],
    [{ kind: "table", body: { Salt: 0 } }, "table", [{ label: "Salt", value: "0" }]],
    [{ body: { Milk: true } }, "table", [{ label: "Milk", value: "Yes" }]],
    [{ body: [{ label: "Milk", value: false }] }, "table", [{ label: "Milk", value: "No" }]],
    [{ body: { Traces: ["egg", "soy"] } }, "table", [{ label: "Traces", value: "egg, soy" }]],
    [{ body: [["Salt", "1 g"]] }, "table", [{ label: "Salt", value: "1 g" }]],
    [
      { body: [{ label: "Salt", value: 1, unit: "g" }] },
      "table",
      [{ label: "Salt", value: "1 g" }],
    ],
  ])("reads the body of %j", (section, kind, body) => {
    expect(parseSections([{ key: "usage", ...section }]).sections).toMatchObject([{ kind, body }]);
  });

  it("titles an untitled list of traces as such", () => {
    expect(parseSections([{ key: "may_contain", body: ["Nuts"] }]).sections).toMatchObject([
      { key: "allergens", title: "May contain" },
    ]);
  });

  it("reads sections that are keyed by name", () => {
    expect(parseSections({ allergens: ["Milk"] }).sections).toEqual([
      { key: "allergens", title: "Allergens", kind: "list", body: ["Milk"] },
    ]);
  });

  it.each([null, undefined, true, { milk: { level: 1 } }, [{ code: "AM" }]])(
    "reports the body %j",
    (body) => {
      expect(parseSections([{ key: "allergens", body }])).toMatchObject({
        sections: [],
        unreadableSections: [{ key: "allergens", title: "Allergens" }],
      });
    },
  );

  it("keeps the readable items of a section and reports the rest", () => {
    expect(parseSections([{ key: "allergens", body: ["Milk", { code: 7 }] }])).toMatchObject({
      sections: [{ body: ["Milk"] }],
      unreadableSections: [{ key: "allergens" }],
    });
  });

  it("reads a string in place of a section", () => {
    expect(parseSections(["Contains milk"]).sections).toEqual([
      { key: "other", title: "Further information", kind: "text", body: "Contains milk" },
    ]);
  });

  it("reports a section that is neither an object nor text", () => {
    expect(parseSections([true]).unreadableSections).toEqual([
      { key: "other", title: "Further information" },
    ]);
  });

  it("reads ingredients and allergens from top-level fields", () => {
    const fields = { ingredients: "Oats", allergens: ["Gluten"], may_contain: ["Nuts"] };
    const product = parseProduct({ codeId: "1", language: "en", name: "Oats", ...fields });
    expect(product.sections.map(({ title, body }) => [title, body])).toEqual([
      ["Ingredients", "Oats"],
      ["Allergens", ["Gluten"]],
      ["May contain", ["Nuts"]],
    ]);
  });
});

describe("the product size limit", () => {
  function createDocument(body) {
    return { ...CLEAN, sections: [{ key: "usage", title: "U", kind: "text", body }] };
  }
  const spareByteCount = 102_400 - Buffer.byteLength(JSON.stringify(createDocument("")));

  it("keeps a product of exactly 100 KB whole", () => {
    const document = createDocument("a".repeat(spareByteCount));
    expect(parseProduct(document)).toEqual(document);
  });

  it("counts bytes, not characters", () => {
    expect(getErrorKind(createDocument(`${"a".repeat(spareByteCount - 1)}ä`))).toBe("too_large");
  });

  it("does not count extra fields", () => {
    expect(parseProduct({ ...CLEAN, image: "a".repeat(500_000) })).toEqual(CLEAN);
  });

  it("refuses more than 10,000 items", () => {
    expect(getErrorKind(createDocument(Array(10_001).fill("a")))).toBe("too_large");
  });
});
