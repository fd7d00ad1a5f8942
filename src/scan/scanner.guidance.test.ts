import { describe, expect, it } from "vitest";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import {
  createCode,
  createScannerHarness,
  createUndecodedCode,
} from "../../test/scan/scanner-harness";

const LEFT = { horizontalOffset: -0.6 };
const RIGHT = { horizontalOffset: 0.6 };

function createUncategorisedFrame() {
  const frame = createScriptedFrame([createUndecodedCode("oats", 2)]);
  return { ...frame, codes: [{ ...frame.codes[0], category: null, markerWidthMm: null }] };
}

describe("finding a code", () => {
  it("is silent while searching", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([], 10_000);
    expect(scan.getView().state).toBe("searching");
    expect(scan.log).toMatchObject({ speech: [], ticks: [], impacts: [] });
  });

  it("cues, vibrates and speaks in the first frame that has a marker", () => {
    const scan = createScannerHarness();
    scan.scanner.handleFrame(createScriptedFrame([createUndecodedCode("oats", 2, LEFT)]));
    expect(scan.getView().state).toBe("tracking");
    expect(scan.getHeadline()).toBe("Code found, left, about 2 metres");
    expect(scan.log).toMatchObject({
      speech: [{ text: "Food, about 2 metres" }],
      ticks: [{ pan: expect.closeTo(-0.6) }],
      impacts: [{ impact: "medium" }],
    });
  });

  it("returns to searching 1.5 s after the last detection, even if frames stop", async () => {
    const scan = createScannerHarness();
    scan.scanner.handleFrame(createScriptedFrame([createUndecodedCode("oats", 2)]));
    await scan.clock.advance(1499);
    expect(scan.getView().state).toBe("tracking");
    await scan.clock.advance(1);
    expect(scan.getView().state).toBe("searching");
  });

  it("waits for a category that arrives within 500 ms", async () => {
    const scan = createScannerHarness();
    await scan.showFrames(createUncategorisedFrame, 400);
    await scan.showCodes([createUndecodedCode("oats", 2)]);
    expect(scan.getSpokenTexts()).toEqual(["Food, about 2 metres"]);
  });

  it("says Product after 500 ms without a category", async () => {
    const scan = createScannerHarness();
    await scan.showFrames(createUncategorisedFrame, 1000);
    expect(scan.log.speech).toMatchObject([{ text: "Product, about 2 metres", timeMs: 500 }]);
  });

  it("ignores a plain QR until it decodes", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("pasta", 0.5)]);
    expect(scan.getView().state).toBe("searching");
  });

  it("does not announce a code again when the detector gives it a new track", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("oats", 2, { trackId: 1 })]);
    await scan.showCodes([], 300);
    await scan.showCodes([createUndecodedCode("oats", 2, { trackId: 2 })], 5000);
    expect(scan.getSpokenTexts()).toHaveLength(1);
  });
});

describe("approaching a code", () => {
  it("announces each band once", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("oats", 3)]);
    await scan.showCodes([createUndecodedCode("oats", 1.5)]);
    await scan.showCodes([createUndecodedCode("oats", 1)]);
    await scan.showCodes([createUndecodedCode("oats", 0.5)]);
    await scan.showCodes([createUndecodedCode("oats", 0.2)], 1000);
    expect(scan.getSpokenTexts()).toEqual([
      "Food, about 3 metres",
      "Food, about 1.5 metres",
      "Food, about 0.5 metres",
      "Food, about 0.2 metres",
    ]);
  });

  it("speaks the distance at the time of speaking", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("oats", 3)], 100);
    await scan.showCodes([createUndecodedCode("oats", 1.5)], 900);
    await scan.showCodes([createUndecodedCode("oats", 0.5)]);
    expect(scan.getSpokenTexts()).toEqual(["Food, about 3 metres", "Food, about 0.5 metres"]);
  });

  it("says nothing for a hand that shakes at a band limit", async () => {
    const scan = createScannerHarness();
    await scan.showFrames((timeMs) => {
      const distanceM = 0.7 + 0.07 * Math.sin(timeMs / 300);
      return createScriptedFrame([createUndecodedCode("oats", distanceM)]);
    }, 20_000);
    expect(scan.getSpokenTexts()).toHaveLength(1);
  });

  it("keeps guiding after a failed fetch", async () => {
    const scan = createScannerHarness();
    scan.contentClient.setConditions({ errorKind: "network" });
    await scan.showCodes([createCode("oats", 0.5)], 5000);
    await scan.showCodes([createCode("oats", 0.2)]);
    expect(scan.getSpokenTexts().at(-1)).toBe("Food, about 0.2 metres");
    expect(scan.log.toneVolume).not.toBeNull();
  });

  it("shows Hold steady when the code is near enough to decode", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("oats", 0.5)]);
    expect(scan.getHeadline()).toBe("Hold steady");
  });

  it("shows and says Move back a little, once, when a close code does not decode", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createUndecodedCode("oats", 0.1)], 10_000);
    expect(scan.getHeadline()).toBe("Move back a little");
    expect(scan.getSpokenTexts()).toEqual(["Food, about 0.1 metres", "Move back a little"]);
  });

  it("speaks feet when they are selected", async () => {
    const scan = createScannerHarness({ settings: { units: "ft" } });
    await scan.showCodes([createUndecodedCode("oats", 2)]);
    expect(scan.getSpokenTexts()).toEqual(["Food, about 7 feet"]);
  });

  it.each([
    [false, ["Food, about 2 metres"]],
    [true, ["Food, left, about 2 metres", "Up", "Ahead"]],
  ])("with Spoken directions %s says %j", async (spokenDirections, expectedTexts) => {
    const scan = createScannerHarness({ settings: { spokenDirections } });
    for (const position of [LEFT, { verticalOffset: -0.6 }, {}]) {
      await scan.showCodes([createUndecodedCode("oats", 2, position)]);
    }
    expect(scan.getSpokenTexts()).toEqual(expectedTexts);
  });
});

