import type { LumaFrame } from "../detector";
import { sampleBilinear } from "../sampling";
import type { WorkBudget } from "../work-budget";
import type { ModuleBasis } from "./module-basis";

/** The frame that a stage reads, and the budget that it charges. */
export interface FrameContext {
  frame: LumaFrame;
  budget: WorkBudget;
}

/** Work units, measured on Hermes. They include the caller's arithmetic on the samples. */
const WORK_PER_SAMPLE = 6;
const WORK_PER_CALL = 30;

/** Valid until the next call of `sampleLattice`. */
const samples = new Float32Array(1024);

function isInsideFrame(frame: LumaFrame, basis: ModuleBasis, lastU: number, lastV: number) {
  const { x, y, ux, uy, vx, vy } = basis;
  const centerX = x + (lastU * ux + lastV * vx) / 2;
  const centerY = y + (lastU * uy + lastV * vy) / 2;
  const extentX = (lastU * (ux < 0 ? -ux : ux) + lastV * (vx < 0 ? -vx : vx)) / 2 + 1;
  const extentY = (lastU * (uy < 0 ? -uy : uy) + lastV * (vy < 0 ? -vy : vy)) / 2 + 1;
  return (
    centerX > extentX &&
    centerY > extentY &&
    centerX + extentX < frame.width &&
    centerY + extentY < frame.height
  );
}

/**
 * Samples luma at `basis` + column × u + row × v, row by row, at most 1024 times.
 * The result is a shared buffer, which the next call overwrites.
 */
export function sampleLattice(
  { frame, budget }: FrameContext,
  basis: ModuleBasis,
  columnCount: number,
  rowCount: number,
): Float32Array {
  budget.remaining -= WORK_PER_CALL + WORK_PER_SAMPLE * columnCount * rowCount;
  const { data, bytesPerRow } = frame;
  const { ux, uy } = basis;
  const output = samples;
  const needsClamping = !isInsideFrame(frame, basis, columnCount - 1, rowCount - 1);
  let outputIndex = 0;
  for (let row = 0; row < rowCount; row++) {
    let x = basis.x + row * basis.vx - 0.5;
    let y = basis.y + row * basis.vy - 0.5;
    for (const end = outputIndex + columnCount; outputIndex < end; x += ux, y += uy) {
      if (needsClamping) {
        output[outputIndex++] = sampleBilinear(frame, x + 0.5, y + 0.5);
        continue;
      }
      // Inlined, because a call for each sample triples the time on Hermes.
      const left = x | 0;
      const top = y | 0;
      const index = top * bytesPerRow + left;
      const topLeft = data[index];
      const bottomLeft = data[index + bytesPerRow];
      const upper = topLeft + (data[index + 1] - topLeft) * (x - left);
      const lower = bottomLeft + (data[index + bytesPerRow + 1] - bottomLeft) * (x - left);
      output[outputIndex++] = upper + (lower - upper) * (y - top);
    }
  }
  return output;
}
