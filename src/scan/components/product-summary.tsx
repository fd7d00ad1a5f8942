import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { IconBadge } from "@/components/ui/icon-badge";
import { joinSentences } from "@/feedback/join-sentences";
import { useHistory } from "@/history/history-context";
import { useServices } from "@/services/services-context";
import { useSetting } from "@/settings/settings-context";
import { useIsLargeText } from "@/styles/use-large-text";
import type { ReadyProgress } from "../acquisition/acquisition";
import { getScanNotices } from "../scan-notices";

interface ProductSummaryProps {
  progress: ReadyProgress;
  isLastScanned: boolean;
}

/**
 * The product's name and everything that is spoken with it. In large text the warnings come first,
 * because the name alone can fill the screen.
 */
export function ProductSummary({ progress, isLastScanned }: ProductSummaryProps) {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const isLargeText = useIsLargeText();
  const allergenAlerts = useSetting("allergenAlerts");
  const records = useStore(useHistory().records, (state) => state.records);
  const notices = getScanNotices(progress, { i18n, allergenAlerts, records, now: clock.getDate() });
  const warnings = notices.filter(({ severity }) => severity !== "info").map(({ text }) => text);
  const remarks = notices.filter(({ severity }) => severity === "info").map(({ text }) => text);
  const { name, language, category, brand, packSize } = progress.resolved.product;
  const description = isLargeText ? "" : [brand, packSize].filter(Boolean).join(", ");
  const caption = isLastScanned ? t("scan.lastScanned") : description;
  const banner = warnings.length > 0 && (
    <Banner severity="warning" text={joinSentences(warnings)} />
  );

  return (
    <View style={styles.summary}>
      {isLargeText && banner}
      <View
        accessible
        accessibilityLabel={caption ? joinSentences([name, caption]) : name}
        accessibilityLanguage={isLastScanned ? i18n.language : language}
        role="group"
        style={styles.header}
      >
        {!isLargeText && <IconBadge icon={CATEGORY_ICONS[category]} />}
        <View style={styles.names}>
          <AppText variant="heading" language={language}>
            {name}
          </AppText>
          {caption ? <AppText tone="secondaryText">{caption}</AppText> : null}
        </View>
      </View>
      {!isLargeText && banner}
      {remarks.length > 0 && <AppText>{joinSentences(remarks)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
  names: { flex: 1 },
}));
