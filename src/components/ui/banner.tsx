import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { Icon } from "./icon";

type BannerSeverity = "info" | "warning";

interface BannerProps {
  severity: BannerSeverity;
  text: string;
  /** A second paragraph, read as part of the same element. */
  detail?: string;
  icon?: LucideIcon;
  /** The one recovery action. */
  action?: ReactNode;
}

export function Banner({ severity, text, detail, icon, action }: BannerProps) {
  const isLargeText = useIsLargeText();
  const isWarning = severity === "warning";
  const tone = isWarning ? "warning" : "text";
  const defaultIcon = isWarning ? TriangleAlert : Info;
  return (
    <View style={styles.banner(isWarning)}>
      <View style={[styles.message, !isLargeText && styles.row]}>
        <Icon icon={icon ?? defaultIcon} tone={tone} />
        <View style={styles.paragraphs}>
          <AppText
            // iOS caches a text's label until the text itself changes.
            key={detail}
            variant={isWarning ? "strong" : "body"}
            tone={tone}
            accessibilityLabel={detail ? `${text.replace(/\.$/, "")}. ${detail}` : text}
          >
            {text}
          </AppText>
          {detail ? <AppText aria-hidden>{detail}</AppText> : null}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (isWarning: boolean) => ({
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.lg,
    borderWidth: isWarning ? theme.sizes.controlBorder : theme.sizes.divider,
    borderColor: isWarning ? theme.colors.warning : theme.colors.divider,
    backgroundColor: isWarning ? theme.colors.warningSurface : theme.colors.card,
  }),
  message: { gap: theme.spacing.md },
  row: { flexDirection: "row" },
  paragraphs: { flexShrink: 1, justifyContent: "center", gap: theme.spacing.xs },
}));
