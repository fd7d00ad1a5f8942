import type { LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import { getModuleVisibility } from "./module-visibility";

/** A stretch of one row that may run from the ring's inner edge, across the QR, to the other. */
export interface Chord {
  left: number;
  right: number;
  y: number;
  /** Luma of the quiet zone. */
  white: number;
  /** Mean luma of the QR, as a share of `white`. */
  qrLevel: number;
}

/** The pixels `left` to `right` (exclusive) of row `y`. */
export interface RowSpan {
  y: number;
  left: number;
  right: number;
  maxChordLength: number;
}

/** The smallest luma step over two pixels that is an edge: above noise, and above shading. */
const MIN_EDGE_STEP = 21;
const MIN_EDGE_RATIO = 1.22;
/** A blurred ring at the limit of range still gets this dark, relative to the quiet zone. */
const MAX_RING_LEVEL = 0.85;
/** The quiet zone ends where luma falls below this share of its peak, less noise. */
const QUIET_RUN_LEVEL = 0.95;
/** Nothing on a label is brighter than its quiet zone, apart from noise and shading. */
const MAX_RUN_LEVEL = 1.1;
/** Three times the sensor's noise, in luma levels. */
const NOISE_ALLOWANCE = 9;
/** Shorter chords belong to labels whose dots cannot be resolved. */
const MIN_CHORD_LENGTH = 15;
/** A chord is 9 quiet zones long; blur, corners and white modules widen that range. */
const MIN_LENGTH_PER_RUN = 2;
const MAX_LENGTH_PER_RUN = 14;
/** Both ends lie on the same paper, but a can is not evenly lit. */
const MAX_WHITE_RATIO = 1.22;
/** The middle of the quiet zone and of the ring, in chord lengths from the chord's end. */
const BAND_CENTER_OFFSET = 0.055;
const MIN_QUIET_LEVEL = 0.68;
/** A QR is half ink, which blurs to 0.55 to 0.9 of the paper's luma, by tone curve and exposure. */
const MAX_MEAN_LEVEL = 0.9;
const MIN_BLURRED_MEAN_LEVEL = 0.5;
const MIN_RESOLVED_MEAN_LEVEL = 0.45;
/** Above this, single modules get as dark as the ring. */
const MAX_BLURRED_VISIBILITY = 0.6;
const INTERIOR_SAMPLE_COUNT = 8;
/** The samples cover this share of the chord, which keeps them off the quiet zone. */
const INTERIOR_SHARE = 0.64;

const WORK = { perPixel: 0.6, edge: 20, pair: 2, profile: 25 };
const MAX_EDGE_COUNT = 512;

// The row's rising edges so far, followed by one slot for the edge that is being measured.
const edgeIndexes = new Int32Array(MAX_EDGE_COUNT + 1);
const edgeWhites = new Int32Array(MAX_EDGE_COUNT + 1);
const edgeRunLengths = new Int32Array(MAX_EDGE_COUNT + 1);

/**
 * Measures the edge near `index` whose bright side lies in `direction` (1 or -1). If a bright run
 * of at most `maxRunLength` follows it, as the quiet zone follows the ring, writes it to `slot`.
 */
function measureEdge(
  data: Uint8Array,
  index: number,
  direction: number,
  maxRunLength: number,
  slot: number,
): boolean {
  let peak = index;
  let white = data[peak];
  while (data[peak + direction] > white) white = data[(peak += direction)];
  let valley = index;
  let dark = data[valley];
  while (data[valley - direction] < dark) dark = data[(valley -= direction)];
  if (dark > white * MAX_RING_LEVEL) return false;
  const halfLevel = (white + dark) / 2;
  let edge = peak;
  while (data[edge - direction] > halfLevel) edge -= direction;
  const low = white * QUIET_RUN_LEVEL - NOISE_ALLOWANCE / 2;
  const high = white * MAX_RUN_LEVEL + NOISE_ALLOWANCE;
  let runLength = (peak - edge) * direction + 1;
  let luma = data[edge + runLength * direction];
  while (luma > low && luma < high && runLength < maxRunLength) {
    runLength += 1 + (runLength >> 2);
    luma = data[edge + runLength * direction];
  }
  // Beyond either end of `data`, `luma` is undefined and the edge is rejected too.
  if (!(luma <= low)) return false;
  edgeIndexes[slot] = edge;
  edgeWhites[slot] = white;
  edgeRunLengths[slot] = runLength;
  return true;
}

/** The QR's level, or 0 unless the row is dark, bright, grey, bright, dark in a label's proportions. */
function measureQrLevel(data: Uint8Array, first: number, last: number, white: number): number {
  const length = last - first + 1;
  const offset = (length * BAND_CENTER_OFFSET) | 0;
  const ringLimit = white * MAX_RING_LEVEL;
  const leftRing = data[first - 1 - offset];
  const rightRing = data[last + 1 + offset];
  if (leftRing > ringLimit || rightRing > ringLimit) return 0;
  const quietLimit = white * MIN_QUIET_LEVEL;
  if (data[first + offset] < quietLimit || data[last - offset] < quietLimit) return 0;
  const visibility = getModuleVisibility(length);
  // Blur leaves a QR lighter than the ring, whereas text has the same ink inside and outside.
  const ring = leftRing < rightRing ? leftRing : rightRing;
  const darkest = visibility < MAX_BLURRED_VISIBILITY ? ring + NOISE_ALLOWANCE / 2 : 0;
  const brightest = white + NOISE_ALLOWANCE;
  const step = (length * INTERIOR_SHARE) / (INTERIOR_SAMPLE_COUNT - 1);
  let position = first + (length * (1 - INTERIOR_SHARE)) / 2;
  let sum = 0;
  for (let sample = 0; sample < INTERIOR_SAMPLE_COUNT; sample++) {
    const luma = data[position | 0];
    if (luma > brightest || luma < darkest) return 0;
    sum += luma;
    position += step;
  }
  const meanLevel = sum / INTERIOR_SAMPLE_COUNT / white;
  const minMeanLevel =
    MIN_BLURRED_MEAN_LEVEL + (MIN_RESOLVED_MEAN_LEVEL - MIN_BLURRED_MEAN_LEVEL) * visibility;
  return meanLevel >= minMeanLevel && meanLevel <= MAX_MEAN_LEVEL ? meanLevel : 0;
}

/** Pairs the falling edge in `slot` with the rising edges before it, and returns the work used. */
function addChords(frame: LumaFrame, span: RowSpan, slot: number, chords: Chord[]): number {
  const last = edgeIndexes[slot];
  const rightWhite = edgeWhites[slot];
  const maxLength = (edgeRunLengths[slot] + 0.5) * MAX_LENGTH_PER_RUN;
  const { y, maxChordLength } = span;
  let work = 0;
  for (let rising = slot - 1; rising >= 0; rising--) {
    const first = edgeIndexes[rising];
    const length = last - first;
    if (length > maxLength || length > maxChordLength) break;
    work += WORK.pair;
    if (length < MIN_CHORD_LENGTH) continue;
    const leftWhite = edgeWhites[rising];
    if (leftWhite > rightWhite * MAX_WHITE_RATIO) continue;
    if (rightWhite > leftWhite * MAX_WHITE_RATIO) continue;
    if (length > (edgeRunLengths[rising] + 0.5) * MAX_LENGTH_PER_RUN) continue;
    const white = (leftWhite + rightWhite) / 2;
    work += WORK.profile;
    const qrLevel = measureQrLevel(frame.data, first, last, white);
    if (qrLevel > 0) {
      const rowStart = y * frame.bytesPerRow;
      chords.push({
        left: first - rowStart,
        right: last + 1 - rowStart,
        y: y + 0.5,
        white,
        qrLevel,
      });
    }
  }
  return work;
}

/** Reads every second pixel, and the pixels between them only at an edge. */
export function findChords(frame: LumaFrame, span: RowSpan, budget: WorkBudget): Chord[] {
  const { data } = frame;
  const chords: Chord[] = [];
  const start = span.y * frame.bytesPerRow + span.left;
  const end = start + span.right - span.left;
  const maxRunLength = span.maxChordLength / MIN_LENGTH_PER_RUN;
  // Hermes reads a local several times faster than a module constant.
  const minRise = MIN_EDGE_STEP;
  const minFall = -MIN_EDGE_STEP;
  let work = (end - start) * WORK.perPixel;
  let risingCount = 0;
  let previousEdge = -1;
  let luma = data[start];
  for (let index = start + 2; index < end; index += 2) {
    const previous = luma;
    luma = data[index];
    const step = luma - previous;
    if (step < minRise && step > minFall) continue;
    const isRising = step > 0;
    if (isRising ? luma < previous * MIN_EDGE_RATIO : previous < luma * MIN_EDGE_RATIO) continue;
    if (work > budget.remaining) break;
    work += WORK.edge;
    if (!measureEdge(data, index - 1, isRising ? 1 : -1, maxRunLength, risingCount)) continue;
    // A blurred edge spans two steps, and a one-pixel run has both edges at one index.
    const signedEdge = isRising ? edgeIndexes[risingCount] : -edgeIndexes[risingCount];
    if (signedEdge === previousEdge) continue;
    previousEdge = signedEdge;
    if (!isRising) work += addChords(frame, span, risingCount, chords);
    else if (risingCount < MAX_EDGE_COUNT) risingCount++;
  }
  budget.remaining -= work;
  return chords;
}
