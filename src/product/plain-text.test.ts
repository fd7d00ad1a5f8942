import { describe, expect, it } from "vitest";
import { toPlainText } from "./plain-text";
import { runToCompletion } from "./time-slicing";

describe("toPlainText", () => {
  it.each([
    ["Salt &amp; N&uuml;sse &#8211; 5&nbsp;g", "Salt & Nüsse – 5 g"],
    ["N&amp;uuml;sse", "Nüsse"],
    ["R&D &notes", "R&D &notes"],
    ['Voll<b class="allergen">milch</b>pulver', "Vollmilchpulver"],
    ["<p>Contains milk</p><p>Nut-free</p>", "Contains milk\nNut-free"],
    ["&lt;p&gt;Oats&lt;/p&gt;", "Oats"],
    ["Salt <0.5 g, fibre >3 g", "Salt <0.5 g, fibre >3 g"],
    ["<a little milk>", "<a little milk>"],
    ["\u202eklim\u202c &#x202e;x\u2066", "klim x"],
    ["pea\u00adnu\u200bts\u0000\u001b", "peanuts"],
    ["  one \t two\r\n\r\n three ", "one two\nthree"],
    ["mi\u200dlk 👩\u200d🍳", "milk 👩\u200d🍳"],
    ["Nu\u0308sse", "Nüsse"],
    ["{{name}} $t(scan.open)", "{{name}} $t(scan.open)"],
  ])("turns %j into %j", (rawText, expectedText) => {
    expect(runToCompletion(toPlainText(rawText))).toBe(expectedText);
  });

  it("composes accents across the steps of a long text", () => {
    const text = runToCompletion(toPlainText("Nu\u0308sse ".repeat(3000)));
    expect(text).toBe("Nüsse ".repeat(3000).trim());
  });

  it("cuts a run of combining marks", () => {
    expect(runToCompletion(toPlainText(`1${"\u0301\u0323".repeat(50_000)}`))).toHaveLength(9);
  });

  it("decodes entities across the steps of a long text", () => {
    expect(runToCompletion(toPlainText("a&uuml;".repeat(3000)))).toBe("aü".repeat(3000));
  });
});