describe("several codes", () => {
  const FOOD = createUndecodedCode("oats", 1, LEFT);
  const DRINK = createUndecodedCode("juice", 1.5, RIGHT);
  const MEDICINE = createUndecodedCode("paracetamol", 2);

  it("tracks the nearest", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([MEDICINE, FOOD, DRINK]);
    expect(scan.getView().status).toMatchObject({ category: "food", productCount: 3 });
  });

  it("tracks the most central of packs at the same distance", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([FOOD, { ...MEDICINE, distanceM: 1.02 }, { ...DRINK, distanceM: 0.99 }]);
    expect(scan.getView().status).toMatchObject({ category: "medicine" });
  });

  it.each([
    [0.9, "food"],
    [0.7, "drink"],
  ])("with a target at 1 m and another code at %d m, tracks %s", async (distanceM, category) => {
    const scan = createScannerHarness();
    await scan.showCodes([FOOD]);
    await scan.showCodes([FOOD, { ...DRINK, distanceM }]);
    expect(scan.getView().status).toMatchObject({ category });
  });

  it("cycles with Next code in an order that later distances do not change", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([FOOD, DRINK, MEDICINE]);
    const categories = [];
    for (let pressCount = 0; pressCount < 4; pressCount++) {
      scan.scanner.selectNextCode();
      await scan.showCodes([FOOD, DRINK, { ...MEDICINE, distanceM: 0.8 }]);
      categories.push(scan.getView().status.category);
    }
    expect(categories).toEqual(["drink", "medicine", "food", "drink"]);
  });

  it("skips further packs of the same product", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([
      createCode("oats", 0.4),
      createCode("oats", 0.5, { trackId: 99 }),
      DRINK,
    ]);
    scan.scanner.selectNextCode();
    expect(scan.getView().status).toMatchObject({ category: "drink" });
  });

  it("answers Next code at once", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([FOOD, DRINK], 100);
    scan.scanner.selectNextCode();
    expect(scan.getSpokenTexts()).toEqual(["Food, about 1 metre", "Drink, about 1.5 metres"]);
  });

  it("says so when Next code has no other code", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([FOOD]);
    scan.scanner.selectNextCode();
    expect(scan.getSpokenTexts().at(-1)).toBe("No other code in view");
  });

  it("says and shows the nearest three by name or category, counting identical packs once", async () => {
    const scan = createScannerHarness();
    const secondPack = createCode("oats", 0.6, { trackId: 99 });
    const farCode = createUndecodedCode("shampoo", 3);
    await scan.showCodes([farCode, MEDICINE, DRINK, secondPack, createCode("oats", 0.4, LEFT)]);
    scan.scanner.describeView();
    const expectedLines = [
      "Porridge oats, left, about 0.4 metres",
      "Drink, right, about 1.5 metres",
      "Medicine, ahead, about 2 metres",
      "1 more code",
    ];
    expect(scan.getSpokenTexts().at(-1)).toBe(expectedLines.join(". "));
    expect(scan.scanner.accessibility.getState().message.text).toBe(expectedLines.join("\n"));
  });
});

describe("an ordinary QR", () => {
  const MESSAGE = "This is not an accessible product code";

  it("is announced once while it stays in view, with no cue or request", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createCode("website")], 10_000);
    expect(scan.getSpokenTexts()).toEqual([MESSAGE]);
    expect(scan.getHeadline()).toBe(MESSAGE);
    expect(scan.log.ticks).toEqual([]);
    expect(scan.contentClient.requests).toEqual([]);
  });

  it("is announced again after it has left the view", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createCode("website")]);
    await scan.showCodes([]);
    await scan.showCodes([createCode("website")]);
    expect(scan.getSpokenTexts()).toEqual([MESSAGE, MESSAGE]);
  });

  it("is never announced over an accessible target", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createCode("website", 0.2), createUndecodedCode("oats", 2)], 10_000);
    expect(scan.getSpokenTexts()).toEqual(["Food, about 2 metres"]);
  });
});

describe("hints", () => {
  function createDarkFrame() {
    return createScriptedFrame([], 10);
  }

  it("gives one hint in a long search, without a cue", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([], 90_000);
    expect(scan.getSpokenTexts()).toEqual(["No code yet. Sweep slowly, or turn the pack."]);
    expect(scan.log.ticks).toEqual([]);
  });

  it("offers the torch once when the picture is too dark", async () => {
    const scan = createScannerHarness();
    await scan.showFrames(createDarkFrame, 60_000);
    expect(scan.getSpokenTexts()).toEqual(["Too dark. Turn on the torch."]);
  });

  it("does not offer a torch that the phone lacks", async () => {
    const scan = createScannerHarness();
    scan.scanner.cameraSession.handleStarted({ hasTorch: false });
    await scan.showFrames(createDarkFrame, 3000);
    expect(scan.getSpokenTexts()).toEqual(["Too dark. Uncover the camera, or find more light."]);
  });

  it("ignores a hand that passes over the lens", async () => {
    const scan = createScannerHarness();
    await scan.showFrames(createDarkFrame, 1000);
    await scan.showCodes([]);
    expect(scan.getSpokenTexts()).toEqual([]);
  });
});
