import { expect, it } from "vitest";
import { foldText } from "./fold-text";

it.each([
  ["MILK", "milk"],
  ["Crème Fraîche", "creme fraiche"],
  ["Grieß, ŒUFS", "griess, oeufs"],
  ["Wei\u00adzen", "weizen"],
])("folds %j to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
