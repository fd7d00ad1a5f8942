/** Sizes in points at font scale 1. The platform multiplies them by the system font scale. */
export const TYPOGRAPHY = {
  status: { fontSize: 32, lineHeight: 38 },
  title: { fontSize: 32, lineHeight: 38 },
  heading: { fontSize: 24, lineHeight: 30 },
  body: { fontSize: 18, lineHeight: 26 },
  strong: { fontSize: 18, lineHeight: 24 },
  /** The label under a toolbar icon. */
  label: { fontSize: 16, lineHeight: 20 },
  /** The value in the platform's picker, which has one line. */
  picker: { fontSize: 18, lineHeight: 24 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const FONT_WEIGHTS = {
  status: { regular: "700", bold: "900" },
  title: { regular: "700", bold: "900" },
  heading: { regular: "600", bold: "800" },
  body: { regular: "400", bold: "600" },
  strong: { regular: "600", bold: "800" },
  label: { regular: "600", bold: "800" },
  picker: { regular: "400", bold: "600" },
} as const;

/** Above this font scale, rows become columns and fixed bars join the scrolling content. */
export const LARGE_TEXT_FONT_SCALE = 1.3;

/** The largest scale at which each option fits the picker's single line on a 320 pt screen. */
const MAX_PICKER_SCALE = 2;

export function getFontWeight(variant: TextVariant, isBoldTextEnabled: boolean) {
  return FONT_WEIGHTS[variant][isBoldTextEnabled ? "bold" : "regular"];
}

/** Returns the factor by which `variant` grows. Headings stop growing until body text catches up. */
export function getTextScale(variant: TextVariant, fontScale: number): number {
  if (variant === "picker") return Math.min(fontScale, MAX_PICKER_SCALE);
  const scaleAtBodySize = (TYPOGRAPHY.body.fontSize * fontScale) / TYPOGRAPHY[variant].fontSize;
  return Math.min(fontScale, Math.max(LARGE_TEXT_FONT_SCALE, scaleAtBodySize));
}
