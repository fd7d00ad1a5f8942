import {
  DOT_PITCH,
  DOTS_PER_SIDE,
  RING_CENTER_HALF_WIDTH,
  RING_INNER_HALF_WIDTH,
  rotateLabelPoint,
} from "@/label-format/marker-geometry";
import type { LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import { RING_LINE, SAMPLES_PER_DOT, sampleLine, type SampleLine } from "./line-sampling";
import { getPeakOffset } from "./peak-offset";
import {
  addObservation,
  createQuadraticFit,
  resetQuadraticFit,
  solveQuadraticFit,
} from "./quadratic-fit";
import { displaceWarp, rotateWarp, type Quadratic, type Warp } from "./warp";

export interface Alignment {
  warp: Warp;
  /** Mean drop in light across the ring's inner edge, from 0 to 1. */
  contrast: number;
  /** Mean distance of the measured features from their expected positions, in QR widths. */
  error: number;
}

/** The settings of one alignment step. */
export interface AlignmentPass {
  /** One line across the top side's inner edge at each dot between the corners. */
  edgeLines: readonly SampleLine[];
  /** A feature this far from its expected position counts half. */
  outlierDistance: number;
  damping: Quadratic;
  /** Gaps show motion along a side, but are confused with their neighbours beyond half a dot. */
  usesGaps: boolean;
  work: number;
}

const EDGE_STEP = 0.045;
/** Blur rounds the dots off, which moves their apparent edge slightly outwards. */
const APPARENT_EDGE = RING_INNER_HALF_WIDTH + 0.005;
/** A dash's noise stays below this share of the quiet zone's light. */
const MIN_GAP_STRENGTH = 0.15;
const GAP_WEIGHT = 2;

function createEdgeLines(inwardStepCount: number, outwardStepCount: number): SampleLine[] {
  return Array.from({ length: DOTS_PER_SIDE - 1 }, (_, index) => {
    const u = (index + 1) * DOT_PITCH - RING_CENTER_HALF_WIDTH;
    // Staggering the lines averages out the rounding of a sharp edge to the nearest sample.
    const v = -RING_INNER_HALF_WIDTH - (((index % 3) - 1) * EDGE_STEP) / 3;
    return {
      start: { u, v: v + inwardStepCount * EDGE_STEP },
      end: { u, v: v - outwardStepCount * EDGE_STEP },
      sampleCount: inwardStepCount + outwardStepCount + 1,
    };
  });
}

/**
 * Captures a ring within 0.1 QR widths. Its lines end early on the outside, where the label's own
 * edge looks like the ring's. Edges alone say little about curvature, hence the damping.
 */
export const COARSE_PASS: AlignmentPass = {
  edgeLines: createEdgeLines(5, 3),
  outlierDistance: 0.3,
  damping: [0.01, 0.5, 0.5, 10, 2, 10],
  usesGaps: false,
  work: 5000,
};

export const FINE_PASS: AlignmentPass = {
  edgeLines: createEdgeLines(3, 3),
  outlierDistance: 0.06,
  damping: [0.01, 0.01, 0.01, 0.15, 0.15, 0.15],
  usesGaps: true,
  work: 7000,
};

/** A feature of the top side, and how far it lies from there along one label axis. */
interface Feature {
  u: number;
  v: number;
  axis: "u" | "v";
  shift: number;
  weight: number;
}

const samples = new Float64Array(RING_LINE.sampleCount);
const uFit = createQuadraticFit();
const vFit = createQuadraticFit();

/** The steepest drop in light along `line`. Its weight is its contrast. */
function findEdge(frame: LumaFrame, warp: Warp, line: SampleLine): Feature & { white: number } {
  sampleLine(frame, warp, line, samples);
  const lastIndex = line.sampleCount - 2;
  let bestIndex = 1;
  let bestDrop = 0;
  for (let index = 1; index <= lastIndex; index++) {
    const drop = samples[index - 1] - samples[index + 1];
    if (drop > bestDrop) {
      bestDrop = drop;
      bestIndex = index;
    }
  }
  let position = bestIndex;
  if (bestIndex > 1 && bestIndex < lastIndex) {
    const before = samples[bestIndex - 2] - samples[bestIndex];
    position += getPeakOffset(before, bestDrop, samples[bestIndex] - samples[bestIndex + 2]);
  }
  const white = samples[bestIndex - 1] + 1;
  const shift = line.start.v - position * EDGE_STEP + APPARENT_EDGE;
  return { u: line.start.u, v: -APPARENT_EDGE, axis: "v", shift, weight: bestDrop / white, white };
}

/** Gaps lie on a fixed lattice whatever the codeword, so the phase of each gives its shift. */
function findGaps(frame: LumaFrame, warp: Warp, white: number): Feature[] {
  sampleLine(frame, warp, RING_LINE, samples);
  const gaps: Feature[] = [];
  for (let link = 0; link < DOTS_PER_SIDE; link++) {
    const middle = (link + 0.5) * SAMPLES_PER_DOT;
    const inPhase = (samples[middle] - (samples[middle - 2] + samples[middle + 2]) / 2) / white;
    const quadrature = (samples[middle + 1] - samples[middle - 1]) / white;
    const strength = Math.hypot(inPhase, quadrature) + inPhase - MIN_GAP_STRENGTH;
    if (strength <= 0) continue;
    gaps.push({
      u: (link + 0.5) * DOT_PITCH - RING_CENTER_HALF_WIDTH,
      v: -RING_CENTER_HALF_WIDTH,
      axis: "u",
      shift: (Math.atan2(quadrature, inPhase) * DOT_PITCH) / (2 * Math.PI),
      weight: Math.min(1, GAP_WEIGHT * strength),
    });
  }
  return gaps;
}

/** For each side, where the top side's axes point once it is rotated there. */
const SIDE_AXES = [0, 1, 2, 3].map((side) => ({
  u: rotateLabelPoint({ u: 1, v: 0 }, side),
  v: rotateLabelPoint({ u: 0, v: 1 }, side),
}));

function addFeature(feature: Feature, side: number, outlierDistance: number): void {
  const axes = SIDE_AXES[side];
  const direction = axes[feature.axis];
  const relativeShift = feature.shift / outlierDistance;
  addObservation(
    direction.u === 0 ? vFit : uFit,
    feature.u * axes.u.u + feature.v * axes.v.u,
    feature.u * axes.u.v + feature.v * axes.v.v,
    feature.shift * (direction.u + direction.v),
    feature.weight / (1 + relativeShift * relativeShift),
  );
}

/** One least-squares step that moves `warp` onto the ring. It needs no knowledge of the codeword. */
export function alignRing(
  frame: LumaFrame,
  warp: Warp,
  pass: AlignmentPass,
  budget: WorkBudget,
): Alignment {
  budget.remaining -= pass.work;
  resetQuadraticFit(uFit, pass.damping);
  resetQuadraticFit(vFit, pass.damping);
  let contrastSum = 0;
  let weightSum = 0;
  let errorSum = 0;
  for (let side = 0; side < 4; side++) {
    const sideWarp = rotateWarp(warp, side);
    const features: Feature[] = [];
    let whiteSum = 0;
    for (const line of pass.edgeLines) {
      const edge = findEdge(frame, sideWarp, line);
      features.push(edge);
      contrastSum += edge.weight;
      whiteSum += edge.white;
    }
    if (pass.usesGaps) features.push(...findGaps(frame, sideWarp, whiteSum / features.length));
    for (const feature of features) {
      addFeature(feature, side, pass.outlierDistance);
      weightSum += feature.weight;
      errorSum += feature.weight * Math.abs(feature.shift);
    }
  }
  return {
    warp: displaceWarp(warp, solveQuadraticFit(uFit), solveQuadraticFit(vFit)),
    contrast: contrastSum / (4 * pass.edgeLines.length),
    error: weightSum > 0 ? errorSum / weightSum : Infinity,
  };
}
