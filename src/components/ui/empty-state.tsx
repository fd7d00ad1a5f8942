import type { LucideIcon } from "lucide-react-native";
import type { ReactNode, Ref } from "react";
import { View, type Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { IconBadge } from "./icon-badge";

interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  text: string;
  /** The one recovery action. */
  action?: ReactNode;
  /** Receives the first text element, as a target for screen reader focus. */
  focusRef?: Ref<Text>;
}

/** Stands in for content that is absent, and says what to do next. */
export function EmptyState({ icon, title, text, action, focusRef }: EmptyStateProps) {
  const isCentered = !useIsLargeText();
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <IconBadge icon={icon} isLarge />
      {title ? (
        <AppText ref={focusRef} role="heading" variant="heading" isCentered={isCentered}>
          {title}
        </AppText>
      ) : null}
      <AppText ref={title ? null : focusRef} tone="secondaryText" isCentered={isCentered}>
        {text}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: "flex-start",
    justifyContent: "center",
    gap: theme.spacing.lg,
  },
  centered: { alignItems: "center", padding: theme.spacing.lg },
  action: { alignSelf: "stretch", marginTop: theme.spacing.sm },
}));
