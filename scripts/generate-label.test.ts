import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { scanGrayBuffer } from "@undecaf/zbar-wasm";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createDetector } from "@/detection/create-detector";
import { detectSteadily } from "../test/support/label-scenes";
import { runScript } from "../test/support/run-script";
import { readWithZxing } from "./detector-benchmark/zxing";
import { loadLumaFrame } from "./images/load-image";

const directory = mkdtempSync(path.join(tmpdir(), "packvoice-label-"));
afterAll(() => rmSync(directory, { recursive: true }));

function runGenerateLabel(options) {
  const defaults = { url: "https://a.example/aqr/7", category: "Personal care", "width-mm": "35" };
  const flags = Object.entries({ ...defaults, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runScript("generate-label.ts", ...flags);
}

describe.each([
  { moduleCount: 29, url: "https://a.example/aqr/7" },
  { moduleCount: 41, url: `https://a.example/catalogue/products/aqr/${"x".repeat(50)}` },
])("a generated label of $moduleCount modules", ({ moduleCount, url }) => {
  const payload = `${url}?w=35&c=personal_care`;
  const svgPath = path.join(directory, "new", `${moduleCount}.svg`);
  const pngPath = path.join(directory, `${moduleCount}.png`);

  beforeAll(async () => {
    runGenerateLabel({ url, "output-file": svgPath });
    await sharp(svgPath).resize(510).png().toFile(pngPath);
  }, 60_000);

  it("is 1.7 QR widths square, in millimetres", () => {
    expect(readFileSync(svgPath, "utf8")).toMatch(/^<svg [^>]*width="59.5mm" height="59.5mm"/);
  });

  it("is read by the app's detector", async () => {
    expect(detectSteadily(createDetector(), await loadLumaFrame(pngPath))).toMatchObject([
      { category: "personal_care", markerWidthMm: 35, rawPayload: payload },
    ]);
  });

  it("is read by zxing-wasm", async () => {
    expect((await readWithZxing(await loadLumaFrame(pngPath))).payloads).toEqual([payload]);
  });

  it("is read by ZBar", async () => {
    const { data, width, height } = await loadLumaFrame(pngPath);
    const symbols = await scanGrayBuffer(data.slice().buffer, width, height);
    expect(symbols.map((symbol) => symbol.decode())).toEqual([payload]);
  });
});

describe("generate:label", () => {
  it.each([
    [{ url: "https://a.example/about" }, "is not accessible"],
    [{ category: "toys" }, "Use one of food, drink"],
    [{ "width-mm": "22" }, "can state only 15, 20, 25"],
  ])("refuses %j and writes nothing", (options, message) => {
    const svgPath = path.join(directory, "refused.svg");
    const { status, stderr } = runGenerateLabel({ ...options, "output-file": svgPath });
    expect([status, stderr, existsSync(svgPath)]).toEqual([
      1,
      expect.stringContaining(message),
      false,
    ]);
  });
});
