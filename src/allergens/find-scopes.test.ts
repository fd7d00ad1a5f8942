import { expect, it } from "vitest";
import { checkText } from "../../test/support/allergen-check";

it.each([
  [
    "en",
    "Wheat flour. May contain traces of nuts, milk and sesame.",
    "+gluten ?milk ?sesame ?tree_nuts",
  ],
  ["en", "Made in a factory that also handles peanuts and soya.", "?peanuts ?soy"],
  ["en", "Packed in a facility that processes milk, egg and sugar", "?eggs ?milk"],
  ["de", "Für Nussallergiker nicht geeignet", "?tree_nuts"],
  ["en", "Not suitable for nut or sesame allergy sufferers.", "?sesame ?tree_nuts"],
  ["en", "May contain cereals containing gluten, eggs.", "?eggs ?gluten"],
  ["en", "May contain other allergens: milk, soya", "?milk ?soy"],
  ["en", "Milk, eggs and nuts may be present.", "?eggs ?milk ?tree_nuts"],
  ["en", "Milk, sugar, nuts (traces), eggs", "+eggs +milk ?tree_nuts"],
  ["en", "May contain nuts (e.g. almonds), milk", "?milk ?tree_nuts"],
  [
    "fr",
    "Lait. Traces éventuelles d'œufs, de fruits à coque et de soja.",
    "?eggs +milk ?soy ?tree_nuts",
  ],
  ["fr", "Fabriqué dans un atelier qui utilise : gluten, céleri.", "?celery ?gluten"],
  ["fr", "Peut contenir de l'arachide.", "?peanuts"],
  [
    "de",
    "Weizenmehl. Kann Spuren von Ei, Senf und Schalenfrüchten enthalten.",
    "?eggs +gluten ?mustard ?tree_nuts",
  ],
  ["de", "Enthält Spuren von Erdnüssen.", "?peanuts"],
  ["de", "Milch, Soja und Sesam können enthalten sein.", "?milk ?sesame ?soy"],
  ["de", "Spuren von Nüssen sind nicht auszuschließen.", "?tree_nuts"],
  ["de", "Hergestellt in einem Betrieb, der auch Erdnüsse verarbeitet.", "?peanuts"],
  ["de", "Kann u. a. Milch enthalten.", "?milk"],
  ["de", "Kann Spuren v. Senf u. Sellerie enthalten.", "?celery ?mustard"],
  ["de", "Haselnussspuren möglich", "?tree_nuts"],
  ["nl", "Melk. Kan sporen van pinda's en noten bevatten.", "+milk ?peanuts ?tree_nuts"],
  ["nl", "Gemaakt in een bedrijf waar ook ei en sesam worden verwerkt.", "?eggs ?sesame"],
  ["it", "Può contenere tracce di frutta a guscio, soia e senape.", "?mustard ?soy ?tree_nuts"],
  ["it", "Prodotto in uno stabilimento che utilizza uova.", "?eggs"],
  ["es", "Puede contener trazas de frutos secos, leche y huevo.", "?eggs ?milk ?tree_nuts"],
  ["es", "Elaborado en una planta que también procesa cacahuetes.", "?peanuts"],
  ["pt", "Pode conter vestígios de frutos de casca rija e amendoim.", "?peanuts ?tree_nuts"],
  [
    "pt",
    "ALÉRGICOS: CONTÉM DERIVADOS DE SOJA. PODE CONTER LEITE. NÃO CONTÉM GLÚTEN.",
    "-gluten ?milk +soy",
  ],
])("reads a trace statement: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});

it.each([
  ["en", "Chocolate (may contain nuts), milk", "+milk ?tree_nuts"],
  ["en", "Hazelnuts (may contain shell), milk", "+milk +tree_nuts"],
  ["en", "Hazelnuts. May contain traces.", "+tree_nuts"],
  ["en", "Salmon, may contain bones", "+fish"],
  ["en", "May contain nuts. Milk, sugar", "+milk ?tree_nuts"],
  ["en", "May contain nuts and contains milk", "+milk ?tree_nuts"],
  ["en", "May contain nuts Ingredients: wheat", "+gluten ?tree_nuts"],
  ["en", "Cocoa may contain nuts, wheat flour, sugar", "+gluten ?tree_nuts"],
  ["en", "Trace elements, milk", "+milk"],
  ["en", "Bakery fat, eggs", "+eggs"],
  ["en", "Milk. May contain milk.", "+milk"],
  ["en", "Milk may contain nuts", "+milk ?tree_nuts"],
  ["de", "Enthält Milch, kann Nüsse enthalten", "+milk ?tree_nuts"],
  ["de", "Milch, Spurenelemente, Soja", "+milk +soy"],
  ["nl", "Bevat tarwe, kan melk bevatten", "+gluten ?milk"],
])("keeps an ingredient out of a trace statement: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});

it.each([
  ["en", "Oats. Serve with milk, yogurt or nuts.", "+gluten"],
  ["en", "Serve with milk, contains soya", "+soy"],
  ["en", "Rice, great with wheat, eggs", "+eggs +gluten"],
  ["de", "Hafer. Mit Milch servieren.", "+gluten"],
  ["fr", "Avoine. À déguster avec du lait.", "+gluten"],
])("ignores a serving suggestion: %s %j", (language, text, expected) => {
  expect(checkText(language, "ingredients", text)).toBe(expected);
});
