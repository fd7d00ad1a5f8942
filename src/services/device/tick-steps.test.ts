import { expect, it } from "vitest";
import { getTickSteps, TICK_PANS } from "./tick-steps";

it.each([
  { pan: -1, expected: -1 },
  { pan: -0.5, expected: -0.7 },
  { pan: -0.11, expected: -0.4 },
  { pan: -0.1, expected: 0 },
  { pan: 0.1, expected: 0 },
  { pan: 0.11, expected: 0.4 },
  { pan: 1, expected: 1 },
])("plays pan $pan at position $expected", ({ pan, expected }) => {
  expect(TICK_PANS[getTickSteps({ pan, pitch: 0 }).panIndex]).toBe(expected);
});

it("spreads the pitch over all steps", () => {
  const pitches = [0, 0.25, 0.5, 0.75, 1];
  const indexes = pitches.map((pitch) => getTickSteps({ pan: 0, pitch }).pitchIndex);
  expect(indexes).toEqual([0, 1, 2, 3, 4]);
});
