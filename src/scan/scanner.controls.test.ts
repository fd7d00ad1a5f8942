import { describe, expect, it } from "vitest";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import {
  createCode,
  createScannerHarness,
  createUndecodedCode,
} from "../../test/scan/scanner-harness";
import { getCameraProblem } from "./camera-session";

const WITH_SCREEN_READER = { system: { isScreenReaderEnabled: true } };

describe("the camera", () => {
  const stopActions = {
    "in the background": (scan) => scan.system.setState({ isForeground: false }),
    "under Details": (scan) => scan.scanner.openDetails(),
    "under History": (scan) => scan.scanner.leaveForHistory(),
    "on Pause": (scan) => scan.scanner.togglePause(),
    "when it fails": (scan) => scan.scanner.cameraSession.handleUnavailable(),
  };

  it.each(Object.keys(stopActions))("stops with the torch and the cues %s", async (actionName) => {
    const scan = createScannerHarness();
    scan.scanner.toggleTorch();
    await scan.showCodes([createCode("oats", 0.2)]);
    expect(scan.display.isAwake).toBe(true);

    stopActions[actionName](scan);
    await scan.showCodes([createCode("oats", 1)]);
    expect(scan.getView().state).toBe("idle");
    expect(scan.scanner.cameraSession.store.getState().isTorchOn).toBe(false);
    expect(scan.log).toMatchObject({ toneVolume: null, ticks: [] });
    expect(scan.display.isAwake).toBe(false);
  });

  it("checks the permission again on return to the foreground", () => {
    const scan = createScannerHarness();
    scan.system.setState({ isForeground: false });
    scan.camera.state.permission = "denied";
    scan.system.setState({ isForeground: true });
    expect(getCameraProblem(scan.scanner.cameraSession.store.getState())).toBe("denied");
  });

  it("says that it is unavailable", () => {
    const scan = createScannerHarness();
    scan.scanner.cameraSession.handleUnavailable();
    expect(scan.getSpokenTexts()).toEqual(["Camera unavailable"]);
  });
});

describe("Repeat", () => {
  it("says the product, its warnings and the current distance at once", async () => {
    const scan = createScannerHarness({ settings: { allergenAlerts: ["gluten"] } });
    await scan.showCodes([createCode("oats", 0.6)], 2100);
    await scan.showCodes([createCode("oats", 0.4)], 800);
    scan.scanner.repeat();
    expect(scan.getSpokenTexts().at(-1)).toBe(
      `${scan.getProductName()}. Contains gluten. Double tap to open details. Food, about 0.4 metres`,
    );
  });

  it("says the status when nothing has been found", () => {
    const scan = createScannerHarness();
    scan.scanner.repeat();
    expect(scan.getSpokenTexts()).toEqual(["Searching"]);
  });
});

describe.each(["describeView", "selectNextCode"])("%s", (actionName) => {
  it("says that no code is in view", () => {
    const scan = createScannerHarness();
    scan.scanner[actionName]();
    expect(scan.getSpokenTexts()).toEqual(["No codes in view"]);
  });

  it("says that the camera is off while paused", () => {
    const scan = createScannerHarness();
    scan.scanner.togglePause();
    scan.scanner[actionName]();
    expect(scan.getSpokenTexts().at(-1)).toBe("The camera is off");
  });
});

describe("with a screen reader", () => {
  it("asks for focus on Open before it says Double tap", async () => {
    const scan = createScannerHarness(WITH_SCREEN_READER);
    await scan.showCodes([createUndecodedCode("oats", 0.5)]);
    await scan.showCodes([createCode("oats", 0.5)], 500);
    expect(scan.scanner.accessibility.getState().openFocusCount).toBe(1);
    expect(scan.getSpokenTexts()).toHaveLength(1);
    await scan.showCodes([createCode("oats", 0.5)], 200);
    expect(scan.getSpokenTexts()[1]).toContain("Double tap to open details");
  });

  it("neither moves focus nor says Double tap while the user works another control", async () => {
    const scan = createScannerHarness(WITH_SCREEN_READER);
    scan.scanner.toggleTorch();
    await scan.showCodes([createCode("oats")]);
    expect(scan.scanner.accessibility.getState().openFocusCount).toBe(0);
    expect(scan.getSpokenTexts().at(-1)).toBe(scan.getProductName());
  });

  it("leaves the state of Torch and Pause to the screen reader", () => {
    const scan = createScannerHarness(WITH_SCREEN_READER);
    scan.scanner.toggleTorch();
    scan.scanner.togglePause();
    expect(scan.getSpokenTexts()).toEqual([]);
  });

  it("changes the status label no sooner than 2 s after any speech or other change", async () => {
    const scan = createScannerHarness(WITH_SCREEN_READER);
    await scan.showCodes([]);
    const gapsMs = [];
    let lastChangeMs = -Infinity;
    scan.scanner.accessibility.subscribe(() => {
      const nowMs = scan.clock.getElapsedMs();
      gapsMs.push(nowMs - Math.max(lastChangeMs, scan.log.speech.at(-1).timeMs));
      lastChangeMs = nowMs;
    });
    await scan.showFrames((timeMs) => {
      const position = { horizontalOffset: Math.sin(timeMs / 200) };
      return createScriptedFrame([createUndecodedCode("oats", 3 - timeMs / 8000, position)]);
    }, 20_000);
    expect(gapsMs.length).toBeGreaterThan(3);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(2000);
  });
});
