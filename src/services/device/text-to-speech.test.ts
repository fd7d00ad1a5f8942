import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { beforeEach, expect, it, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { flushMicrotasks } from "../../../dev/fakes/fake-clock";
import { createTextToSpeech } from "./text-to-speech";

vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-speech", () => ({
  maxSpeechInputLength: 20,
  speak: vi.fn(),
  stop: vi.fn(async () => {}),
  isSpeakingAsync: async () => false,
}));

const LONG_UTTERANCE = { text: "Contains oats. Contains milk.", language: "en" };

function createAdapter(audioSessionReady = Promise.resolve()) {
  const system = createStore(() => ({ localeTags: ["en-GB", "de-AT"] }));
  return createTextToSpeech({ system, audioSessionReady });
}

function getSpokenTexts() {
  return Speech.speak.mock.calls.map(([text]) => text);
}

function endEveryUtteranceWith(callbackName) {
  Speech.speak.mockImplementation((_text, options) => options[callbackName]());
}

beforeEach(() => {
  Speech.speak.mockReset();
  Speech.stop.mockClear();
});

it.each([
  { platform: "android", language: "en", expected: undefined },
  { platform: "android", language: "de", expected: "de" },
  { platform: "ios", language: "en", expected: "en-GB" },
  { platform: "ios", language: "de", expected: "de" },
])("asks $platform for voice $expected for $language on an en-GB phone", async (testCase) => {
  Platform.OS = testCase.platform;
  endEveryUtteranceWith("onDone");
  await createAdapter().speak({ text: "Text", language: testCase.language }, 1.5);
  expect(Speech.speak.mock.calls[0][1]).toMatchObject({ language: testCase.expected, rate: 1.5 });
});

it.each(["onDone", "onStopped", "onError"])("resolves on %s", async (callbackName) => {
  endEveryUtteranceWith(callbackName);
  await expect(createAdapter().speak({ text: "Oats", language: "en" }, 1)).resolves.toBeUndefined();
});

it("speaks a text over the platform's limit in parts", async () => {
  endEveryUtteranceWith("onDone");
  await createAdapter().speak(LONG_UTTERANCE, 1);
  expect(getSpokenTexts()).toEqual(["Contains oats. ", "Contains milk."]);
});

it("speaks no further part after a stop", async () => {
  const adapter = createAdapter();
  const completion = adapter.speak(LONG_UTTERANCE, 1);
  await flushMicrotasks();
  adapter.stop();
  Speech.speak.mock.lastCall[1].onStopped();
  await completion;
  expect(Speech.stop).toHaveBeenCalledOnce();
  expect(getSpokenTexts()).toEqual(["Contains oats. "]);
});

it("waits for the audio session", async () => {
  void createAdapter(new Promise(() => {})).speak(LONG_UTTERANCE, 1);
  await flushMicrotasks();
  expect(getSpokenTexts()).toEqual([]);
});

it("drops an utterance that is stopped before it starts", async () => {
  const adapter = createAdapter();
  const completion = adapter.speak(LONG_UTTERANCE, 1);
  adapter.stop();
  await completion;
  expect(getSpokenTexts()).toEqual([]);
});
