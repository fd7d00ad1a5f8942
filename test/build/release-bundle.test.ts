import { execFile } from "node:child_process";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createLabel } from "@/label-format/label";
import { CAMERA_1080P } from "../../dev/simulation/camera-model";
import { renderFrame } from "../../dev/simulation/render-frame";
import { SAMPLE_PRODUCTS } from "../../dev/samples/sample-catalog";
import { createFakeCameraFrame } from "../fakes/fake-camera-frame";
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from "./expo-command";
import { createFrameRuntime } from "./frame-runtime";

const HERMES_MAGIC = "c61fbc03c103191f";
const CLIP_FRAME_COUNT = 8;

const HERMES_COMPILER_PATH = path.join(
  PROJECT_ROOT,
  "node_modules/hermes-compiler/hermesc",
  { darwin: "osx-bin", linux: "linux64-bin", win32: "win64-bin" }[process.platform],
  "hermesc",
);

const outputDirectory = createTemporaryDirectory();

// As in the Xcode and Gradle builds, Metro writes unminified JavaScript and hermesc compiles it. One
// export thereby gives both the bytecode and a form of the worklet that Node can run.
beforeAll(() =>
  runExpo([
    "export",
    "--no-bytecode",
    "--no-minify",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]),
);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("the %s release bundle", (platform) => {
  function getExportedPath(extension) {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
    return path.join(directory, fileName);
  }

  it("compiles to Hermes bytecode", async () => {
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    const args = ["-emit-binary", "-O", "-w", "-out", bytecodePath, getExportedPath(".js")];
    await promisify(execFile)(HERMES_COMPILER_PATH, args);
    expect(readFileSync(bytecodePath).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  it("has no module from dev/, test/ or scripts/", () => {
    const { sources } = JSON.parse(readFileSync(getExportedPath(".map"), "utf8"));
    const topLevelNames = new Set(sources.map((source) => source.split("/").find(Boolean)));
    const bundledEntries = readdirSync(PROJECT_ROOT).filter((name) => topLevelNames.has(name));
    expect(bundledEntries).toEqual(["assets", "index.ts", "node_modules", "src"]);
  });

  it("has no sample product", () => {
    const bundle = readFileSync(getExportedPath(".js"), "utf8");
    const samples = Object.values(SAMPLE_PRODUCTS);
    const brands = samples.map(({ translations }) => translations[0].brand).filter(Boolean);
    expect(brands.filter((brand) => bundle.includes(`"${brand}"`))).toEqual([]);
  });

  it("decodes a label in its frame worklet", () => {
    const payload = "https://example.com/aqr/müsli";
    const label = createLabel({ payload, category: "food", widthMm: 25 });
    const labels = [{ label, center: { x: 700, y: 400 }, distanceM: 0.3, rollDegrees: 20 }];
    const buffer = renderFrame({ camera: CAMERA_1080P, labels });
    const results = [];
    const runtime = createFrameRuntime(readFileSync(getExportedPath(".js"), "utf8"));
    const handleFrame = runtime.unpackWorklet("handleFrame", {
      currentActivationId: { getBlocking: () => 1 },
      isResultPending: { getBlocking: () => false, setBlocking: () => {} },
      deliverResult: (_activationId, result) => results.push(result),
    });

    for (let count = 0; count < CLIP_FRAME_COUNT; count++) {
      handleFrame(createFakeCameraFrame(buffer, "left"));
    }

    expect(results.at(-1).codes).toMatchObject([{ rawPayload: payload, category: "food" }]);
  });
});
