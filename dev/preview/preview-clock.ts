import { systemClock, type Clock } from "@/time/clock";
import { createFakeClock } from "../fakes/fake-clock";
import { conditionsStore } from "./preview-store";

/** React commits some updates in a later task, so the page gets one after each step. */
const ADVANCE_STEP_MS = 100;

const { pausedClockDate } = conditionsStore.getState();
const pausedClock = pausedClockDate === null ? null : createFakeClock(new Date(pausedClockDate));

/** The time of the app and of the simulated camera, network and speech. */
export const previewClock: Clock = pausedClock ?? systemClock;

/** Advances the paused clock, and resolves when the page has drawn the result. */
export async function advanceTime(durationMs: number): Promise<void> {
  if (!pausedClock) throw new Error("advanceTime needs the pausedClockDate condition at start-up");
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= ADVANCE_STEP_MS) {
    await pausedClock.advance(Math.min(remainingMs, ADVANCE_STEP_MS));
    await new Promise((resolve) => setTimeout(resolve));
  }
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
