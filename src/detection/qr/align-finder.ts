import { scaleBasis, translateBasis, type ModuleBasis } from "./module-basis";
import { sampleLattice, type FrameContext } from "./sample-lattice";

/** The search moves a finder by up to this many half modules each way. */
const MAX_SHIFT = 3;
const PATCH_RADIUS = MAX_SHIFT + 8;
const PATCH_SIZE = 2 * PATCH_RADIUS + 1;
const WORK_PER_SEARCH = 2500;

/** Patch index offsets of eight points on the square that is `radius` half modules out. */
function getRingOffsets(radius: number): number[] {
  const offsets = [1, PATCH_SIZE - 1, PATCH_SIZE, PATCH_SIZE + 1];
  return offsets.flatMap((offset) => [radius * offset, -radius * offset]);
}

const CORE_OFFSETS = getRingOffsets(2);
const INNER_RING_OFFSETS = getRingOffsets(4);
const OUTER_RING_OFFSETS = getRingOffsets(6);
const SEPARATOR_OFFSETS = getRingOffsets(8);

/** Moves `estimate` to the half-module position that resembles a finder most. */
export function alignFinder(
  context: FrameContext,
  estimate: ModuleBasis,
  isInverted: boolean,
): ModuleBasis {
  const halfModules = scaleBasis(estimate, 0.5, 0.5);
  const origin = translateBasis(halfModules, -PATCH_RADIUS, -PATCH_RADIUS);
  const patch = sampleLattice(context, origin, PATCH_SIZE, PATCH_SIZE);
  context.budget.remaining -= WORK_PER_SEARCH;
  let best = estimate;
  let bestScore = -Infinity;
  for (let shiftV = -MAX_SHIFT; shiftV <= MAX_SHIFT; shiftV++) {
    for (let shiftU = -MAX_SHIFT; shiftU <= MAX_SHIFT; shiftU++) {
      const center = (PATCH_RADIUS + shiftV) * PATCH_SIZE + PATCH_RADIUS + shiftU;
      let score = 0;
      for (let index = 0; index < CORE_OFFSETS.length; index++) {
        score +=
          patch[center + INNER_RING_OFFSETS[index]] + patch[center + SEPARATOR_OFFSETS[index]];
        score -= patch[center + CORE_OFFSETS[index]] + patch[center + OUTER_RING_OFFSETS[index]];
      }
      if (isInverted) score = -score;
      if (score > bestScore) {
        bestScore = score;
        best = translateBasis(estimate, shiftU / 2, shiftV / 2);
      }
    }
  }
  return best;
}
