import { expect, test } from "vitest";
import { hyphenateLongWords } from "./hyphenation";

test("only words longer than the line get soft hyphens", () => {
  const text = hyphenateLongWords("Einstellungen öffnen", "de", 8);
  expect(text.replaceAll("\u00ad", "-")).toBe("Ein-stel-lun-gen öffnen");
});

test("text in a language without patterns is unchanged", () => {
  expect(hyphenateLongWords("Fullkornsrågmjöl", "sv", 8)).toBe("Fullkornsrågmjöl");
});
