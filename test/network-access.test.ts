import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";

const SOURCE_DIRECTORY = path.join(__dirname, "../src");

/** Returns the app's source files whose code, without its comments, matches `pattern`. */
function findSources(pattern: RegExp): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .filter((name) => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, name), "utf8");
      return pattern.test(source.replace(/\/\*[^]*?\*\/|(?<!:)\/\/.*/g, ""));
    })
    .map((name) => name.replaceAll(path.sep, "/"));
}

describe("network access in the app's source", () => {
  it("calls fetch only in the content client's session", () => {
    expect(findSources(/\bfetch\s*\(/)).toEqual(["product/http-session.ts"]);
  });

  it("imports a fetch implementation only to hand it to the content client", () => {
    expect(findSources(/["']expo\/fetch["']/)).toEqual(["services/device/device-services.ts"]);
  });

  it("uses no other API that makes a request", () => {
    const pattern =
      /\b(?:XMLHttpRequest|WebSocket|EventSource|sendBeacon|WebView|SvgUri|openURL)\b|\buri:/;
    expect(findSources(pattern)).toEqual([]);
  });
});
