import { expect, it } from "vitest";
import { checkText } from "../../test/support/allergen-check";

it.each([
  ["en", "Gluten-free", "-gluten"],
  ["en", "This product is naturally gluten free.", "-gluten"],
  ["en", "Free from gluten, milk and eggs", "-eggs -gluten -milk"],
  ["en", "Free from artificial colours, nuts and soya", "-soy -tree_nuts"],
  ["en", "Gluten, dairy & nut free", "-gluten -milk -tree_nuts"],
  ["en", "Gluten free, dairy free", "-gluten -milk"],
  ["en", "Does not contain peanuts or tree nuts.", "-peanuts -tree_nuts"],
  ["en", "Contains milk, gluten free", "-gluten +milk"],
  ["en", "Gluten free, may contain nuts", "-gluten ?tree_nuts"],
  ["en", "Gluten free but not suitable for nut allergy sufferers", "-gluten ?tree_nuts"],
  ["fr", "Sans gluten ni lait", "-gluten -milk"],
  ["fr", "Ne contient pas d'arachides.", "-peanuts"],
  ["de", "Glutenfrei und eifrei", "-eggs -gluten"],
  ["de", "Gluten-, milch- und sojafrei", "-gluten -milk -soy"],
  ["de", "Ohne Gluten, Milch und Ei", "-eggs -gluten -milk"],
  ["de", "Enthält keine Nüsse.", "-tree_nuts"],
  ["nl", "Glutenvrij. Bevat geen noten.", "-gluten -tree_nuts"],
  ["nl", "Zonder pinda's", "-peanuts"],
  ["it", "Senza glutine e senza uova", "-eggs -gluten"],
  ["es", "Libre de gluten. No contiene huevo.", "-eggs -gluten"],
  ["es", "Sin TACC", "-gluten"],
  ["pt", "Isento de glúten. Sem leite.", "-gluten -milk"],
])("reads a claim about the product: %s %j", (language, text, expected) => {
  expect(checkText(language, "allergens", text)).toBe(expected);
});

it.each([
  ["en", "Lactose-free milk", "+milk"],
  ["en", "Lactose free", ""],
  ["en", "Wheat-free", ""],
  ["en", "Almond free", ""],
  ["en", "No added sulphites", ""],
  ["en", "Made in a nut-free factory", ""],
  ["en", "Nut free except for the topping", ""],
  ["en", "Gluten free option available", ""],
  ["en", "Suitable for a gluten free diet", ""],
  ["en", "Free from all nuts except almonds", "+tree_nuts"],
  ["en", "No other nuts", "+tree_nuts"],
  ["fr", "Sans sulfites ajoutés", ""],
  ["fr", "Lait sans lactose", "+milk"],
  ["de", "Ohne Zusatz von Sulfiten", ""],
  ["de", "Laktosefreie Vollmilch", "+milk"],
  ["de", "Ohne Milchzucker", ""],
  ["it", "Senza solfiti aggiunti", ""],
  ["es", "Leche sin lactosa", "+milk"],
])("gives no free_from for a narrower claim: %s %j", (language, text, expected) => {
  expect(checkText(language, "allergens", text)).toBe(expected);
});

it.each([
  ["en", "Not gluten-free", "+gluten"],
  ["en", "Not gluten, dairy and nut free", "+gluten +milk +tree_nuts"],
  ["en", "Not free from eggs", "+eggs"],
  ["en", "Almost gluten free", "+gluten"],
  ["en", "Gluten free? No", "+gluten"],
  ["en", "Cannot guarantee nut free", "?tree_nuts"],
  ["en", "We cannot guarantee that this product is\nnut free", "?tree_nuts"],
  ["en", "Nut free, although we cannot guarantee it", "?tree_nuts"],
  ["en", "Recipe: no nuts. Ingredients: cannot guarantee nut free.", "?tree_nuts"],
  ["en", "Not made in a nut-free factory", "?tree_nuts"],
  ["en", "Nut free. We cannot guarantee this.", "?tree_nuts"],
  ["en", "Nut free recipe. May contain traces.", "?tree_nuts"],
  ["fr", "N'est pas sans gluten", "+gluten"],
  ["fr", "Nous ne pouvons garantir l'absence d'arachide", "?peanuts"],
  ["de", "Nicht glutenfrei", "+gluten"],
  ["de", "Nussfreiheit kann nicht garantiert werden", "?tree_nuts"],
  ["nl", "Niet glutenvrij", "+gluten"],
  ["it", "Non è senza glutine", "+gluten"],
  ["es", "No es libre de gluten", "+gluten"],
  ["pt", "Não é isento de glúten", "+gluten"],
])("reverses a negated or doubted claim: %s %j", (language, text, expected) => {
  expect(checkText(language, "allergens", text)).toBe(expected);
});

it.each([
  ["en", "Sugar free. Milk", "+milk"],
  ["en", "Milk, gluten free", "+milk"],
  ["en", "Free range eggs", "+eggs"],
  ["en", "Eggs free range", "+eggs"],
  ["en", "Milk fat free", "+milk"],
  ["en", "Milk free from hormones", "+milk"],
  ["en", "No artificial colours, milk", "+milk"],
  ["en", "Free from gluten, milk, sugar", "-gluten +milk"],
  ["en", "Sauce without egg and milk", "+milk"],
  ["en", "Gluten-free oats", "+gluten"],
  ["en", "Gluten-free wheat starch", "+gluten"],
  ["en", "Rice, stock (gluten free)", ""],
  ["en", "Gluten-free pasta, dairy-free cheese", ""],
  ["en", "Wheat flour. Gluten free.", "+gluten"],
  ["fr", "sans sucre, lait", "+milk"],
  ["fr", "Sans gluten, lait", "-gluten +milk"],
  ["fr", "sans sucre, lait et œufs", "+eggs +milk"],
  ["fr", "Riz, chapelure sans gluten", ""],
  ["fr", "Lécithine non OGM de soja", "+soy"],
  ["de", "Eier freilaufender Hühner", "+eggs"],
  ["de", "Ohne Zuckerzusatz, Milch", "+milk"],
  ["de", "Glutenfreie Haferflocken", "+gluten"],
  ["nl", "Eieren vrije uitloop", "+eggs"],
  ["pt", "Arroz cozido no leite", "+milk"],
])("keeps an ingredient out of a claim: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});
