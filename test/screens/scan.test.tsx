import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import { SAMPLE_LABELS } from "../../dev/samples/sample-catalog";
import { renderApp } from "../support/render-app";
import { getFocusedLabel, getReadingOrder } from "../support/screen-reader";

const OATS = { label: SAMPLE_LABELS.oats, distanceM: 0.4 };
const DISTANT_OATS = { ...OATS, distanceM: 2, horizontalOffset: -0.6, isDecoded: false };
const TOP_BAR = ["button: History", "button: Settings"];
const TORCH = "switch: Torch (unchecked)";
const CONTROLS = [
  "button: Repeat",
  "button: What is in view",
  "button: Next code",
  "button: Pause",
];

function renderScan(options = {}) {
  return renderApp({ ...options, system: { isScreenReaderEnabled: true, ...options.system } });
}

async function goBack(app) {
  act(() => router.back());
  await app.settle();
}

describe("reading order", () => {
  test("while searching", async () => {
    await renderScan();
    expect(getReadingOrder()).toEqual([...TOP_BAR, "heading: Searching", TORCH, ...CONTROLS]);
  });

  test("with a product: its name, its warnings, then Open", async () => {
    const app = await renderScan({ settings: { allergenAlerts: ["gluten"] } });
    await app.showCodes([OATS], 7000);
    expect(getReadingOrder()).toEqual([
      ...TOP_BAR,
      "heading: Code found, ahead, about 0.4 metres. Food",
      TORCH,
      "group: Porridge oats. Millbrook Meadow, 500 g",
      "text: Contains gluten",
      "button: Open Porridge oats",
      ...CONTROLS,
    ]);
  });

  test("with an overtaken product: its alert follows the current product", async () => {
    const app = await renderScan({ settings: { allergenAlerts: ["milk"] } });
    const chocolate = { label: SAMPLE_LABELS.chocolate, distanceM: 0.4, trackId: 9 };
    await app.showCodes([chocolate], 400);
    await app.showCodes([OATS], 3000);
    expect(getReadingOrder().slice(4, 8)).toEqual([
      "group: Porridge oats. Millbrook Meadow, 500 g",
      "text: Not mentioned: milk",
      "text: Scanned earlier: Hazelnut milk chocolate. Contains milk",
      "button: Open Porridge oats",
    ]);
  });

  test("after a failure: the message, then Retry", async () => {
    const app = await renderScan();
    app.contentClient.setConditions({ errorKind: "network" });
    await app.showCodes([OATS]);
    expect(getReadingOrder().slice(4)).toEqual([
      "text: No connection. Product details need internet",
      "button: Retry",
      ...CONTROLS,
    ]);
  });

  test("with large text: Open first", async () => {
    const app = await renderScan({ system: { fontScale: 3.57 } });
    await app.showCodes([OATS]);
    expect(getReadingOrder()).toEqual([
      "button: Open Porridge oats",
      expect.stringMatching(/^group: Porridge oats/),
      expect.stringMatching(/^heading: /),
      ...CONTROLS,
      TORCH,
      ...TOP_BAR,
    ]);
  });

  test("with the camera denied", async () => {
    await renderScan({ permission: "denied" });
    expect(getReadingOrder()).toEqual([
      ...TOP_BAR,
      "heading: Camera access is off",
      expect.stringMatching(/^text: PackVoice needs the camera/),
      "button: Open Settings",
    ]);
  });
});

describe("focus", () => {
  test("starts on the status line, and detection does not move it", async () => {
    const app = await renderScan();
    expect(getFocusedLabel(app)).toBe("Searching");
    await app.showCodes([DISTANT_OATS]);
    expect(app.log.focusedElements).toHaveLength(1);
  });

  test("moves to Open when the product is ready", async () => {
    const app = await renderScan();
    await app.showCodes([OATS]);
    expect(getFocusedLabel(app)).toBe("Open Porridge oats");
  });

  test("stays on a control that the user is working", async () => {
    const app = await renderScan();
    await app.press("Torch", "switch");
    await app.showCodes([OATS]);
    expect(app.log.focusedElements).toHaveLength(1);
  });

  test("moves to Open after Retry", async () => {
    const app = await renderScan();
    app.contentClient.setConditions({ errorKind: "network" });
    await app.showCodes([OATS]);
    app.contentClient.setConditions({ errorKind: null });
    await app.press("Retry");
    expect(getFocusedLabel(app)).toBe("Open Porridge oats");
  });

  test.each(["History", "Settings", "Open Porridge oats"])("returns to %s", async (name) => {
    const app = await renderScan();
    await app.showCodes([OATS]);
    await app.press(name);
    await goBack(app);
    expect(getFocusedLabel(app)).toBe(name);
  });
});

