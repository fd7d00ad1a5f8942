import { TYPOGRAPHY } from "./typography";

const lightColors = {
  page: "#ffffff",
  card: "#fafafa",
  /** Fill of a pressed or selected control. */
  pressed: "#e4e4e7",
  divider: "#dedee3",
  controlBorder: "#71717a",
  text: "#1a1a1e",
  secondaryText: "#3f3f46",
  accent: "#14532d",
  accentPressed: "#0b3a1e",
  /** Tint behind category icons and illustrations. */
  accentSurface: "#e6f2ea",
  onAccent: "#ffffff",
  warning: "#8a1616",
  warningPressed: "#660f0f",
  warningSurface: "#fdf0f0",
  onWarning: "#ffffff",
  scrim: "#000000a6",
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  page: "#181b1a",
  card: "#1e2120",
  pressed: "#303634",
  divider: "#383d3b",
  controlBorder: "#8b938f",
  text: "#fafafa",
  secondaryText: "#d4d4d8",
  accent: "#7ccba0",
  accentPressed: "#a5dfc0",
  accentSurface: "#1b2b23",
  onAccent: "#101312",
  warning: "#ffb4ab",
  warningPressed: "#ffd2cc",
  warningSurface: "#33191a",
  onWarning: "#101312",
  scrim: "#000000bf",
};

const yellowOnBlackColors: ThemeColors = {
  page: "#000000",
  card: "#000000",
  pressed: "#383200",
  divider: "#8a7c00",
  controlBorder: "#ffe600",
  text: "#ffe600",
  secondaryText: "#ffe600",
  accent: "#ffe600",
  accentPressed: "#fff59a",
  accentSurface: "#1f1c00",
  onAccent: "#000000",
  warning: "#ffffff",
  warningPressed: "#d9d9d9",
  warningSurface: "#4a0000",
  onWarning: "#000000",
  scrim: "#000000d9",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SIZES = { target: 56, icon: 28, controlBorder: 2, divider: 1 } as const;

const RADIUS = { sm: 8, md: 12, lg: 16, pill: 28 } as const;

function createTheme(colorScheme: "light" | "dark", colors: ThemeColors) {
  return {
    colorScheme,
    colors,
    spacing: SPACING,
    sizes: SIZES,
    radius: RADIUS,
    typography: TYPOGRAPHY,
  };
}

export const THEMES = {
  light: createTheme("light", lightColors),
  dark: createTheme("dark", darkColors),
  yellowOnBlack: createTheme("dark", yellowOnBlackColors),
};

export type ThemeName = keyof typeof THEMES;

/** The colours that text and icons can take. */
export type Tone = Extract<
  keyof ThemeColors,
  "text" | "secondaryText" | "accent" | "onAccent" | "warning" | "onWarning"
>;
