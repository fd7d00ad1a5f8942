import type { Clock } from "@/time/clock";

interface Timer {
  dueMs: number;
  callback(): void;
}

/** More than the longest promise chain in the app, so that every settled chain runs to its end. */
const MICROTASK_FLUSH_COUNT = 100;

export async function flushMicrotasks() {
  for (let count = 0; count < MICROTASK_FLUSH_COUNT; count++) await Promise.resolve();
}

export function createFakeClock(startDate = new Date("2027-03-15T10:00:00Z")) {
  const timers = new Set<Timer>();
  let elapsedMs = 0;

  function findNextTimer(untilMs: number) {
    let nextTimer: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueMs <= untilMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer;
  }

  const clock: Clock = {
    getElapsedMs: () => elapsedMs,
    getDate: () => new Date(startDate.getTime() + elapsedMs),
    setTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  return {
    ...clock,
    getTimerCount: () => timers.size,
    /** Runs the timers that fall due, in order, and the promise callbacks after each. */
    async advance(durationMs: number) {
      const untilMs = elapsedMs + durationMs;
      await flushMicrotasks();
      for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await flushMicrotasks();
      }
      elapsedMs = untilMs;
    },
  };
}
