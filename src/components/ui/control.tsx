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
import { PressReportContext } from "./focus-scope";

export interface ControlProps extends Omit<PressableProps, "children" | "style" | "onPress"> {
  accessibilityLabel: string;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default fill of the pressed state. */
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: RefObject<View | null>;
}

/** The base of everything that can be pressed: one labelled element of at least the target size. */
export function Control({ onPress, style, pressedStyle, ref, ...pressableProps }: ControlProps) {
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
      style={({ pressed }) => [styles.control, style, pressed && (pressedStyle ?? styles.pressed)]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  control: { minHeight: theme.sizes.target, minWidth: theme.sizes.target },
  pressed: { backgroundColor: theme.colors.pressed },
}));
