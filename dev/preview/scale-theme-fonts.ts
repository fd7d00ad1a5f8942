import { UnistylesRuntime } from "react-native-unistyles";
import { THEMES } from "@/styles/themes";
import { getTextScale, TYPOGRAPHY } from "@/styles/typography";
import { getKeys } from "./get-keys";

/** Does what a phone's text renderer does with the system font scale, and a browser does not. */
export function scaleThemeFonts(fontScale: number): void {
  const typography = { ...TYPOGRAPHY };
  for (const variant of getKeys(TYPOGRAPHY)) {
    const { fontSize, lineHeight } = TYPOGRAPHY[variant];
    const textScale = getTextScale(variant, fontScale);
    typography[variant] = { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
  }
  for (const themeName of getKeys(THEMES)) {
    UnistylesRuntime.updateTheme(themeName, (theme) => ({ ...theme, typography }));
  }
}
