import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./app-text";
import { Control } from "./control";
import { Icon } from "./icon";

/** Goes to Scan when a link opened the route and there is none to return to. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface TopBarProps {
  action?: ReactNode;
  /** Null leaves the Back button out. */
  onBack?: (() => void) | null;
}

/** The Back button, and at most one action of the screen. */
export function TopBar({ action, onBack = navigateBack }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <Control accessibilityLabel={t("common.back")} onPress={onBack} style={styles.back}>
          <Icon icon={ArrowLeft} />
          <AppText variant="strong">{t("common.back")}</AppText>
        </Control>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    // Aligns the arrow, not the edge of its pressed state, with the content below.
    marginHorizontal: -theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
  back: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.spacing.sm,
    maxWidth: "100%",
    marginRight: "auto",
    paddingLeft: theme.spacing.sm,
    paddingRight: theme.spacing.lg,
    borderRadius: theme.radius.pill,
  },
}));
