/* oxlint-disable unicorn/no-array-fill-with-reference-type -- `fill` is the canvas method here. */
import { EMBLEM_PATHS, type PackDesign, type PackShape } from "./pack-designs";

/** The lower band carries the label. */
export const BAND_HEIGHT_MM = 76;

interface Outline {
  /** SVG path data, with the origin at the middle of the pack's base and `y` pointing down. */
  body: string;
  cap: string;
  /** Height of the part above the printed face. */
  neckMm: number;
}

function getPackOutline(shape: PackShape, width: number, height: number): Outline {
  const half = width / 2;
  switch (shape) {
    case "box":
      return {
        body: `M${-half} 0V${-height}H${half}V0z`,
        cap: `M${-half} ${-height}h${width}v5h${-width}z`,
        neckMm: 6,
      };
    case "carton":
      return {
        body: `M${-half} 0V${34 - height}l4-26h${width - 8}l4 26V0z`,
        cap: `M${4 - half} ${-height}h${width - 8}v8l4 26h${-width}l4-26z`,
        neckMm: 34,
      };
    case "bottle":
      return {
        body: `M${8 - half} 0q-8 0-8-8V${74 - height}Q${-half} ${34 - height} -16 ${24 - height}h32Q${half} ${34 - height} ${half} ${74 - height}V-8q0 8-8 8z`,
        cap: `M-18 ${25 - height}v-21q0-4 4-4h28q4 0 4 4v21z`,
        neckMm: 54,
      };
    case "jar":
      return {
        body: `M${8 - half} 0q-8 0-8-8V${30 - height}q0-10 8-14h${width - 16}q8 4 8 14V-8q0 8-8 8z`,
        cap: `M${5 - half} ${16 - height}v-13q0-3 3-3h${width - 16}q3 0 3 3v13z`,
        neckMm: 22,
      };
    case "tub":
      return {
        body: `M${12 - half} 0L${2 - half} ${8 - height}H${half - 2}L${half - 12} 0z`,
        cap: `M${-half} ${10 - height}v-7q0-3 3-3h${width - 6}q3 0 3 3v7z`,
        neckMm: 10,
      };
  }
}

function drawShading(context: CanvasRenderingContext2D, design: PackDesign, body: Path2D): void {
  const half = design.widthMm / 2;
  const edgeOpacity = design.shape === "box" || design.shape === "carton" ? 0.1 : 0.3;
  const shading = context.createLinearGradient(-half, 0, half, 0);
  shading.addColorStop(0, `rgb(0 0 0 / ${edgeOpacity / 2})`);
  shading.addColorStop(0.2, "rgb(0 0 0 / 0)");
  shading.addColorStop(0.7, "rgb(0 0 0 / 0)");
  shading.addColorStop(1, `rgb(0 0 0 / ${edgeOpacity})`);
  context.fillStyle = shading;
  context.fill(body);
}

/** Draws in millimetres, with the origin at the middle of the pack's base. */
export function drawPack(
  context: CanvasRenderingContext2D,
  design: PackDesign,
  brand: string,
): void {
  const { widthMm, heightMm } = design;
  const outline = getPackOutline(design.shape, widthMm, heightMm);
  const body = new Path2D(outline.body);
  const faceTop = outline.neckMm - heightMm;

  context.fillStyle = design.bodyColor;
  context.fill(body);
  context.fillStyle = design.accentColor;
  context.fill(new Path2D(outline.cap));
  context.save();
  context.clip(body);
  context.beginPath();
  context.ellipse(0, 0, widthMm * 1.1, BAND_HEIGHT_MM, 0, Math.PI, 0);
  context.fill();
  context.restore();

  const emblemTop = faceTop + 38;
  const emblemSpaceMm = -BAND_HEIGHT_MM - emblemTop;
  const emblemScale = Math.min(emblemSpaceMm, widthMm * 0.7) / 23;
  context.save();
  context.translate(0, emblemTop + emblemSpaceMm / 2);
  context.scale(emblemScale, emblemScale);
  context.fill(new Path2D(EMBLEM_PATHS[design.emblem]));
  context.restore();

  context.fillStyle = design.textColor;
  context.textAlign = "center";
  context.font = "600 7px Arial, sans-serif";
  context.fillText(brand.toUpperCase(), 0, faceTop + 14, widthMm * 0.8);
  context.font = "bold 17px Georgia, serif";
  context.fillText(design.title, 0, faceTop + 32, widthMm * 0.84);
  drawShading(context, design, body);
}
