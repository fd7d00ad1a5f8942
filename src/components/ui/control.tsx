import { use, useRef, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ThemeColors } from "@/styles/themes";
import { PressReportContext } from "./focus-scope";

export interface ControlProps extends Omit<PressableProps, "children" | "style" | "onPress"> {
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /**
   * The background, which `style` must not set. On a phone, a theme change renders nothing, so a
   * colour that the parent resolved would return with the next press.
   */
  fill?: keyof ThemeColors | null;
  pressedFill?: keyof ThemeColors;
  ref?: RefObject<View | null>;
}

/** The base of everything that can be pressed: one labelled element of at least the target size. */
export function Control(props: ControlProps) {
  const { onPress, style, fill = null, pressedFill = "pressed", ref, ...pressableProps } = props;
  const { i18n } = useTranslation();
  const reportPress = use(PressReportContext);
  const ownRef = useRef<View>(null);
  const controlRef = ref ?? ownRef;

  function handlePress() {
    reportPress?.(controlRef);
    onPress();
  }

  return (
    <Pressable
      ref={controlRef}
      role="button"
      accessibilityLanguage={i18n.language}
      onPress={handlePress}
      style={({ pressed }) => [styles.control(pressed ? pressedFill : fill), style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  control: (fill: keyof ThemeColors | null) => ({
    minHeight: theme.sizes.target,
    minWidth: theme.sizes.target,
    backgroundColor: fill ? theme.colors[fill] : "transparent",
  }),
}));
