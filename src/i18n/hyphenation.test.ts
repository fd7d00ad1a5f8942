import { expect, test } from "vitest";
import { insertBreakHints } from "./hyphenation";

test("only words longer than the line get soft hyphens", () => {
  const text = insertBreakHints("Einstellungen öffnen", "de", 8);
  expect(text.replaceAll("\u00ad", "-")).toBe("Ein-stel-lun-gen öffnen");
});

test("a long word in a language without patterns can still wrap", () => {
  expect(insertBreakHints("Fullkornsrågmjöl", "sv", 8)).toContain("\u00ad");
});

test("a host name wraps after its dots, without hyphens", () => {
  const text = insertBreakHints("packs.manufacturer.example", "en", 8);
  expect(text.replaceAll("\u200b", "|")).toBe("packs.|manufacturer.|example");
});
