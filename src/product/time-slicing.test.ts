import { describe, expect, it } from "vitest";
import { runInSlices } from "./time-slicing";

/** A task of 100 steps, each of which takes 1 ms on the clock. */
function createHarness(onPause = () => {}) {
  let stepCount = 0;
  const pauses = [];
  const clock = {
    getElapsedMs: () => stepCount,
    setTimer(callback) {
      pauses.push(stepCount);
      onPause();
      callback();
    },
  };
  function* task() {
    while (++stepCount < 100) yield;
    return "done";
  }
  return { clock, pauses, task: task(), getStepCount: () => stepCount };
}

describe("runInSlices", () => {
  it("pauses through a timer after each slice", async () => {
    const { clock, pauses, task } = createHarness();
    expect(await runInSlices(task, clock, { aborted: false })).toBe("done");
    expect(pauses).toEqual([12, 24, 36, 48, 60, 72, 84, 96]);
  });

  it("does no more work after an abort", async () => {
    const controller = new AbortController();
    const { clock, task, getStepCount } = createHarness(() => controller.abort());
    await expect(runInSlices(task, clock, controller.signal)).rejects.toThrow("aborted");
    expect(getStepCount()).toBe(12);
  });
});
