import { describe, expect, it } from "vitest";
import { createFakeClock } from "../../dev/fakes/fake-clock";
import { createFakeOutputs } from "../../test/fakes/fake-outputs";
import { createFakeSettings, createFakeSystem } from "../../test/fakes/fake-stores";
import { getTickCue, getTickIntervalMs } from "./cue";
import { TONE_VOLUME } from "./cue-scheduler";
import { createFeedback } from "./feedback";

const LEFT_TARGET = { horizontalOffset: -0.5, verticalOffset: 0, distanceM: 1, band: "mid" };
const CLOSE_TARGET = { horizontalOffset: 0.1, verticalOffset: 0, distanceM: 0.2, band: "close" };

function createHarness(settingChanges = {}) {
  const clock = createFakeClock();
  const outputs = createFakeOutputs(clock);
  const settings = createFakeSettings(settingChanges);
  const feedback = createFeedback({ ...outputs, clock, settings, system: createFakeSystem() });
  function getImpacts() {
    return outputs.log.impacts.map(({ impact }) => impact);
  }
  return { ...feedback, clock, settings, log: outputs.log, getImpacts };
}

function getTimesMs(events) {
  return events.map(({ timeMs }) => timeMs);
}

describe("ticks", () => {
  it.each([
    [0, 150],
    [1, 400],
    [2, 650],
    [4.2, 1200],
    [9, 1200],
  ])("at %d m come every %d ms", (distanceM, expectedMs) => {
    expect(getTickIntervalMs(distanceM)).toBe(expectedMs);
  });

  it("rise in pitch towards the centre on both axes", () => {
    const offsets = [
      [-1, 1],
      [-0.6, 0.8],
      [0, 0.5],
      [0, 0],
    ];
    const pitches = offsets.map(
      ([horizontalOffset, verticalOffset]) =>
        getTickCue({ horizontalOffset, verticalOffset }).pitch,
    );
    expect(pitches).toEqual([0, 0, 0.5, 1]);
  });

  it("start at once, panned to the target", () => {
    const { cues, log } = createHarness();
    cues.setTarget(LEFT_TARGET);
    expect(log.ticks).toMatchObject([{ pan: -0.5, timeMs: 0 }]);
  });

  it("keep their interval however often the target is updated", async () => {
    const { cues, clock, log } = createHarness();
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      cues.setTarget(LEFT_TARGET);
      await clock.advance(33);
    }
    expect(getTimesMs(log.ticks)).toEqual([0, 400, 800]);
  });

  it("shorten the running interval when the target comes nearer", async () => {
    const { cues, clock, log } = createHarness();
    cues.setTarget({ ...LEFT_TARGET, distanceM: 4 });
    await clock.advance(100);
    cues.setTarget(LEFT_TARGET);
    await clock.advance(300);
    expect(getTimesMs(log.ticks)).toEqual([0, 400]);
  });

  it("leave no timer without a target", () => {
    const { cues, clock } = createHarness();
    cues.setTarget(LEFT_TARGET);
    cues.setTarget(null);
    expect(clock.getTimerCount()).toBe(0);
  });
});

describe("steady tone", () => {
  it("replaces the ticks when the code is centred and close", async () => {
    const { cues, clock, log } = createHarness();
    cues.setTarget(CLOSE_TARGET);
    await clock.advance(1000);
    expect(log).toMatchObject({ toneVolume: TONE_VOLUME.normal, ticks: [] });
  });

  it.each([{ horizontalOffset: 0.11 }, { band: "near" }])("stops at %o", (changes) => {
    const { cues, log } = createHarness();
    cues.setTarget(CLOSE_TARGET);
    cues.setTarget({ ...CLOSE_TARGET, ...changes });
    expect(log.toneVolume).toBeNull();
  });

  it("is quieter under speech", async () => {
    const { cues, announcements, clock, log } = createHarness();
    cues.setTarget(CLOSE_TARGET);
    announcements.readAloud([{ text: "Oats", language: "en" }]);
    expect(log.toneVolume).toBe(TONE_VOLUME.underSpeech);
    await clock.advance(1000);
    expect(log.toneVolume).toBe(TONE_VOLUME.normal);
  });

  it("stops when cue sound is switched off", () => {
    const { cues, settings, log } = createHarness();
    cues.setTarget(CLOSE_TARGET);
    settings.setState({ cueSound: false });
    expect(log.toneVolume).toBeNull();
  });
});

describe("haptics", () => {
  it("pulse at the tick interval with cue sound off", async () => {
    const { cues, clock, log } = createHarness({ cueSound: false });
    cues.setTarget(LEFT_TARGET);
    await clock.advance(900);
    expect(log.ticks).toEqual([]);
    expect(getTimesMs(log.impacts)).toEqual([0, 400, 800]);
  });

  it("pulse twice for a centred code", async () => {
    const { cues, clock, log } = createHarness({ cueSound: false });
    cues.setTarget({ ...LEFT_TARGET, horizontalOffset: 0 });
    await clock.advance(500);
    expect(getTimesMs(log.impacts)).toEqual([0, 70, 400, 470]);
  });

  it("play the allergen pattern whole, with no pulse or ready pattern in between", async () => {
    const { cues, hapticPlayer, clock, getImpacts } = createHarness({ cueSound: false });
    hapticPlayer.playPattern("allergen");
    cues.setTarget(LEFT_TARGET);
    hapticPlayer.playPattern("ready");
    await clock.advance(1400);
    expect(getImpacts()).toEqual(["heavy", "heavy", "heavy", "heavy", "heavy"]);
  });

  it("stay still when they are switched off", async () => {
    const { hapticPlayer, clock, getImpacts } = createHarness({ haptics: false });
    hapticPlayer.playPattern("ready");
    await clock.advance(1000);
    expect(getImpacts()).toEqual([]);
  });
});
