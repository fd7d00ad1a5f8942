import { AccessibilityInfo, Platform } from "react-native";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeClock, flushMicrotasks } from "../../../dev/fakes/fake-clock";
import { createScreenReader } from "./screen-reader";

vi.mock("react-native", () => ({
  Platform: {},
  AccessibilityInfo: {
    addEventListener: vi.fn(),
    sendAccessibilityEvent: vi.fn(),
    announceForAccessibility: vi.fn(),
    announceForAccessibilityWithOptions: vi.fn(),
  },
}));

let clock, screenReader, finishedTexts;

function setUp(platform) {
  vi.clearAllMocks();
  Platform.OS = platform;
  clock = createFakeClock();
  screenReader = createScreenReader({ clock });
  finishedTexts = [];
}

function announce(text) {
  void screenReader.announce({ text, language: "en" }).then(() => finishedTexts.push(text));
}

async function emitFinished(announcement, success = true) {
  AccessibilityInfo.addEventListener.mock.lastCall[1]({ announcement, success });
  await flushMicrotasks();
}

describe("VoiceOver", () => {
  beforeEach(() => setUp("ios"));

  it("resolves when its own announcement has finished", async () => {
    announce("Oats");
    await emitFinished("Something else");
    expect(finishedTexts).toEqual([]);
    await emitFinished("Oats");
    expect(finishedTexts).toEqual(["Oats"]);
  });

  it("interrupts only an unfinished announcement of the app", async () => {
    announce("Food");
    await emitFinished("Food");
    announce("Oats");
    announce("Paused");
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ["Food", { queue: true }],
      ["Oats", { queue: true }],
      ["Paused", { queue: false }],
    ]);
  });

  it("resolves an announcement that it interrupts", async () => {
    announce("Oats");
    announce("Paused");
    await flushMicrotasks();
    expect(finishedTexts).toEqual(["Oats"]);
  });

  it("repeats an announcement that the app's focus move cuts off", async () => {
    announce("Contains milk");
    screenReader.moveFocus({});
    await emitFinished("Contains milk", false);
    expect(finishedTexts).toEqual([]);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ["Contains milk", { queue: true }],
      ["Contains milk", { queue: true }],
    ]);
  });

  it("does not repeat an announcement that the user cuts off", async () => {
    announce("Contains milk");
    await emitFinished("Contains milk", false);
    expect(finishedTexts).toEqual(["Contains milk"]);
  });
});

describe("TalkBack", () => {
  beforeEach(() => setUp("android"));

  it("posts the announcement", () => {
    announce("Oats");
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Oats"]]);
  });

  it("allows a longer text more time", async () => {
    const longText = "Oats. Contains gluten. Double tap to open details.";
    announce(longText);
    announce("Food");
    await clock.advance(1000);
    expect(finishedTexts).toEqual(["Food"]);
    await clock.advance(3000);
    expect(finishedTexts).toEqual(["Food", longText]);
  });
});

it.each(["ios", "android"])("moves focus on %s", (platform) => {
  setUp(platform);
  const element = {};
  screenReader.moveFocus(element);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, "focus");
});
