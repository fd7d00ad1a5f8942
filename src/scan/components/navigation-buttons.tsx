import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import type { Scanner } from "../scanner";

function Bar({ children }: { children: ReactNode }) {
  return <View style={styles.bar}>{children}</View>;
}

interface NavigationButtonsProps {
  scanner: Scanner;
  /** False makes them two more pills among the scrolling controls. */
  isTopBar: boolean;
}

export function NavigationButtons({ scanner, isTopBar }: NavigationButtonsProps) {
  const { t } = useTranslation();
  const variant = isTopBar ? "plain" : "outline";
  const Group = isTopBar ? Bar : ButtonGroup;

  function openHistory() {
    scanner.leaveForHistory();
    router.navigate("/history");
  }

  return (
    <Group>
      <Button variant={variant} icon={History} label={t("scan.history")} onPress={openHistory} />
      <Button
        variant={variant}
        icon={Settings}
        label={t("scan.settings")}
        onPress={() => router.navigate("/settings")}
      />
    </Group>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: -theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
}));
