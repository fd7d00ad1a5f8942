import { THEMES } from "@/styles/themes";

const CANVAS_SIZE = 1024;

/** The mark spans this many units, centred on the origin. */
const MARK_SIZE = 100;

/** Android masks an adaptive icon, and its splash icon, to a circle of 61 % of the canvas at worst. */
const MASKED_MARK_FRACTION = 0.45;

const FULL_MARK_FRACTION = 0.72;

interface IconStyle {
  frameColor: string;
  soundColor: string;
  /** Transparent when absent. */
  backgroundColor?: string;
  markFraction: number;
}

/** Two dots and a dash that turns the corner. Four of them read as the marker and as a viewfinder. */
const FRAME_QUARTER = `
  <circle cx="-7.5" cy="-46" r="4.4" stroke="none"/>
  <circle cx="7.5" cy="-46" r="4.4" stroke="none"/>
  <path d="M22.5 -46 H30 A16 16 0 0 1 46 -30 V-22.5" fill="none" stroke-width="8"/>`;

/** A QR finder pattern, in the position of a loudspeaker. */
const FINDER_PATTERN = `
  <rect x="-27" y="-13" width="26" height="26" rx="5" fill="none" stroke-width="5.5"/>
  <rect x="-19.5" y="-5.5" width="11" height="11" rx="2" stroke="none"/>`;

const SOUND_WAVES = `<path d="M10.5 -10.5 A18 18 0 0 1 10.5 10.5 M20.5 -20 A32 32 0 0 1 20.5 20"/>`;

function createIconSvg({
  frameColor,
  soundColor,
  backgroundColor,
  markFraction,
}: IconStyle): string {
  const size = MARK_SIZE / markFraction;
  const origin = -size / 2;
  const frame = [0, 90, 180, 270].map(
    (degrees) => `<g transform="rotate(${degrees})">${FRAME_QUARTER}</g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"
    viewBox="${origin} ${origin} ${size} ${size}" stroke-linecap="round">
    <rect x="${origin}" y="${origin}" width="${size}" height="${size}" fill="${backgroundColor ?? "none"}"/>
    <g fill="${frameColor}" stroke="${frameColor}">${frame.join("")}${FINDER_PATTERN}</g>
    <g fill="none" stroke="${soundColor}" stroke-width="6.5">${SOUND_WAVES}</g>
  </svg>`;
}

const { accent: green, onAccent: white } = THEMES.light.colors;
const { accent: mint } = THEMES.dark.colors;

const ICON_STYLES: Record<string, IconStyle> = {
  "icon.png": {
    frameColor: white,
    soundColor: mint,
    backgroundColor: green,
    markFraction: FULL_MARK_FRACTION,
  },
  "adaptive-icon.png": { frameColor: white, soundColor: mint, markFraction: MASKED_MARK_FRACTION },
  "monochrome-icon.png": {
    frameColor: white,
    soundColor: white,
    markFraction: MASKED_MARK_FRACTION,
  },
  "splash-light.png": { frameColor: green, soundColor: green, markFraction: MASKED_MARK_FRACTION },
  "splash-dark.png": { frameColor: mint, soundColor: mint, markFraction: MASKED_MARK_FRACTION },
};

export function createAppIcons(): { fileName: string; svg: string; isOpaque: boolean }[] {
  return Object.entries(ICON_STYLES).map(([fileName, style]) => ({
    fileName,
    svg: createIconSvg(style),
    isOpaque: style.backgroundColor !== undefined,
  }));
}
