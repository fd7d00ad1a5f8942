import { describe, expect, it } from "vitest";
import {
  createCode,
  createScannerHarness,
  createUndecodedCode,
} from "../../test/scan/scanner-harness";

const LEFT = { horizontalOffset: -0.6 };
const RIGHT = { horizontalOffset: 0.6 };
const CHOCOLATE = createCode("chocolate", 0.5, LEFT);
const OATS = createCode("oats", 0.55, RIGHT);
const MILK_ALERT = "Hazelnut milk chocolate. Contains milk";
const OATS_ANNOUNCEMENT = "Porridge oats. Not mentioned: milk. Double tap to open details";

function createMilkAlertHarness(options = {}) {
  return createScannerHarness({ settings: { allergenAlerts: ["milk"] }, ...options });
}

describe("when a different code decodes", () => {
  it("speaks a waiting alert after the new product, under its own name", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE], 400);
    await scan.showCodes([OATS], 8000);
    expect(scan.getSpokenTexts().slice(1)).toEqual([
      OATS_ANNOUNCEMENT,
      `Scanned earlier: ${MILK_ALERT}`,
      "Food, about 0.6 metres",
    ]);
  });

  it("shows the waiting alert as a warning", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE], 400);
    await scan.showCodes([OATS]);
    expect(scan.scanner.accessibility.getState().message).toMatchObject({
      text: `Scanned earlier: ${MILK_ALERT}`,
      severity: "warning",
    });
  });

  it("speaks again an alert that Next code cut off", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE, OATS], 2100);
    scan.scanner.selectNextCode();
    await scan.showCodes([CHOCOLATE, OATS], 8000);
    expect(scan.getSpokenTexts().at(-1)).toBe(`Scanned earlier: ${MILK_ALERT}`);
  });

  it("does not say of the earlier product that an allergen is not mentioned", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([OATS], 400);
    await scan.showCodes([CHOCOLATE], 8000);
    expect(scan.getSpokenTexts()).toContain("Scanned earlier: Porridge oats");
    expect(scan.getSpokenTexts().join()).not.toContain("Not mentioned");
  });

  it.each([
    ["cuts off a name without a warning", OATS, CHOCOLATE, 1],
    ["lets an alert finish", CHOCOLATE, OATS, 0],
  ])("%s", async (_title, firstCode, secondCode, expectedStopCount) => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([firstCode], 700);
    await scan.showCodes([secondCode], 8000);
    expect(scan.log.speechStopCount).toBe(expectedStopCount);
  });

  it("speaks waiting names without warnings in one announcement", async () => {
    const scan = createScannerHarness();
    const codes = [CHOCOLATE, OATS, createCode("juice", 0.6)];
    for (let pressCount = 0; pressCount < 2; pressCount++) {
      await scan.showCodes(codes, 500);
      scan.scanner.selectNextCode();
    }
    await scan.showCodes(codes, 8000);
    expect(scan.getSpokenTexts().at(-1)).toBe(
      "Scanned earlier: Hazelnut milk chocolate. Porridge oats",
    );
  });

  it("speaks a waiting error", async () => {
    const scan = createScannerHarness();
    await scan.showCodes([createCode("unlisted", 0.5, LEFT)], 400);
    await scan.showCodes([OATS], 8000);
    expect(scan.getSpokenTexts().join()).toContain("Scanned earlier: No connection");
  });
});

describe("a waiting alert", () => {
  it("is spoken when another press cuts off the Repeat that stated it", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE], 1000);
    scan.scanner.repeat();
    scan.scanner.toggleTorch();
    await scan.showCodes([CHOCOLATE]);
    expect(scan.getSpokenTexts().at(-1)).toContain(MILK_ALERT);
  });

  it("is not spoken after a complete Repeat", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE], 1000);
    scan.scanner.repeat();
    await scan.showCodes([CHOCOLATE], 6000);
    expect(scan.getSpokenTexts().filter((text) => text.includes(MILK_ALERT))).toHaveLength(1);
  });

  it("stays ahead of guidance while screen reader focus moves", async () => {
    const scan = createMilkAlertHarness({ system: { isScreenReaderEnabled: true } });
    await scan.showCodes([createUndecodedCode("chocolate", 0.8, LEFT)]);
    await scan.showCodes([CHOCOLATE]);
    expect(scan.getSpokenTexts()[1]).toContain(MILK_ALERT);
  });

  it("is marked as the last scanned after a time in the background", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE], 1000);
    scan.system.setState({ isForeground: false });
    await scan.clock.advance(600_000);
    scan.system.setState({ isForeground: true });
    expect(scan.getSpokenTexts().at(-1)).toContain(`Last scanned: ${MILK_ALERT}`);
  });
});

describe("when the cues leave a named pack", () => {
  const NEW_CODE_GUIDANCE = "Code found, right, about 0.5 metres. Food";

  it("says so when an undecoded neighbour takes over its track", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([OATS]);
    await scan.showCodes([createUndecodedCode("chocolate", 0.5, RIGHT)], 6000);
    expect(scan.getSpokenTexts().slice(2)).toEqual([NEW_CODE_GUIDANCE]);
  });

  it("says so although a second pack of the product stays in view", async () => {
    const scan = createMilkAlertHarness();
    const secondPack = createCode("oats", 0.6, { ...LEFT, trackId: 99 });
    await scan.showCodes([OATS, secondPack]);
    await scan.showCodes([createUndecodedCode("chocolate", 0.5, RIGHT), secondPack], 6000);
    expect(scan.getSpokenTexts().slice(2)).toEqual([NEW_CODE_GUIDANCE]);
  });

  it("says nothing when the detector only withholds the payload for a few frames", async () => {
    const scan = createMilkAlertHarness();
    await scan.showCodes([OATS]);
    await scan.showCodes([{ ...OATS, isDecoded: false }], 400);
    await scan.showCodes([OATS], 6000);
    expect(scan.getSpokenTexts().slice(1)).toEqual([OATS_ANNOUNCEMENT]);
  });

  it("names the pack again when Next code returns to it", async () => {
    const scan = createMilkAlertHarness();
    const codes = [CHOCOLATE, { ...OATS, isDecoded: false }];
    for (let pressCount = 0; pressCount < 2; pressCount++) {
      await scan.showCodes(codes);
      scan.scanner.selectNextCode();
    }
    await scan.showCodes(codes);
    expect(scan.getSpokenTexts().at(-1)).toContain(MILK_ALERT);
  });
});

describe("after a return from Details", () => {
  async function returnFromDetails() {
    const scan = createMilkAlertHarness();
    await scan.showCodes([CHOCOLATE]);
    scan.scanner.openDetails();
    scan.returnToScan();
    scan.clearLog();
    return scan;
  }

  it("does not name a pack that is still in view", async () => {
    const scan = await returnFromDetails();
    await scan.showCodes([CHOCOLATE], 6000);
    expect(scan.getSpokenTexts()).toEqual(["Food, about 0.5 metres"]);
  });

  it("repeats the alert for a pack that is found again, within the same scan", async () => {
    const scan = await returnFromDetails();
    await scan.showCodes([], 5000);
    await scan.showCodes([CHOCOLATE]);
    expect(scan.getSpokenTexts().at(-1)).toContain(MILK_ALERT);
    expect(scan.contentClient.requests).toHaveLength(1);
  });
});
