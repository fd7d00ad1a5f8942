import CloudOff from "lucide-react-native/icons/cloud-off";
import Moon from "lucide-react-native/icons/moon";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import ScanEye from "lucide-react-native/icons/scan-eye";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Spinner } from "@/components/ui/spinner";
import { getContentErrorMessage } from "@/history/content-error-message";
import type { Scanner } from "../scanner";
import { ProductSummary } from "./product-summary";

interface ScanResultsProps {
  scanner: Scanner;
  /** False in the scrolling layout, where the status line follows directly. */
  isOverlay: boolean;
}

/** The text of every announcement that the status line does not show. Often there is none. */
export function ScanResults({ scanner, isOverlay }: ScanResultsProps) {
  const { t, i18n } = useTranslation();
  const message = useStore(scanner.accessibility, (state) => state.message);
  const { product, isLoading, errorKind, hint, isLastScanned } = useStore(
    scanner.view,
    useShallow(({ state, status: _status, ...view }) => ({
      ...view,
      isLastScanned: state !== "ready",
    })),
  );
  if (!product && !isLoading && !errorKind && !hint && !message) return null;

  return (
    <View style={[styles.results, !isOverlay && styles.divided]}>
      {message?.kind === "reply" && <Banner severity="info" icon={ScanEye} text={message.text} />}
      {hint && (
        <Banner
          severity="info"
          icon={hint === "sweep" ? MoveHorizontal : Moon}
          text={t(`scan.hint.${hint}`)}
        />
      )}
      {product && <ProductSummary progress={product} isLastScanned={isLastScanned} />}
      {errorKind && (
        <Banner severity="info" icon={CloudOff} text={getContentErrorMessage(errorKind, i18n)} />
      )}
      {isLoading && !product && (
        <View style={isOverlay && styles.loading}>
          {isOverlay && <Spinner />}
          <AppText variant="strong">{t("scan.loading")}</AppText>
        </View>
      )}
      {message?.kind === "earlierScans" && (
        <Banner severity={message.severity} text={message.text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  results: { gap: theme.spacing.md, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.md },
  divided: {
    marginBottom: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
    borderBottomWidth: theme.sizes.controlBorder,
    borderBottomColor: theme.colors.divider,
  },
  loading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.md,
    minHeight: theme.sizes.target,
  },
}));
