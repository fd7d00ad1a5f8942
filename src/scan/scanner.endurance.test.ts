import * as fc from "fast-check";
import { expect, it } from "vitest";
import { createScriptedFrame } from "../../dev/fakes/fake-detector";
import { createCode, createScannerHarness } from "../../test/scan/scanner-harness";
import { isCameraActive } from "./camera-session";

const HOUR_MS = 3_600_000;

/** A stall check, a tick, a haptic impact, speech with its timeout, a delay and a message. */
const MAX_OWN_TIMER_COUNT = 8;

const LABEL_KEYS = ["oats", "pesto", "juice", "pasta", "website", "unlisted", "sticker"];

const codes = fc
  .record({
    key: fc.constantFrom(...LABEL_KEYS),
    distanceM: fc.constantFrom(0.15, 0.3, 0.5, 1, 2.5),
    horizontalOffset: fc.constantFrom(-0.7, 0, 0.4),
    isDecoded: fc.boolean(),
  })
  .map(({ key, distanceM, ...changes }) => createCode(key, distanceM, changes));

function changePermission(scan, permission) {
  scan.system.setState({ isForeground: false });
  scan.camera.state.permission = permission;
  scan.system.setState({ isForeground: true });
}

const ACTIONS = {
  wait() {},
  open: (scan) => scan.scanner.openDetails(),
  retry: (scan) => scan.scanner.retry(),
  nextCode: (scan) => scan.scanner.selectNextCode(),
  repeat: (scan) => scan.scanner.repeat(),
  describeView: (scan) => scan.scanner.describeView(),
  toggleTorch: (scan) => scan.scanner.toggleTorch(),
  togglePause: (scan) => scan.scanner.togglePause(),
  openHistory: (scan) => scan.scanner.leaveForHistory(),
  enterBackground: (scan) => scan.system.setState({ isForeground: false }),
  revokePermission: (scan) => changePermission(scan, "denied"),
  failCamera: (scan) => scan.scanner.cameraSession.handleUnavailable(),
  resumeScanning(scan) {
    changePermission(scan, "granted");
    scan.scanner.cameraSession.setPaused(false);
    scan.returnToScan();
  },
};

const steps = fc.record({
  actionName: fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom("wait", "resumeScanning"),
  ),
  codes: fc.uniqueArray(codes, { maxLength: 3, selector: ({ trackId }) => trackId }),
  meanLuma: fc.constantFrom(128, 128, 10),
  durationMs: fc.constantFrom(50, 400, 2000, 6000),
  network: fc.record({
    delayMs: fc.constantFrom(0, 300, 4000, 20_000),
    errorKind: fc.constantFrom(null, null, "network", "server_error"),
    isRecipeChanged: fc.boolean(),
  }),
  settings: fc.record({ autoOpen: fc.boolean(), cueSound: fc.boolean() }),
  isScreenReaderEnabled: fc.boolean(),
});

function expectInvariants(scan) {
  const session = scan.scanner.cameraSession.store.getState();
  const { state, product } = scan.getView();
  const requestCount = scan.contentClient.pendingRequests.size;
  expect(scan.display.isAwake).toBe(isCameraActive(session));
  expect(requestCount).toBeLessThanOrEqual(LABEL_KEYS.length);
  // The fake content client holds one timer per request.
  expect(scan.clock.getTimerCount() - requestCount).toBeLessThanOrEqual(MAX_OWN_TIMER_COUNT);
  if (state === "idle") expect([session.isTorchOn, scan.log.toneVolume]).toEqual([false, null]);

  const targetCode = scan.scanner.targetDetection.getState()?.code;
  if (state === "ready" && targetCode) expect(product.resolved.code).toEqual(targetCode);
}

async function runSteps(scan, stepList) {
  for (const step of stepList) {
    scan.contentClient.setConditions(step.network);
    scan.settings.setState(step.settings);
    scan.system.setState({ isScreenReaderEnabled: step.isScreenReaderEnabled });
    ACTIONS[step.actionName](scan);
    if (isCameraActive(scan.scanner.cameraSession.store.getState())) scan.returnToScan();
    await scan.showFrames(() => createScriptedFrame(step.codes, step.meanLuma), step.durationMs);
    expectInvariants(scan);
  }
}

async function expectStillWorking(scan) {
  scan.contentClient.setConditions({ delayMs: 0, errorKind: null });
  scan.settings.setState({ autoOpen: false });
  ACTIONS.resumeScanning(scan);
  await scan.showCodes([], 12_000);
  ACTIONS.resumeScanning(scan);
  scan.clearLog();
  await scan.showCodes([createCode("shampoo")], 6000);
  expect(scan.getSpokenTexts()).toContain("Personal care, about 0.5 metres");
  expect(scan.getSpokenTexts().join()).toContain(scan.getProductName());
}

async function expectReleased(scan) {
  scan.disconnect();
  await scan.clock.advance(0);
  expect(scan.contentClient.pendingRequests.size).toBe(0);
  await scan.clock.advance(3000);
  expect(scan.clock.getTimerCount()).toBe(0);
  expect(scan.log.toneVolume).toBeNull();
  expect(scan.display.isAwake).toBe(false);
}

it("keeps its invariants, and keeps working, after any sequence of events", async () => {
  const property = fc.asyncProperty(fc.array(steps, { maxLength: 15 }), async (stepList) => {
    const scan = createScannerHarness();
    await runSteps(scan, stepList);
    await expectStillWorking(scan);
    await expectReleased(scan);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it("speaks the name of every product that Scan has shown", async () => {
  const property = fc.asyncProperty(fc.array(steps, { maxLength: 15 }), async (stepList) => {
    const scan = createScannerHarness();
    const shownNames = new Set();
    scan.scanner.view.subscribe(({ state }) => {
      if (state === "ready") shownNames.add(scan.getProductName());
    });
    await runSteps(scan, stepList);
    ACTIONS.resumeScanning(scan);
    await scan.showCodes([], 20_000);
    for (const name of shownNames) expect(scan.getSpokenTexts().join()).toContain(name);
  });
  await fc.assert(property, { seed: 2, numRuns: 60 });
});

it("leaks nothing in a simulated hour of backgrounding, permission changes and failures", async () => {
  const scan = createScannerHarness();
  await runSteps(scan, fc.sample(steps, { seed: 1, numRuns: 1800 }));
  expect(scan.clock.getElapsedMs()).toBeGreaterThan(HOUR_MS);
  expect(scan.contentClient.requests.length).toBeGreaterThan(100);
  await expectStillWorking(scan);
  await expectReleased(scan);
});

it("removes its listeners when it is disconnected", () => {
  const scan = createScannerHarness();
  scan.disconnect();
  const listeners = new Set();
  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  scan.system.subscribe = addListener;
  scan.scanner.cameraSession.store.subscribe = addListener;
  scan.i18n.on = (_event, listener) => addListener(listener);
  scan.i18n.off = (_event, listener) => listeners.delete(listener);

  const disconnect = scan.scanner.connect();
  expect(listeners.size).toBe(3);
  disconnect();
  expect(listeners.size).toBe(0);
});
