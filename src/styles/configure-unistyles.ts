import { StyleSheet } from "react-native-unistyles";
import { THEMES } from "./themes";

type AppThemes = typeof THEMES;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends AppThemes {}
}

// The splash screen covers the app until the saved theme replaces this one.
StyleSheet.configure({ themes: THEMES, settings: { initialTheme: "light" } });