describe("the product", () => {
  test("stays as the last scanned, and opens, with the phone lowered", async () => {
    const app = await renderScan();
    await app.showCodes([OATS]);
    await app.showCodes([]);
    expect(getReadingOrder()).toContain("group: Porridge oats. Last scanned");
    await app.press("Open Porridge oats");
    expect(app.getPathname()).toBe("/details");
  });

  test("opens on a double tap of the picture without a screen reader", async () => {
    const app = await renderApp();
    await app.showCodes([OATS]);
    act(() => fireGestureHandler(getByGestureTestId("double-tap")));
    await app.settle();
    expect(app.getPathname()).toBe("/details");
  });
});

describe("the camera", () => {
  test("and its torch are off under Details; only the camera resumes", async () => {
    const app = await renderScan();
    await app.press("Torch", "switch");
    await app.showCodes([OATS]);
    expect(app.camera.state.viewProps).toMatchObject({ isActive: true, isTorchOn: true });
    await app.press("Open Porridge oats");
    expect(app.camera.state.viewProps).toMatchObject({ isActive: false, isTorchOn: false });
    await goBack(app);
    expect(app.camera.state.viewProps).toMatchObject({ isActive: true, isTorchOn: false });
  });

  test("stops on Pause and starts on Resume", async () => {
    const app = await renderScan();
    await app.press("Pause");
    expect(getReadingOrder()).toContain("heading: Paused");
    expect(app.camera.state.viewProps.isActive).toBe(false);
    await app.press("Resume");
    expect(app.camera.state.viewProps.isActive).toBe(true);
  });

  test("is asked for only when the user presses Allow camera", async () => {
    const app = await renderScan({ permission: "undetermined" });
    expect(app.camera.state.promptCount).toBe(0);
    await app.press("Allow camera");
    expect(getFocusedLabel(app)).toBe("Searching");
  });

  test("starts when the user returns from the system's settings with permission", async () => {
    const app = await renderScan({ permission: "denied" });
    act(() => app.system.setState({ isForeground: false }));
    app.camera.state.permission = "granted";
    act(() => app.system.setState({ isForeground: true }));
    await app.settle();
    expect(app.camera.state.viewProps.isActive).toBe(true);
  });

  test("can be restarted after a failure", async () => {
    const app = await renderScan();
    act(() => app.camera.state.viewProps.onUnavailable());
    await app.settle();
    expect(getFocusedLabel(app)).toBe("Camera unavailable");
    await app.press("Restart camera");
    expect(app.camera.state.viewProps.isActive).toBe(true);
  });
});

describe("help", () => {
  test("the arrow points to the code", async () => {
    const app = await renderScan();
    await app.showCodes([DISTANT_OATS], 100);
    expect(
      screen.getByTestId("direction-arrow-left", { includeHiddenElements: true }),
    ).toBeTruthy();
  });

  test("What is in view is shown as well as spoken", async () => {
    const app = await renderScan();
    await app.showCodes([DISTANT_OATS]);
    await app.press("What is in view");
    expect(app.getSpokenTexts().at(-1)).toBe("Food, left, about 2 metres");
    expect(getReadingOrder()).toContain("text: Food, left, about 2 metres");
  });

  test("a dark picture offers the torch", async () => {
    const app = await renderScan();
    await app.showFrames(() => createScriptedFrame([], 10), 2500);
    await app.press("Turn on torch");
    expect(app.camera.state.viewProps.isTorchOn).toBe(true);
  });
});

describe("rendering", () => {
  function createShakingFrame(index) {
    const shake = Math.sin(index);
    const position = { distanceM: 0.4 + 0.02 * shake, horizontalOffset: -0.5 + 0.1 * shake };
    return createScriptedFrame([{ ...OATS, ...position }]);
  }

  test("100 frames of a shaking hand render nothing", async () => {
    const app = await renderScan();
    await app.showFrames(createShakingFrame, 7000);
    const commitCount = app.getCommitCount();
    await app.showFrames(createShakingFrame, 10_000);
    expect(app.getCommitCount()).toBe(commitCount);
  });

  test("a new direction renders once", async () => {
    const app = await renderApp();
    await app.showCodes([DISTANT_OATS]);
    const commitCount = app.getCommitCount();
    await app.showCodes([{ ...DISTANT_OATS, horizontalOffset: 0.6 }]);
    expect(app.getCommitCount()).toBe(commitCount + 1);
  });
});
