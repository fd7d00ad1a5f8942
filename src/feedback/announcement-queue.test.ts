import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeOutputs } from "../../test/fakes/fake-outputs";
import { createFakeSettings, createFakeSystem } from "../../test/fakes/fake-stores";
import { ANNOUNCEMENT_INTERVAL_MS, createAnnouncementQueue } from "./announcement-queue";

function createQueue({ system: systemState = {}, settings = {} } = {}) {
  const clock = createFakeClock();
  const outputs = createFakeOutputs(clock);
  const system = createFakeSystem(systemState);
  const dependencies = { ...outputs, clock, system, settings: createFakeSettings(settings) };
  const queue = createAnnouncementQueue(dependencies);
  function announceText(text, changes = {}) {
    queue.announce({
      topic: text,
      priority: "guidance",
      delivery: "queue",
      getUtterances: () => [{ text, language: "en" }],
      ...changes,
    });
  }
  return { ...dependencies, queue, announceText };
}

const ESSENTIAL = { priority: "essential" };
const INTERRUPT = { delivery: "interrupt" };
const PARAGRAPHS = ["One", "Two"].map((text) => ({ text, language: "en" }));

describe("channel", () => {
  it("uses text-to-speech at the chosen rate without a screen reader", () => {
    const { announceText, log } = createQueue({ settings: { speechRate: 1.5 } });
    announceText("Food");
    expect(log.speech).toMatchObject([{ channel: "textToSpeech", rate: 1.5 }]);
  });

  it("uses only the screen reader when that is on", () => {
    const { announceText, log } = createQueue({ system: { isScreenReaderEnabled: true } });
    announceText("Food");
    expect(log.speech).toMatchObject([{ channel: "screenReader" }]);
  });

  it("merges parts of one language and keeps the others apart", async () => {
    const { announceText, log, clock } = createQueue();
    const parts = [
      { text: "Knäckebröd", language: "sv" },
      { text: "Contains gluten", language: "en" },
      { text: "Shown in Swedish", language: "en" },
    ];
    announceText("product", { getUtterances: () => parts });
    await clock.advance(1000);
    expect(log.speech).toMatchObject([parts[0], { text: "Contains gluten. Shown in Swedish" }]);
  });
});

