import { expect, test } from "vitest";
import {
  formatCalendarDate,
  formatDate,
  formatList,
  formatNumber,
  formatRelativeDate,
} from "./formats";

const NOW = new Date(2027, 2, 15, 0, 30);

test.each([
  [new Date(2027, 2, 15, 0, 10), "today"],
  [new Date(2027, 2, 14, 23, 50), "yesterday"],
  [new Date(2027, 2, 2), "13 days ago"],
  [new Date(2027, 2, 1), "2 weeks ago"],
  [new Date(2026, 11, 1), "3 months ago"],
  [new Date(2024, 0, 1), "3 years ago"],
])("%s is %s", (date, expectedText) => {
  expect(formatRelativeDate(date, NOW, "en")).toBe(expectedText);
});

test("a date after a clock change into the past is today", () => {
  expect(formatRelativeDate(new Date(2027, 2, 20), NOW, "en")).toBe("today");
});

test("relative dates use the language's own words", () => {
  expect(formatRelativeDate(new Date(2027, 2, 13), NOW, "de")).toBe("vorgestern");
});

test("a date is the local calendar day, with the month spelt out", () => {
  expect(formatDate(NOW, "en")).toBe("15 March 2027");
});

test("a calendar date is formatted as written", () => {
  expect(formatCalendarDate("2027-01-01", "de")).toBe("1. Januar 2027");
});

test("a list uses the language's conjunction", () => {
  expect(formatList(["lait", "soja", "œufs"], "fr")).toBe("lait, soja et œufs");
});

test("a number uses the language's decimal separator", () => {
  expect(formatNumber(1.5, "nl")).toBe("1,5");
});
