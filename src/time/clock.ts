export type CancelTimer = () => void;

export interface Clock {
  /** Monotonic milliseconds, for intervals. A change of the system time does not affect it. */
  getElapsedMs(): number;
  getDate(): Date;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getElapsedMs: () => performance.now(),
  getDate: () => new Date(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
