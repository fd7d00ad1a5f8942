import type { BoundingBox, LumaFrame } from "../detector";
import type { WorkBudget } from "../work-budget";
import { findChords, type RowSpan } from "./chord-scan";
import { crossCheckChord } from "./cross-check";
import { fitMarker, type Marker } from "./fit-marker";
import { findOutline } from "./outline";
import { isInsideLabel } from "./warp";

export interface MarkerSearch {
  /** Returns markers other than `known`. It continues from the last call until `budget` is spent. */
  search(frame: LumaFrame, known: readonly Marker[], budget: WorkBudget): Marker[];
  reset(): void;
}

/** Any run of consecutive multiples of the golden ratio spreads evenly over the frame's height. */
const ROW_STEP = (Math.sqrt(5) - 1) / 2;
/**
 * Every row looks for chords up to this length, and fewer rows for the multiples below: a label
 * that is twice as large crosses twice as many rows.
 */
const BASE_CHORD_LENGTH = 70;
const LENGTH_FACTORS = [1, 2, 1, 4, 1, 2, 1, 20];
/** A local search crosses the QR with this many rows. */
const LOCAL_ROWS_PER_QR = 8;
/** The diagonal of the quiet zone is 1.8 QR widths. */
const MAX_CHORD_PER_QR_WIDTH = 2.5;

/** Appends the row's markers to `markers`, and skips positions inside those already there. */
function searchRow(frame: LumaFrame, span: RowSpan, markers: Marker[], budget: WorkBudget): void {
  for (const chord of findChords(frame, span, budget)) {
    if (budget.remaining <= 0) return;
    const x = (chord.left + chord.right) / 2;
    if (isInsideAny(markers, x, chord.y)) continue;
    const candidate = crossCheckChord(frame, chord, budget);
    const outline = candidate && findOutline(frame, candidate, budget);
    const marker = outline && fitMarker(frame, outline, budget);
    if (marker && !isInsideAny(markers, marker.warp.x[0], marker.warp.y[0])) markers.push(marker);
  }
}

function isInsideAny(markers: readonly Marker[], x: number, y: number): boolean {
  return markers.some(({ warp }) => isInsideLabel(warp, x, y));
}

/** Returns the markers in `region`, other than `known`, whose QR is about `qrWidthPx` wide. */
export function searchRegion(
  frame: LumaFrame,
  { region, qrWidthPx }: { region: BoundingBox; qrWidthPx: number },
  known: readonly Marker[],
  budget: WorkBudget,
): Marker[] {
  const markers = [...known];
  const left = Math.max(0, Math.floor(region.x));
  const right = Math.max(left, Math.min(frame.width, Math.ceil(region.x + region.w)));
  const bottom = Math.min(frame.height, region.y + region.h);
  const maxChordLength = qrWidthPx * MAX_CHORD_PER_QR_WIDTH;
  const rowSpacing = Math.max(1, qrWidthPx / LOCAL_ROWS_PER_QR);
  for (let y = Math.max(0, region.y); y < bottom && budget.remaining > 0; y += rowSpacing) {
    searchRow(frame, { y: Math.floor(y), left, right, maxChordLength }, markers, budget);
  }
  return markers.slice(known.length);
}

export function createMarkerSearch(): MarkerSearch {
  let rowCount = 0;

  function search(frame: LumaFrame, known: readonly Marker[], budget: WorkBudget): Marker[] {
    const markers = [...known];
    // More rows than the frame has would only repeat them.
    for (let count = 0; count < frame.height && budget.remaining > 0; count++) {
      rowCount++;
      const y = Math.floor(((rowCount * ROW_STEP) % 1) * frame.height);
      const lengthFactor = LENGTH_FACTORS[rowCount % LENGTH_FACTORS.length];
      const maxChordLength = BASE_CHORD_LENGTH * lengthFactor;
      // Adjacent rows read alternate pixels, so an edge that one row straddles is met by the next.
      searchRow(frame, { y, left: y & 1, right: frame.width, maxChordLength }, markers, budget);
    }
    return markers.slice(known.length);
  }

  function reset(): void {
    rowCount = 0;
  }

  return { search, reset };
}
