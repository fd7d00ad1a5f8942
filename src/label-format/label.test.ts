import { describe, expect, it } from "vitest";
import { createLabel } from "./label";

describe("createLabel", () => {
  it.each([
    [20, 29],
    [53, 29],
    [54, 33],
    [271, 57],
  ])("encodes %i characters in %i modules", (length, moduleCount) => {
    const payload = "https://a.example/".padEnd(length, "x");
    expect(createLabel({ payload, category: "food", widthMm: 25 }).modules).toHaveLength(
      moduleCount,
    );
  });
});
