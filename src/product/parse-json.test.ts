import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseJson } from "./parse-json";
import { runToCompletion } from "./time-slicing";

/** Makes every container around it long enough to be parsed member by member. */
const PADDING = " ".repeat(40_000);

function parse(text) {
  return runToCompletion(parseJson(text));
}

function tryParse(parseText, text) {
  try {
    return JSON.stringify(parseText(text));
  } catch {
    return "error";
  }
}

describe("parseJson", () => {
  it("agrees with JSON.parse on long documents", () => {
    fc.assert(
      fc.property(fc.jsonValue(), fc.string(), (value, key) => {
        const json = JSON.stringify(value);
        const text = `{${JSON.stringify(key)} : [${json},${PADDING}${json}], "last": [${PADDING}]}`;
        expect(JSON.stringify(parse(text))).toBe(JSON.stringify(JSON.parse(text)));
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it("accepts and refuses the same damaged documents as JSON.parse", () => {
    const template = '{"a":[1,"x\\",]",~{"b:":~null}],"c":{~"d":[~]}}';
    for (let index = 0; index <= template.length; index++) {
      for (const replacement of ["", ",", ":", '"', "]", "}", "[", "x"]) {
        const damaged = template.slice(0, index) + replacement + template.slice(index + 1);
        const text = damaged.replaceAll("~", PADDING);
        expect(tryParse(parse, text), damaged).toBe(tryParse(JSON.parse, text));
      }
    }
  });

  it("keeps __proto__ as an ordinary key", () => {
    const value = parse(`{"__proto__":{"name":"x"}${PADDING}}`);
    expect([Object.keys(value), value.name]).toEqual([["__proto__"], undefined]);
  });

  it("reads a raw line break inside a string", () => {
    expect(parse('{\n"a": "one\r\ntwo"\n}')).toEqual({ a: "one\ntwo" });
  });

  it("accepts 64 levels of nesting and refuses 65", () => {
    expect(() => parse("[".repeat(64) + "]".repeat(64))).not.toThrow();
    expect(() => parse("[".repeat(65) + "]".repeat(65))).toThrow("nested deeper than 64");
  });

  it.each(['{"name":"Oa', '{"name":"Oats","sections":['])("names the truncation of %s", (text) => {
    expect(() => parse(text)).toThrow("truncated");
  });
});
