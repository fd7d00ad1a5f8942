/**
 * Work that the current frame may still use. Stages subtract what they use, so results do not
 * depend on a clock. One unit is one pixel of a plain row scan, about 40 ns on Hermes.
 */
export interface WorkBudget {
  remaining: number;
}

/** Runs `stage` on a budget of `work`, then subtracts what it really used from `budget`. */
export function spendPart(
  budget: WorkBudget,
  work: number,
  stage: (part: WorkBudget) => void,
): void {
  const part = { remaining: work };
  stage(part);
  budget.remaining -= work - part.remaining;
}
