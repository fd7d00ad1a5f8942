import { FINDER_INSET, type FinderTriple } from "./finder-triple";
import {
  scaleBasis,
  toModuleOffset,
  translateBasis,
  transposeBasis,
  type ModuleBasis,
} from "./module-basis";
import { RING_RADIUS } from "./refine-finder";
import { sampleLattice, type FrameContext } from "./sample-lattice";
import { correctWarp, createSymbolWarp, getWarpBasis, type SymbolWarp } from "./symbol-warp";

/** Error of a point on a fitted finder's ring, in modules. */
const RING_DEVIATION = 0.1;
const RING_POINTS = [
  [RING_RADIUS, 0],
  [0, RING_RADIUS],
  [-RING_RADIUS, 0],
  [0, -RING_RADIUS],
];
/** Side of the cells in which the grid's phase is measured, in modules. */
const CELL_SIZE = 6;
/** Larger symbols have gaps between their cells, which bounds the work. */
const MAX_CELLS_PER_SIDE = 7;
/** Error of a cell's phase when all its edges agree, in modules. */
const MIN_PHASE_DEVIATION = 0.06;
/** Random data alone gives a cell some coherence, so trust must fall steeply with it. */
const COHERENCE_EXPONENT = 3;
const WORK_PER_CORRECTION = 450;

function correctAtFinder(warp: SymbolWarp, finder: ModuleBasis, centerU: number, centerV: number) {
  for (const [offsetU, offsetV] of RING_POINTS) {
    const u = centerU + offsetU;
    const v = centerV + offsetV;
    const error = toModuleOffset(
      getWarpBasis(warp, u, v),
      translateBasis(finder, offsetU, offsetV),
    );
    correctWarp(warp, { u, v, axis: 0, offset: error.u, variance: RING_DEVIATION ** 2 });
    correctWarp(warp, { u, v, axis: 1, offset: error.v, variance: RING_DEVIATION ** 2 });
  }
}

/**
 * Measures how far the module centres of a cell lie along u from where `center` puts them.
 * Whatever the data, luma curves most at module centres and changes fastest between them.
 */
function measurePhase(context: FrameContext, center: ModuleBasis) {
  const columnCount = 2 * CELL_SIZE + 2;
  const origin = translateBasis(center, -CELL_SIZE / 2, 0.5 - CELL_SIZE / 2);
  const samples = sampleLattice(context, scaleBasis(origin, 0.5, 1), columnCount, CELL_SIZE);
  let cosine = 0;
  let sine = 0;
  let energy = 1;
  for (let start = 0; start < CELL_SIZE * columnCount; start += columnCount) {
    let previous = samples[start];
    let current = samples[start + 1];
    // Samples alternate between module centres (sign 1) and module edges (sign -1).
    for (let index = start + 2, sign = 1; index < start + columnCount; index++, sign = -sign) {
      const next = samples[index];
      const curvature = current - (previous + next) / 2;
      cosine += sign * curvature * curvature;
      sine += (sign * curvature * (next - previous)) / 2;
      energy += curvature * curvature;
      previous = current;
      current = next;
    }
  }
  const coherence = Math.min(1, Math.hypot(cosine, sine) / energy);
  return {
    offset: Math.atan2(sine, cosine) / (2 * Math.PI),
    variance: MIN_PHASE_DEVIATION ** 2 / Math.max(coherence, 0.01) ** COHERENCE_EXPONENT,
  };
}

/** Cell centres, on module edges, nearest to a finder first. */
function listCells(moduleCount: number): { u: number; v: number }[] {
  const countPerSide = Math.min(MAX_CELLS_PER_SIDE, Math.round(moduleCount / CELL_SIZE));
  const spacing = (moduleCount - CELL_SIZE) / (countPerSide - 1);
  const far = moduleCount - FINDER_INSET;
  const cells = [];
  for (let index = 0; index < countPerSide * countPerSide; index++) {
    const u = CELL_SIZE / 2 + Math.round((index % countPerSide) * spacing);
    const v = CELL_SIZE / 2 + Math.round(Math.floor(index / countPerSide) * spacing);
    const distance = Math.min(
      Math.hypot(u - FINDER_INSET, v - FINDER_INSET),
      Math.hypot(u - far, v - FINDER_INSET),
      Math.hypot(u - FINDER_INSET, v - far),
    );
    if (distance > RING_RADIUS) cells.push({ u, v, distance });
  }
  return cells.sort((first, second) => first.distance - second.distance);
}

/**
 * Fits the warp to the finders, then to the module grid. A phase is only known modulo one module,
 * so the fit grows outward from the finders, and each cell's prediction comes from nearer cells.
 */
export function fitWarp(
  context: FrameContext,
  triple: FinderTriple,
  flexibility: number,
): SymbolWarp {
  const warp = createSymbolWarp(triple, flexibility);
  const far = triple.moduleCount - FINDER_INSET;
  correctAtFinder(warp, triple.topLeft, FINDER_INSET, FINDER_INSET);
  correctAtFinder(warp, triple.topRight, far, FINDER_INSET);
  correctAtFinder(warp, triple.bottomLeft, FINDER_INSET, far);
  const cells = listCells(triple.moduleCount);
  for (const { u, v } of cells) {
    const basis = getWarpBasis(warp, u, v);
    correctWarp(warp, { u, v, axis: 0, ...measurePhase(context, basis) });
    correctWarp(warp, { u, v, axis: 1, ...measurePhase(context, transposeBasis(basis)) });
  }
  context.budget.remaining -= WORK_PER_CORRECTION * 2 * (cells.length + 3 * RING_POINTS.length);
  return warp;
}
