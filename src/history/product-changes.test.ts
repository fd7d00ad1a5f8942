import { expect, it } from "vitest";
import { createProduct, createSection } from "../../test/history/product-builders";
import { compareProducts, NO_CHANGES } from "./product-changes";

function createLabel(bodies, overrides = {}) {
  const sections = Object.entries(bodies).map(([key, body]) => createSection(key, body));
  return createProduct({ sections, ...overrides });
}

it.each([
  ["an added allergen", { allergens: ["Milk"] }, { allergens: ["Milk", "Eggs"] }],
  ["a trace that became an ingredient", { allergens: "May contain milk" }, { allergens: "Milk" }],
  ["an allergen among the ingredients", { ingredients: "Rice" }, { ingredients: "Rice, whey" }],
  ["an allergen outside the EU list", { allergens: ["Milk"] }, { allergens: ["Milk", "Kiwi"] }],
  ["a removed section", { allergens: ["Milk"] }, {}],
])("reports %s", (_, saved, fetched) => {
  expect(compareProducts(createLabel(saved), createLabel(fetched))).toEqual({
    allergens: true,
    warnings: false,
  });
});

it("reports a changed warning", () => {
  const saved = createLabel({ warnings: "At most 8 tablets a day" });
  const fetched = createLabel({ warnings: "At most 6 tablets a day" });
  expect(compareProducts(saved, fetched)).toEqual({ allergens: false, warnings: true });
});

it.each([
  [
    "order, case and spacing",
    { allergens: ["Milk", "Tree nuts."] },
    { allergens: ["tree  nuts", "MILK"] },
  ],
  ["other sections", { usage: "Boil" }, { usage: "Fry" }],
  ["ingredients without allergens", { ingredients: "Rice" }, { ingredients: "Rice, salt" }],
])("ignores %s", (_, saved, fetched) => {
  expect(compareProducts(createLabel(saved), createLabel(fetched))).toEqual(NO_CHANGES);
});

it("ignores a translation of the same revision", () => {
  const saved = createLabel({ allergens: ["Milk"], warnings: "Keep cool" });
  const fetched = createLabel(
    { allergens: ["Milch"], warnings: "Kühl lagern" },
    { language: "de" },
  );
  expect(compareProducts(saved, fetched)).toEqual(NO_CHANGES);
});

it("reports the warnings of a new revision in another language", () => {
  const saved = createLabel({ warnings: "At most 8 tablets" });
  const overrides = { language: "de", updatedAt: "2027-01-01T00:00:00.000Z" };
  const fetched = createLabel({ warnings: "Höchstens 6 Tabletten" }, overrides);
  expect(compareProducts(saved, fetched).warnings).toBe(true);
});
