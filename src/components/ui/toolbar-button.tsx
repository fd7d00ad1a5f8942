import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./app-text";
import { Control, type ControlProps } from "./control";
import { Icon } from "./icon";

interface ToolbarButtonProps extends Omit<ControlProps, "accessibilityLabel" | "children"> {
  label: string;
  accessibilityLabel?: string;
  icon: LucideIcon;
  /** Makes the button a switch. Change `icon` or `label` with it, so that fill is not the only sign. */
  isOn?: boolean;
}

/** An icon above its label, sharing a row equally. */
export function ToolbarButton({ label, icon, isOn, ...otherProps }: ToolbarButtonProps) {
  const switchProps = isOn === undefined ? {} : ({ role: "switch", "aria-checked": isOn } as const);
  const controlProps = { accessibilityLabel: label, ...switchProps, ...otherProps };

  return (
    <Control
      style={[styles.button, isOn && styles.on]}
      fill={isOn ? "pressed" : null}
      {...controlProps}
    >
      <Icon icon={icon} />
      <AppText variant="label" isCentered>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.lg,
    borderWidth: theme.sizes.controlBorder,
    borderColor: "transparent",
  },
  on: { borderColor: theme.colors.controlBorder },
}));
