import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ThemeColors, Tone } from "@/styles/themes";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { Control, type ControlProps } from "./control";
import { Icon } from "./icon";

type ButtonVariant = "accent" | "outline" | "plain" | "destructive";

interface ButtonColors {
  content: Tone;
  fill: keyof ThemeColors | null;
  border: keyof ThemeColors | null;
  pressedFill: keyof ThemeColors;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  accent: { content: "onAccent", fill: "accent", border: "accent", pressedFill: "accentPressed" },
  outline: { content: "text", fill: "page", border: "controlBorder", pressedFill: "pressed" },
  plain: { content: "text", fill: null, border: null, pressedFill: "pressed" },
  destructive: {
    content: "onWarning",
    fill: "warning",
    border: "warning",
    pressedFill: "warningPressed",
  },
};

const LARGE_BUTTON_HEIGHT = 72;

interface ButtonProps extends Omit<ControlProps, "accessibilityLabel" | "children"> {
  /** Shown on the button, and its accessibility label unless that is given. */
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  /** Omitted in the large-text layout, where the label needs the width. */
  icon?: LucideIcon;
  isLarge?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = "outline",
  icon,
  isLarge = false,
  style,
  ...controlProps
}: ButtonProps) {
  const isLargeText = useIsLargeText();
  const { content: tone, fill, pressedFill } = VARIANT_COLORS[variant];
  return (
    <Control
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button(variant, isLargeText),
        isLarge && styles.large,
        controlProps.disabled && styles.disabled,
        style,
      ]}
      fill={fill}
      pressedFill={pressedFill}
      {...controlProps}
    >
      {icon && !isLargeText && <Icon icon={icon} tone={tone} />}
      <AppText variant={isLarge ? "heading" : "strong"} tone={tone} isCentered>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (variant: ButtonVariant, isLargeText: boolean) => {
    const { border } = VARIANT_COLORS[variant];
    const isCompact = isLargeText || variant === "plain";
    return {
      maxWidth: "100%",
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: theme.spacing.sm,
      paddingVertical: theme.spacing.sm,
      paddingHorizontal: isCompact ? theme.spacing.md : theme.spacing.lg,
      borderRadius: theme.radius.pill,
      borderWidth: theme.sizes.controlBorder,
      borderColor: border ? theme.colors[border] : "transparent",
    };
  },
  large: { minHeight: LARGE_BUTTON_HEIGHT, borderRadius: LARGE_BUTTON_HEIGHT / 2 },
  // A dashed border keeps the label's contrast, which dimming would lower.
  disabled: { borderStyle: "dashed" },
}));
