import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { OATS_PAYLOAD, placeLabel, renderLabels } from "../test/support/label-scenes";
import { runScript } from "../test/support/run-script";

const directory = await mkdtemp(path.join(tmpdir(), "packvoice-scan-"));
const imagePath = path.join(directory, "oats.png");
const clipPath = path.join(directory, "clip");
const placed = placeLabel(70, { center: { x: 120, y: 135 } });

function writeImage(filePath, { data, width, height }) {
  return sharp(data, { raw: { width, height, channels: 1 } }).toFile(filePath);
}

beforeAll(async () => {
  await mkdir(clipPath);
  await writeImage(imagePath, renderLabels(placed));
  await writeImage(path.join(clipPath, "9.jpg"), renderLabels());
  await writeImage(path.join(clipPath, "10.jpg"), renderLabels(placed));
});

afterAll(() => rm(directory, { recursive: true }));

describe("scan:images", () => {
  it("shows an image for 8 frames, and prints each detection", () => {
    const { results, status } = runScript("scan-images.ts", imagePath);

    expect(status).toBe(0);
    expect(results).toEqual([{ path: imagePath, frames: Array(8).fill(expect.anything()) }]);
    expect(results[0].frames[7]).toEqual({
      durationMs: expect.any(Number),
      detections: [
        {
          bbox: {
            x: expect.closeTo(85, -0.5),
            y: expect.closeTo(100, -0.5),
            w: expect.closeTo(70, -0.5),
            h: expect.closeTo(70, -0.5),
          },
          horizontalOffset: expect.closeTo(-0.5),
          distanceM: expect.closeTo(placed.distanceM, 1),
          band: "close",
          hasMarker: true,
          category: "food",
          rawPayload: OATS_PAYLOAD,
          codeId: "oats1",
        },
      ],
    });
  });

  it.each(["node", "hermes"])("scans a directory's frames in order on %s", (engine) => {
    const { results } = runScript("scan-images.ts", "--engine", engine, clipPath);

    expect(results[0].frames).toMatchObject([
      { detections: [] },
      { detections: [{ codeId: "oats1" }] },
    ]);
  });

  it("names the cause of each bad path, and continues", async () => {
    const [missingPath, textPath, emptyPath] = ["missing", "text.png", "empty"].map((name) =>
      path.join(directory, name),
    );
    await writeFile(textPath, "not an image");
    await mkdir(emptyPath);

    const { results, status } = runScript(
      "scan-images.ts",
      missingPath,
      textPath,
      emptyPath,
      imagePath,
    );

    expect(results.map(({ error }) => error)).toEqual([
      expect.stringContaining("no such file or directory"),
      expect.stringContaining("text.png is not a readable PNG or JPEG"),
      expect.stringContaining("contains no PNG or JPEG file"),
      undefined,
    ]);
    expect(status).toBe(1);
  });

  it("refuses an unknown engine", () => {
    const { stderr, status } = runScript("scan-images.ts", "--engine", "v8", imagePath);

    expect(stderr).toContain("Allowed choices are node, hermes");
    expect(status).toBe(1);
  });
});
