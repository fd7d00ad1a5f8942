import { describe, expect, it } from "vitest";
import {
  checkProduct,
  checkText,
  createTextSection,
  formatFindings,
} from "../../test/support/allergen-check";

function checkList(title, body, language = "en") {
  return formatFindings(
    checkProduct({ language, sections: [{ key: "allergens", title, kind: "list", body }] }),
  );
}

function checkTable(title, rows, language = "en") {
  const body = rows.map(([label, value]) => ({ label, value }));
  return formatFindings(
    checkProduct({ language, sections: [{ key: "allergens", title, kind: "table", body }] }),
  );
}

describe("lists", () => {
  it.each([
    ["Allergens", ["Gluten", "Milk"], "+gluten +milk"],
    ["Allergens", ["May contain nuts", "Milk"], "+milk ?tree_nuts"],
    ["Allergens", ["Gluten free", "Milk"], "-gluten +milk"],
    [
      "Allergens",
      ["Contains:", "Milk", "May contain:", "Soya", "Other nuts"],
      "+milk ?soy ?tree_nuts",
    ],
    ["Allergens", ["Free from:", "Gluten", "Eggs", "Contains:", "Milk"], "-eggs -gluten +milk"],
    ["Allergens", ["None", "Milk"], "+milk"],
    ["Allergens", ["Not suitable for vegans", "Milk"], "+milk"],
    ["May contain", ["Nuts", "Sesame"], "?sesame ?tree_nuts"],
    ["May contain", ["Nuts", "Contains milk", "Eggs"], "+eggs +milk ?tree_nuts"],
    ["Free from", ["Gluten", "Lactose", "Peanuts"], "-gluten -peanuts"],
    ["Allergens and traces", ["Milk"], "+milk"],
    ["Contains / Free from", ["Milk"], "+milk"],
  ])("reads the items under the title %j: %j", (title, items, expected) => {
    expect(checkList(title, items)).toBe(expected);
  });

  it.each([
    ["de", "Kann Spuren enthalten von", "Senf", "?mustard"],
    ["fr", "Traces éventuelles", "Moutarde", "?mustard"],
    ["it", "Senza", "Senape", "-mustard"],
  ])("reads the %s title %j", (language, title, item, expected) => {
    expect(checkList(title, [item], language)).toBe(expected);
  });

  it("ends a heading at a blank line", () => {
    expect(checkText("en", "allergens", "Free from:\r\n- gluten\r\n\r\nMilk")).toBe(
      "-gluten +milk",
    );
  });
});

describe("tables", () => {
  it.each([
    ["Milk", "Yes", "+milk"],
    ["Milk", "", "+milk"],
    ["Milk", "No", "-milk"],
    ["Milk", "Free from", "-milk"],
    ["Milk", "May contain", "?milk"],
    ["Milk", "Traces", "?milk"],
    ["Milk and products thereof (including lactose)", "No", "-milk"],
    ["Cereals containing gluten (wheat, rye)", "May contain", "?gluten"],
    ["Nuts", "No, but may contain traces", "?tree_nuts"],
    ["Wheat", "No", ""],
    ["Contains", "Milk, soya", "+milk +soy"],
    ["May contain", "Milk, soya", "?milk ?soy"],
    ["Free from", "Milk, soya", "-milk -soy"],
    ["Gluten free", "Yes", "-gluten"],
    ["Gluten free", "No", "+gluten"],
    ["Gluten free", "Unknown", ""],
  ])("reads the row %j: %j", (label, value, expected) => {
    expect(checkTable("Allergens", [[label, value]])).toBe(expected);
  });

  it.each([
    ["de", "Nein"],
    ["fr", "Non"],
    ["it", "No"],
    ["es", "No"],
    ["nl", "Nee"],
    ["pt", "Não"],
  ])("reads the %s answer %j", (language, answer) => {
    expect(checkTable("", [["Soja", answer]], language)).toBe("-soy");
  });

  it("keeps each answer in its row", () => {
    const rows = [
      ["Nuts", "May contain"],
      ["Milk", "Yes"],
      ["Eggs", "No"],
      ["Soya", "Yes"],
    ];
    expect(checkTable("Allergens", rows)).toBe("-eggs +milk +soy ?tree_nuts");
  });

  it("reverses the answers under a free-from title", () => {
    const rows = [
      ["Vegan", "No"],
      ["Gluten", "Yes"],
      ["Milk", "No"],
    ];
    expect(checkTable("Free from", rows)).toBe("-gluten +milk");
  });
});

describe("other sections", () => {
  it.each([
    ["warnings", "May contain traces of peanuts.", "?peanuts"],
    ["warnings", "Contains soya oil.", "+soy"],
    ["warnings", "If swallowed, drink milk or water.", ""],
    ["summary", "A drink for people who avoid milk.", ""],
    ["summary", "Nut free. May contain milk.", "?milk"],
    ["usage", "Can be made with milk.", ""],
    ["nutrition", "Lactose 0 g", ""],
  ])("reads only statements in %s: %j", (key, body, expected) => {
    expect(checkText("en", key, body)).toBe(expected);
  });

  it.each([
    ["de", "section-2", "Zutaten", "Zucker, Milch"],
    ["fr", "extra", "Allergènes", "Du lait de vache"],
    ["en", "Ingredients", "", "Sugar, whole milk"],
    ["en", "ingredient_list", "What is in it", "Sugar, whole milk"],
  ])("recognises the %s section %j titled %j", (language, key, title, body) => {
    const report = checkProduct({ language, sections: [createTextSection(key, body, title)] });
    expect([report.coverage, formatFindings(report)]).toEqual(["complete", "+milk"]);
  });
});
