import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { insertBreakHints } from "@/i18n/hyphenation";
import { useSystemState } from "@/services/services-context";
import type { Tone } from "@/styles/themes";
import { getFontWeight, getTextScale, TYPOGRAPHY, type TextVariant } from "@/styles/typography";

/** Text width inside a card on a 320 pt screen. */
const NARROWEST_LINE_PT = 250;
/** Width of a typical letter of the system font, relative to the font size. */
const LETTER_WIDTH_EM = 0.56;

/** Truncation and scaling are not options: text wraps, and grows with the system setting. */
type InheritedProps = Omit<
  TextProps,
  "children" | "numberOfLines" | "allowFontScaling" | "maxFontSizeMultiplier"
>;

interface AppTextProps extends InheritedProps {
  children: string;
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
  /** Language of the text, for hyphenation and the screen reader. Defaults to the app's. */
  language?: string;
  ref?: Ref<Text>;
}

export function AppText({
  children,
  variant = "body",
  tone = "text",
  isCentered = false,
  language,
  style,
  ...textProps
}: AppTextProps) {
  const { i18n } = useTranslation();
  const fontScale = useSystemState((system) => system.fontScale);
  const isBoldTextEnabled = useSystemState((system) => system.isBoldTextEnabled);
  const textLanguage = language ?? i18n.language;
  const textScale = getTextScale(variant, fontScale);
  const letterWidth = TYPOGRAPHY[variant].fontSize * textScale * LETTER_WIDTH_EM;
  const displayedText = insertBreakHints(children, textLanguage, NARROWEST_LINE_PT / letterWidth);
  const hasBreakHints = displayedText !== children;

  return (
    <Text
      // A ref makes the text a focus target, which must be `accessible`: not the default on Android.
      accessible={textProps.ref ? true : undefined}
      accessibilityLanguage={textLanguage}
      accessibilityLabel={hasBreakHints ? children : undefined}
      // Android ignores soft hyphens while its hyphenation is off.
      android_hyphenationFrequency={hasBreakHints ? "normal" : "none"}
      maxFontSizeMultiplier={textScale < fontScale ? textScale : undefined}
      style={[styles.text(variant, tone, isBoldTextEnabled), isCentered && styles.centered, style]}
      {...textProps}
    >
      {displayedText}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: Tone, isBoldTextEnabled: boolean) => ({
    fontSize: theme.typography[variant].fontSize,
    lineHeight: theme.typography[variant].lineHeight,
    fontWeight: getFontWeight(variant, isBoldTextEnabled),
    color: theme.colors[tone],
    flexShrink: 1,
    maxWidth: "100%",
  }),
  centered: { textAlign: "center" },
}));
