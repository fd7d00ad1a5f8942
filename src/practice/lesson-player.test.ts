import { expect, it } from "vitest";
import { createFeedback } from "@/feedback/feedback";
import { createI18n } from "@/i18n/create-i18n";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeOutputs, FAKE_UTTERANCE_DURATION_MS } from "../../test/fakes/fake-outputs";
import { createFakeSettings, createFakeSystem } from "../../test/fakes/fake-stores";
import { createLessonPlayer, CUE_DELAY_MS, FIRST_LESSON_DELAY_MS } from "./lesson-player";
import { LESSONS } from "./lessons";

const LESSON_TIMEOUT_MS = 10_000;

function createHarness(settingChanges = {}) {
  const clock = createFakeClock();
  const dependencies = {
    ...createFakeOutputs(clock),
    clock,
    system: createFakeSystem(),
    settings: createFakeSettings(settingChanges),
    i18n: createI18n("en"),
  };
  const player = createLessonPlayer({ ...dependencies, feedback: createFeedback(dependencies) });
  const disconnect = player.connect();
  function playLesson(lessonName, durationMs = LESSON_TIMEOUT_MS) {
    player.selectLesson(LESSONS.findIndex(({ name }) => name === lessonName));
    return clock.advance(durationMs);
  }
  return { ...dependencies, player, disconnect, playLesson };
}

it("speaks the first explanation, then plays its cue", async () => {
  const { clock, log } = createHarness();
  await clock.advance(LESSON_TIMEOUT_MS);
  expect(log.speech).toMatchObject([{ text: expect.stringMatching(/^Left and right\. Ticks/) }]);
  expect(log.ticks[0].timeMs).toBe(
    FIRST_LESSON_DELAY_MS + FAKE_UTTERANCE_DURATION_MS + CUE_DELAY_MS,
  );
});

it("ticks on the left, then on the right", async () => {
  const { playLesson, log } = createHarness();
  await playLesson("side");
  expect([...new Set(log.ticks.map(({ pan }) => pan))]).toEqual([-0.8, 0.8]);
});

it("raises the pitch to its highest", async () => {
  const { playLesson, log } = createHarness();
  await playLesson("aim");
  const pitches = log.ticks.map(({ pitch }) => pitch);
  expect(pitches).toEqual([...pitches].sort((first, second) => first - second));
  expect([pitches[0], pitches.at(-1)]).toEqual([expect.closeTo(0.1), 1]);
});

it("speeds up the ticks", async () => {
  const { playLesson, log } = createHarness();
  await playLesson("distance");
  const gapsMs = log.ticks.slice(1).map(({ timeMs }, index) => timeMs - log.ticks[index].timeMs);
  expect(gapsMs[0]).toBeGreaterThan(3 * gapsMs.at(-1));
});

it("plays the steady tone and ends it", async () => {
  const { playLesson, clock, log } = createHarness();
  await playLesson("tone", 3500);
  expect(log.toneVolume).not.toBeNull();
  await clock.advance(LESSON_TIMEOUT_MS);
  expect(log.toneVolume).toBeNull();
});

it.each([
  ["ready", 3],
  ["allergen", 5],
])("plays the %s pattern with the %d impacts that its text names", async (lessonName, count) => {
  const { playLesson, log } = createHarness();
  await playLesson(lessonName);
  expect(log.impacts).toHaveLength(count);
});

it("vibrates, and says why, with cue sound off", async () => {
  const { playLesson, log } = createHarness({ cueSound: false });
  await playLesson("distance");
  expect(log.speech[0].text).toContain("Cue sound is off");
  expect(log.ticks).toEqual([]);
  expect(log.impacts.length).toBeGreaterThan(10);
});

it("stops the explanation, and plays no cue, when the user leaves", async () => {
  const { playLesson, disconnect, clock, log } = createHarness();
  await playLesson("side", 100);
  disconnect();
  await clock.advance(LESSON_TIMEOUT_MS);
  expect(log).toMatchObject({ speechStopCount: 1, ticks: [] });
});

it("stops the tone in the background", async () => {
  const { playLesson, system, clock, log } = createHarness();
  await playLesson("tone", 3500);
  system.setState({ isForeground: false });
  expect([log.toneVolume, clock.getTimerCount()]).toEqual([null, 0]);
});
