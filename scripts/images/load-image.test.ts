import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { describe, expect, it, onTestFinished } from "vitest";
import { listImagePaths, loadLumaFrame } from "./load-image";

/** One black pixel and one grey pixel. */
function createImage() {
  return sharp(Uint8Array.of(0, 0, 0, 120, 120, 120), {
    raw: { width: 2, height: 1, channels: 3 },
  });
}

describe("loadLumaFrame", () => {
  it.each([
    ["RGB", (image) => image.png()],
    ["grey", (image) => image.toColourspace("b-w").png()],
    ["grey with alpha", (image) => image.toColourspace("b-w").ensureAlpha().png()],
    ["16-bit RGB", (image) => image.toColourspace("rgb16").png()],
    ["16-bit grey", (image) => image.toColourspace("grey16").png()],
    ["palette", (image) => image.png({ palette: true })],
  ])("gives one byte for each pixel of a %s PNG", async (_name, encode) => {
    const frame = await loadLumaFrame(await encode(createImage()).toBuffer());

    expect(frame).toMatchObject({ width: 2, height: 1, bytesPerRow: 2 });
    expect([...frame.data]).toEqual([0, expect.closeTo(120, -0.5)]);
  });

  it("shows transparent pixels as white", async () => {
    const { data } = await loadLumaFrame(await createImage().ensureAlpha(0).png().toBuffer());

    expect([...data]).toEqual([255, 255]);
  });

  it("applies the EXIF orientation", async () => {
    const jpeg = await createImage().withMetadata({ orientation: 8 }).jpeg().toBuffer();

    const { width, height, data } = await loadLumaFrame(jpeg);

    expect([width, height]).toEqual([1, 2]);
    expect(data[0]).toBeGreaterThan(data[1] + 60);
  });

  it("rejects a truncated file", async () => {
    const noise = { type: "gaussian", mean: 128, sigma: 30 };
    const jpeg = await sharp({ create: { width: 99, height: 99, channels: 3, noise } })
      .jpeg()
      .toBuffer();

    await expect(loadLumaFrame(jpeg.subarray(0, jpeg.length / 2))).rejects.toThrow(/premature end/);
  });
});

describe("listImagePaths", () => {
  it("lists only images, in natural order", async () => {
    const directory = await mkdtemp(path.join(tmpdir(), "packvoice-images-"));
    onTestFinished(() => rm(directory, { recursive: true }));
    await mkdir(path.join(directory, "old.png"));
    for (const name of ["f-10.png", "f-2.JPG", "f-1.jpeg", "._f-1.jpeg", "truth.json"]) {
      await writeFile(path.join(directory, name), "");
    }

    const paths = await listImagePaths(directory);

    expect(paths.map((imagePath) => path.basename(imagePath))).toEqual([
      "f-1.jpeg",
      "f-2.JPG",
      "f-10.png",
    ]);
  });
});
