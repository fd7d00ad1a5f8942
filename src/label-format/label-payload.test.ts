import { describe, expect, it } from "vitest";
import { createLabelPayload, InvalidLabelUrlError } from "./label-payload";

const CONTENT = { category: "drink", widthMm: 35 };

describe("createLabelPayload", () => {
  it.each([
    ["https://a.example/aqr/7", "https://a.example/aqr/7?w=35&c=drink"],
    [" https://a.example/aqr/7/#top\n", "https://a.example/aqr/7/?w=35&c=drink"],
    ["https://a.example/aqr/7?W=15&x=1&c=food", "https://a.example/aqr/7?x=1&w=35&c=drink"],
  ])("sets the hints of %j", (url, expected) => {
    expect(createLabelPayload(url, CONTENT)).toBe(expected);
  });

  it("leaves a GS1 Digital Link unchanged", () => {
    const url = "https://a.example/01/09506000134352?17=301231";
    expect(createLabelPayload(url, CONTENT)).toBe(url);
  });

  it.each(["https://a.example/about", "https://localhost/aqr/7", ""])("refuses %j", (url) => {
    expect(() => createLabelPayload(url, CONTENT)).toThrow(InvalidLabelUrlError);
  });

  it("refuses a URL that needs more than 57 modules", () => {
    const url = `https://a.example/${"x".repeat(250)}/aqr/7`;
    expect(() => createLabelPayload(url, CONTENT)).toThrow("the limit is 271");
  });
});
