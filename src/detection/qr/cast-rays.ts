import type { Point } from "../geometry";
import { findFinderRunsAlong } from "./finder-runs";
import { isSimilar, MAX_SIZE_RATIO } from "./group-finders";
import { measureFinder, SAMPLES_PER_MODULE } from "./measure-finder";
import {
  getModuleDistance,
  getModuleSize,
  rotateBasis,
  scaleBasis,
  translateBasis,
  type ModuleBasis,
} from "./module-basis";
import { RING_RADIUS, type Finder } from "./refine-finder";
import type { FrameContext } from "./sample-lattice";

/** Lines along a finder's axis, on which the next finder of its symbol lies. */
export interface RayFan {
  /** Distances from the finder, in modules. */
  start: number;
  end: number;
  /** Sideways slopes, which cover the error of the finder's axes and a curved pack. */
  slopes: number[];
}

/** Versions 1 to 9, which include nearly every code on a pack. */
export const NEAR_RAYS: RayFan = { start: 6, end: 54, slopes: [0, 0.06, -0.06] };
/** Versions 10 to 40. */
export const FAR_RAYS: RayFan = { start: 42, end: 184, slopes: [0, 0.02, -0.02] };

export function findFinderAt(finders: readonly Finder[], point: Point): Finder | undefined {
  return finders.find((finder) => getModuleDistance(finder, point) < RING_RADIUS);
}

/** Steps along the u axis of `ray` to the edge of the frame. */
function countStepsInFrame({ frame }: FrameContext, { x, y, ux, uy }: ModuleBasis): number {
  const roomX = (ux > 0 ? frame.width - x : x) - 2;
  const roomY = (uy > 0 ? frame.height - y : y) - 2;
  return Math.min(roomX / Math.abs(ux), roomY / Math.abs(uy));
}

/** The nearest finder along the u axis of `ray` that resembles `origin`. */
function castRay(context: FrameContext, origin: Finder, ray: ModuleBasis, fan: RayFan) {
  const steps = scaleBasis(ray, 1 / SAMPLES_PER_MODULE, 0);
  const firstStep = Math.floor(fan.start * SAMPLES_PER_MODULE);
  const lastStep = Math.floor(
    Math.min(fan.end * SAMPLES_PER_MODULE, countStepsInFrame(context, steps)),
  );
  if (!(lastStep > firstStep)) return null;
  const runs = findFinderRunsAlong(context, steps, [firstStep, lastStep], origin.contrast);
  for (const { center, moduleSize, isInverted, contrast } of runs) {
    if (context.budget.remaining <= 0) break;
    const sizeRatio = moduleSize / SAMPLES_PER_MODULE;
    if (isInverted !== origin.isInverted || !isSimilar(sizeRatio, 1, MAX_SIZE_RATIO)) continue;
    const { x, y } = translateBasis(steps, center, 0);
    const candidate = { x, y, moduleSize: sizeRatio * getModuleSize(origin), isInverted, contrast };
    const finder = measureFinder(context, candidate);
    if (finder !== null) return finder;
  }
  return null;
}

/** Looks along the four axes of `origin`, and adds the nearest finder on each to `finders`. */
export function addNeighbours(
  context: FrameContext,
  origin: Finder,
  finders: Finder[],
  fan: RayFan,
): void {
  let basis: ModuleBasis = origin;
  for (let side = 0; side < 4 && context.budget.remaining > 0; side++, basis = rotateBasis(basis)) {
    const { x, y, ux, uy, vx, vy } = basis;
    let finder: Finder | null = null;
    for (const slope of fan.slopes) {
      finder ??= castRay(
        context,
        origin,
        { x, y, ux: ux + slope * vx, uy: uy + slope * vy, vx, vy },
        fan,
      );
    }
    if (finder !== null && !findFinderAt(finders, finder)) finders.push(finder);
  }
}
