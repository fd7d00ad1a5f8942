import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { useIsLargeText } from "@/styles/use-large-text";
import type { Scanner } from "../scanner";

/** History and Settings: a top bar, or two more pills in the large-text layout. */
export function NavigationButtons({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const variant = isLargeText ? "outline" : "plain";

  function openHistory() {
    scanner.leaveForHistory();
    router.navigate("/history");
  }

  return (
    <View style={isLargeText ? styles.column : styles.bar}>
      <Button variant={variant} icon={History} label={t("scan.history")} onPress={openHistory} />
      <Button
        variant={variant}
        icon={Settings}
        label={t("scan.settings")}
        onPress={() => router.navigate("/settings")}
      />
    </View>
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
  column: { gap: theme.spacing.md },
}));
