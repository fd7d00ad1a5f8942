import type { FinderTriple } from "./finder-triple";
import { toModuleOffset, translateBasis, type ModuleBasis } from "./module-basis";
import { MARGIN, type ModuleLayout } from "./module-layout";
import { sampleLattice, type FrameContext } from "./sample-lattice";
import { getWarpBasis, type SymbolWarp } from "./symbol-warp";

/** A rectangle of modules, small enough to be affine. `basis` is at its first module's centre. */
interface Tile {
  column: number;
  row: number;
  columnCount: number;
  rowCount: number;
  basis: ModuleBasis;
}

/** Where each module of a symbol lies in one frame. */
export interface ModuleGrid {
  finders: FinderTriple;
  tiles: Tile[];
}

/** With this many tiles on a side, a can bends each by less than 0.05 modules. */
const TILES_PER_SIDE = 5;
/** Larger symbols get more tiles, each within one call of `sampleLattice`. */
const MAX_TILE_SIZE = 32;
const WORK_PER_TILE = 120;
const WORK_PER_MODULE = 3;

export function createModuleGrid(finders: FinderTriple, warp: SymbolWarp): ModuleGrid {
  const { moduleCount } = finders;
  const tileSize = Math.min(MAX_TILE_SIZE, Math.ceil(moduleCount / TILES_PER_SIDE));
  const tiles: Tile[] = [];
  for (let row = 0; row < moduleCount; row += tileSize) {
    for (let column = 0; column < moduleCount; column += tileSize) {
      const columnCount = Math.min(tileSize, moduleCount - column);
      const rowCount = Math.min(tileSize, moduleCount - row);
      const center = getWarpBasis(warp, column + columnCount / 2, row + rowCount / 2);
      const basis = translateBasis(center, (1 - columnCount) / 2, (1 - rowCount) / 2);
      tiles.push({ column, row, columnCount, rowCount, basis });
    }
  }
  return { finders, tiles };
}

function getLegBasis({ topLeft, topRight, bottomLeft }: FinderTriple): ModuleBasis {
  const { x, y } = topLeft;
  return {
    x,
    y,
    ux: topRight.x - x,
    uy: topRight.y - y,
    vx: bottomLeft.x - x,
    vy: bottomLeft.y - y,
  };
}

/** Carries a grid to a later frame by the affine motion of its finders, without a new fit. */
export function moveModuleGrid(grid: ModuleGrid, finders: FinderTriple): ModuleGrid {
  const source = getLegBasis(grid.finders);
  const target = getLegBasis(finders);
  function movePoint(x: number, y: number) {
    const { u, v } = toModuleOffset(source, { x, y });
    return translateBasis(target, u, v);
  }
  const tiles = grid.tiles.map((tile) => {
    const { basis } = tile;
    const { x, y } = movePoint(basis.x, basis.y);
    const right = movePoint(basis.x + basis.ux, basis.y + basis.uy);
    const below = movePoint(basis.x + basis.vx, basis.y + basis.vy);
    const moved = { x, y, ux: right.x - x, uy: right.y - y, vx: below.x - x, vy: below.y - y };
    return { ...tile, basis: moved };
  });
  return { finders, tiles };
}

/**
 * Light at each module's centre, negated for an inverted symbol. Luma is squared, because lens
 * blur adds light, and luma is close to the square root of light.
 */
export function sampleModules(
  context: FrameContext,
  grid: ModuleGrid,
  layout: ModuleLayout,
): Float32Array {
  const { size } = layout;
  const values = new Float32Array(size * size);
  const sign = grid.finders.topLeft.isInverted ? -1 : 1;
  for (const { column, row, columnCount, rowCount, basis } of grid.tiles) {
    const samples = sampleLattice(context, basis, columnCount, rowCount);
    for (let tileRow = 0, sampleIndex = 0; tileRow < rowCount; tileRow++) {
      const start = (row + tileRow + MARGIN) * size + column + MARGIN;
      for (let index = start; index < start + columnCount; index++) {
        const luma = samples[sampleIndex++];
        values[index] = sign * luma * luma;
      }
    }
  }
  context.budget.remaining -=
    WORK_PER_TILE * grid.tiles.length + WORK_PER_MODULE * layout.symbolIndices.length;
  return values;
}
