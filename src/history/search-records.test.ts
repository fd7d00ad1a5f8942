import { expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { createProduct, createScanRecord } from "../../test/history/product-builders";
import { searchRecords } from "./search-records";

const RECORDS = [
  createScanRecord(createProduct({ codeId: "cream", name: "Crème fraîche d’Isigny" })),
  createScanRecord(createProduct({ codeId: "beer", name: "Weißbier (0,5 l)", category: "drink" })),
  createScanRecord(createProduct({ codeId: "eggs", name: "Œufs" })),
  createScanRecord(createProduct({ codeId: "pills", name: "Ramipril", category: "medicine" }), {
    note: "Morning tablets",
  }),
];

function findCodeIds(query, language = "en") {
  return searchRecords(RECORDS, query, createI18n(language)).map(({ codeId }) => codeId);
}

it.each([
  ["CREME", ["cream"]],
  ["cre\u0300me", ["cream"]],
  ["  fraiche   creme ", ["cream"]],
  ["d'isigny", ["cream"]],
  ["weissbier", ["beer"]],
  ["(0,5", ["beer"]],
  ["oeuf", ["eggs"]],
  ["morning", ["pills"]],
  ["food", ["cream", "eggs"]],
  ["food oeufs", ["eggs"]],
  [".*", []],
  [" ", ["cream", "beer", "eggs", "pills"]],
])("finds %j in %j", (query, expectedCodeIds) => {
  expect(findCodeIds(query)).toEqual(expectedCodeIds);
});

it("matches the category in the app's language only", () => {
  expect([findCodeIds("getrank", "de"), findCodeIds("drink", "de")]).toEqual([["beer"], []]);
});
