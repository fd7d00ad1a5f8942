import type { BoundingBox, LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import type { PlainQr } from "./plain-qr";
import { createSearchState, searchRow } from "./row-search";

export interface PlainQrSearch {
  /** Searches until `budget` is spent, from where the last call stopped. */
  search(frame: LumaFrame, excluded: readonly BoundingBox[], budget: WorkBudget): PlainQr[];
  reset(): void;
}

/**
 * One cycle of the search, from large symbols to small. A pass finds modules of 1.2 × `stride`
 * pixels or more. The last has a low threshold, for the smallest symbols and for dim ones.
 */
const PASSES = [
  { stride: 5, rowSpacing: 48, minSwing: 32 },
  { stride: 2, rowSpacing: 24, minSwing: 32 },
  { stride: 1, rowSpacing: 64, minSwing: 16 },
];
/** Halves the work on a shelf. One evenly lit finder of the three leads to the other two. */
const MAX_ASYMMETRY = 0.25;
/** Multiples of the golden ratio put each cycle's rows between those of the earlier cycles. */
const ROW_OFFSET_STEP = 0.618;
/** A small frame is covered completely by this many cycles, so more would repeat rows. */
const MAX_CYCLES_PER_FRAME = 13;

export function createPlainQrSearch(): PlainQrSearch {
  let passIndex = 0;
  let rowIndex = 0;

  function search(frame: LumaFrame, excluded: readonly BoundingBox[], budget: WorkBudget) {
    const context = { frame, budget };
    const state = createSearchState(excluded);
    const endPassIndex = passIndex + MAX_CYCLES_PER_FRAME * PASSES.length;
    while (budget.remaining > 0 && passIndex < endPassIndex) {
      const { stride, rowSpacing, minSwing } = PASSES[passIndex % PASSES.length];
      const cycleIndex = Math.floor(passIndex / PASSES.length);
      const rowOffset = (0.5 + cycleIndex * ROW_OFFSET_STEP) % 1;
      const y = Math.floor((rowIndex + rowOffset) * rowSpacing);
      if (y < frame.height) {
        const criteria = { minSwing, maxAsymmetry: MAX_ASYMMETRY };
        searchRow(context, state, { y, left: 0, right: frame.width, stride, criteria });
        rowIndex++;
      } else {
        passIndex++;
        rowIndex = 0;
      }
    }
    return state.codes;
  }

  function reset() {
    passIndex = 0;
    rowIndex = 0;
  }

  return { search, reset };
}