describe("order", () => {
  it("speaks essential announcements ahead of earlier guidance", async () => {
    const { announceText, clock, getSpokenTexts } = createQueue();
    announceText("first");
    announceText("band");
    announceText("name", ESSENTIAL);
    await clock.advance(5000);
    expect(getSpokenTexts()).toEqual(["first", "name", "band"]);
  });

  it("replaces a waiting announcement with a later one of its topic", async () => {
    const { announceText, clock, getSpokenTexts } = createQueue();
    for (const text of ["far", "mid", "near"]) announceText(text, { topic: "band" });
    await clock.advance(5000);
    expect(getSpokenTexts()).toEqual(["far", "near"]);
  });

  it("gives the turn of an announcement that no longer applies to the next", async () => {
    const { announceText, clock, log } = createQueue();
    announceText("first");
    announceText("stale", { getUtterances: () => [] });
    announceText("last");
    await clock.advance(5000);
    expect(log.speech[1]).toMatchObject({ text: "last", timeMs: 2000 });
  });

  it("answers a press at once, then repeats the warning that it cut off", async () => {
    const { announceText, clock, getSpokenTexts } = createQueue();
    announceText("Contains peanuts", ESSENTIAL);
    announceText("Torch on", INTERRUPT);
    expect(getSpokenTexts()).toEqual(["Contains peanuts", "Torch on"]);
    await clock.advance(5000);
    expect(getSpokenTexts().slice(2)).toEqual(["Contains peanuts"]);
  });

  it("does not repeat a cut-off announcement that was cancelled", async () => {
    const { announceText, queue, clock, getSpokenTexts } = createQueue();
    announceText("name", ESSENTIAL);
    queue.cancel("name");
    announceText("reply", INTERRUPT);
    await clock.advance(5000);
    expect(getSpokenTexts()).toEqual(["name", "reply"]);
  });

  it("silences only the named topic", () => {
    const { announceText, queue, log } = createQueue();
    announceText("lesson");
    queue.silence("other");
    expect(log.speechStopCount).toBe(0);
    queue.silence("lesson");
    expect(log.speechStopCount).toBe(1);
  });

  it("keeps the interval and speaks every essential announcement once", async () => {
    const events = fc.array(fc.record({ isEssential: fc.boolean(), delayMs: fc.nat(3000) }));
    const property = fc.asyncProperty(events, async (announcements) => {
      const { announceText, clock, log, getSpokenTexts } = createQueue();
      const expectedNames = [];
      for (const [index, { isEssential, delayMs }] of announcements.entries()) {
        if (isEssential) expectedNames.push(`name ${index}`);
        announceText(isEssential ? `name ${index}` : "band", isEssential ? ESSENTIAL : {});
        await clock.advance(delayMs);
      }
      await clock.advance(60_000);

      const gapsMs = log.speech
        .slice(1)
        .map(({ timeMs }, index) => timeMs - log.speech[index].timeMs);
      expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(ANNOUNCEMENT_INTERVAL_MS);
      expect(getSpokenTexts().filter((text) => text !== "band")).toEqual(expectedNames);
      expect(clock.getTimerCount()).toBe(0);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe("recovery", () => {
  it("moves on when the platform loses the end of an utterance", async () => {
    const { announceText, clock, textToSpeech, getSpokenTexts } = createQueue();
    const { speak } = textToSpeech;
    textToSpeech.speak = () => new Promise(() => {});
    announceText("lost");
    textToSpeech.speak = speak;
    announceText("next");
    await clock.advance(4000);
    expect(getSpokenTexts()).toEqual(["next"]);
  });

  it("is silent in the background, and keeps only essential announcements for the return", async () => {
    const { announceText, clock, system, getSpokenTexts } = createQueue();
    announceText("first");
    announceText("band");
    announceText("name", ESSENTIAL);
    system.setState({ isForeground: false });
    await clock.advance(10_000);
    expect(getSpokenTexts()).toEqual(["first"]);
    system.setState({ isForeground: true });
    await clock.advance(10_000);
    expect(getSpokenTexts()).toEqual(["first", "name"]);
  });
});

describe("readAloud", () => {
  it("uses text-to-speech even with a screen reader", async () => {
    const { queue, clock, log } = createQueue({ system: { isScreenReaderEnabled: true } });
    queue.readAloud(PARAGRAPHS);
    await clock.advance(2000);
    expect(log.speech.map(({ channel }) => channel)).toEqual(["textToSpeech", "textToSpeech"]);
  });

  it("reports the utterance that it is reading", async () => {
    const { queue, clock } = createQueue();
    const indexes = [];
    queue.store.subscribe(({ readingIndex }) => indexes.push(readingIndex));
    queue.readAloud(PARAGRAPHS);
    await clock.advance(2000);
    expect(indexes).toEqual([0, 1, null]);
  });

  it("makes announcements wait for its end", async () => {
    const { queue, announceText, clock, getSpokenTexts } = createQueue();
    queue.readAloud(PARAGRAPHS);
    announceText("warning", ESSENTIAL);
    await clock.advance(3000);
    expect(getSpokenTexts()).toEqual(["One", "Two", "warning"]);
  });

  it("speaks afterwards a warning that it cut off", async () => {
    const { queue, announceText, clock, getSpokenTexts } = createQueue();
    announceText("warning", ESSENTIAL);
    queue.readAloud(PARAGRAPHS);
    await clock.advance(3000);
    expect(getSpokenTexts()).toEqual(["warning", "One", "Two", "warning"]);
  });

  it("reads nothing more after stopReading", async () => {
    const { queue, clock, getSpokenTexts } = createQueue();
    queue.readAloud(PARAGRAPHS);
    queue.stopReading();
    await clock.advance(3000);
    expect(getSpokenTexts()).toEqual(["One"]);
  });

  it("leaves an announcement speaking when stopReading is called", () => {
    const { queue, announceText } = createQueue();
    announceText("warning", ESSENTIAL);
    queue.stopReading();
    expect(queue.store.getState().isSpeaking).toBe(true);
  });
});
