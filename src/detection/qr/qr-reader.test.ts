import { describe, expect, it } from "vitest";
import { renderFrame } from "../../../dev/simulation/render-frame";
import {
  createLargeBudget,
  getTrueCorners,
  renderLabels,
  SMALL_CAMERA,
} from "../../../test/support/label-scenes";
import {
  createSymbol,
  mapLuma,
  PASTA_PAYLOAD,
  placeSymbol,
  searchFrame,
} from "../../../test/support/qr-scenes";
import { createQrReader } from "./qr-reader";

const DECODED = { payload: PASTA_PAYLOAD, isDifferentSymbol: false };
const WITHHELD = { payload: null, isDifferentSymbol: false };

function readPlaced(
  reader,
  placed,
  { budget = createLargeBudget(), frame = renderLabels(placed) } = {},
) {
  return reader.read(frame, getTrueCorners(placed), budget);
}

function createDecodedReader(label = createSymbol(PASTA_PAYLOAD)) {
  const reader = createQrReader();
  expect(readPlaced(reader, placeSymbol(3, { label }))).toEqual(DECODED);
  return reader;
}

/** Of the payloads that differ in the last character, the one whose symbol differs least. */
function createNearestSymbol(options) {
  const modules = createSymbol(PASTA_PAYLOAD, options).modules.flat();
  function countDifferences(label) {
    return label.modules.flat().filter((isDark, index) => isDark !== modules[index]).length;
  }
  return [..."013456789abcdefghij"]
    .map((character) => createSymbol(PASTA_PAYLOAD.slice(0, -1) + character, options))
    .sort((first, second) => countDifferences(first) - countDifferences(second))[0];
}

describe("createQrReader before the first decode", () => {
  it.each([
    ["modules of 1.4 pixels", placeSymbol(1.4, { rollDegrees: 25 })],
    ["a yaw of 55°", placeSymbol(3.5, { rollDegrees: 110, yawDegrees: 55 })],
    ["a can", placeSymbol(3, { rollDegrees: 10, yawDegrees: 15, canRadiusMm: 33 })],
    ["a tenth of the light", placeSymbol(2.5, { illumination: 0.1 })],
  ])("decodes one frame with %s", (_name, placed) => {
    expect(readPlaced(createQrReader(), placed)).toEqual(DECODED);
  });

  it.each([
    ["inverted", (frame) => mapLuma(frame, (luma) => 255 - luma)],
    [
      "mirrored",
      (frame) => mapLuma(frame, (_luma, { x, y }) => frame.data[(y + 1) * frame.width - 1 - x]),
    ],
    [
      "half in hard shadow",
      (frame) => mapLuma(frame, (luma, { x, y }) => (x + y > 380 ? luma / 2 : luma)),
    ],
  ])("decodes a plain symbol that is %s within four frames", (_name, changeFrame) => {
    const label = createSymbol(PASTA_PAYLOAD, { ecc: "medium" });
    const frame = changeFrame(renderLabels(placeSymbol(3, { label, rollDegrees: 15 })));
    const [code] = searchFrame(frame);
    const reader = createQrReader();

    const readings = [0, 1, 2, 3].map(() =>
      reader.read(frame, code.corners, createLargeBudget(), code),
    );

    expect(readings[3]).toEqual(DECODED);
  });

  it("averages frames that are too noisy to decode alone", () => {
    const placed = placeSymbol(1.7, { rollDegrees: 25 });
    const camera = { ...SMALL_CAMERA, noiseSigma: 28 };
    const frames = [1, 2, 3, 4, 5, 6].map((seed) =>
      renderFrame({ camera, labels: [placed], seed }),
    );
    const reader = createQrReader();

    const alone = frames.map((frame) => readPlaced(createQrReader(), placed, { frame }));
    const together = frames.map((frame) => readPlaced(reader, placed, { frame }));

    expect(alone).not.toContainEqual(DECODED);
    expect(together).toContainEqual(DECODED);
  });

  it.each([
    ["the budget is spent", placeSymbol(3), 0],
    ["the symbol is too small", placeSymbol(0.8), 1000],
  ])("does no work when %s", (_name, placed, remaining) => {
    const budget = { remaining };

    expect(readPlaced(createQrReader(), placed, { budget })).toEqual(WITHHELD);
    expect(budget.remaining).toBe(remaining);
  });
});

describe("createQrReader after a decode", () => {
  it.each([2.5, 1.5, 0.6])(
    "keeps the payload without a budget at %d pixels a module",
    (moduleSizePx) => {
      const placed = placeSymbol(moduleSizePx, { rollDegrees: 40 });

      expect(readPlaced(createDecodedReader(), placed, { budget: { remaining: 0 } })).toEqual(
        DECODED,
      );
    },
  );

  it.each([3, 6])("notices a payload that differs in one character in version %i", (version) => {
    const reader = createDecodedReader(createSymbol(PASTA_PAYLOAD, { version }));
    const placed = placeSymbol(3, { label: createNearestSymbol({ version }) });

    expect(readPlaced(reader, placed)).toEqual({ payload: null, isDifferentSymbol: true });
  });

  it("withholds the payload from a similar symbol while there is no budget to decode it", () => {
    const placed = placeSymbol(1.5, { label: createNearestSymbol({}) });

    expect(readPlaced(createDecodedReader(), placed, { budget: { remaining: 0 } })).toEqual(
      WITHHELD,
    );
  });

  it("withholds the payload from an unreadable other symbol, then reports it as different", () => {
    const { modules, ...label } = createSymbol(PASTA_PAYLOAD);
    const scrambled = modules.map((row, rowIndex) =>
      rowIndex > 8 && rowIndex < 21
        ? row.map((isDark, column) => (column > 6 ? !isDark : isDark))
        : row,
    );
    const placed = placeSymbol(3, { label: { ...label, modules: scrambled } });
    const reader = createDecodedReader();

    const readings = [0, 1, 2].map(() => readPlaced(reader, placed));

    expect(readings).toEqual([WITHHELD, WITHHELD, { payload: null, isDifferentSymbol: true }]);
  });
});
