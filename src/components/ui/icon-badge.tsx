import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native-unistyles";
import { Decoration } from "./decoration";
import { Icon } from "./icon";

const LARGE_ICON_SIZE = 40;

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: "accent" | "warning";
  isLarge?: boolean;
}

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tone = "accent", isLarge = false }: IconBadgeProps) {
  return (
    <Decoration style={styles.badge(tone, isLarge)}>
      <Icon icon={icon} tone={tone} size={isLarge ? LARGE_ICON_SIZE : undefined} />
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: "accent" | "warning", isLarge: boolean) => ({
    padding: isLarge ? theme.spacing.lg : theme.spacing.md,
    borderRadius: isLarge ? theme.radius.lg : theme.radius.md,
    backgroundColor: tone === "accent" ? theme.colors.accentSurface : theme.colors.warningSurface,
  }),
}));
