import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { joinSentences } from "@/feedback/join-sentences";
import { useIsLargeText } from "@/styles/use-large-text";
import { formatStatus, type ScanStatus } from "../scan-status";
import type { Scanner } from "../scanner";

/** Shown where a status has no detail. The label and the large-text layout save the words. */
const CAPTION_KEYS: Partial<Record<ScanStatus["kind"], "scan.aim" | "scan.cameraOff">> = {
  searching: "scan.aim",
  paused: "scan.cameraOff",
};

/** Gives the distance a line of its own, so that its words stay still while the direction changes. */
function breakBeforeDistance(headline: string): string {
  return headline.replace(/^(.*,) /, "$1\n");
}

interface StatusLineProps {
  scanner: Scanner;
  ref: RefObject<View | null>;
}

export function StatusLine({ scanner, ref }: StatusLineProps) {
  const { t, i18n } = useTranslation();
  const isLargeText = useIsLargeText();
  const status = useStore(scanner.view, (view) => view.status);
  const labelStatus = useStore(scanner.accessibility, (state) => state.labelStatus);
  const { headline, detail } = formatStatus(status, i18n);
  const label = formatStatus(labelStatus, i18n);
  const captionKey = !isLargeText && CAPTION_KEYS[status.kind];
  const secondLine = captionKey ? t(captionKey) : detail;

  return (
    <View
      ref={ref}
      accessible
      role="heading"
      accessibilityLabel={joinSentences([label.headline, ...(label.detail ? [label.detail] : [])])}
      accessibilityLanguage={i18n.language}
      style={[styles.line, !isLargeText && styles.reservedHeight]}
    >
      <AppText variant="status">{breakBeforeDistance(headline)}</AppText>
      {secondLine ? <AppText tone="secondaryText">{secondLine}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { justifyContent: "center", gap: theme.spacing.xs },
  // Two headline lines and the detail, so that a new status moves nothing.
  reservedHeight: {
    minHeight:
      2 * theme.typography.status.lineHeight + theme.spacing.xs + theme.typography.body.lineHeight,
  },
}));
