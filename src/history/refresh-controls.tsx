import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconLine } from "@/components/ui/icon-line";
import { formatRefreshState, type RefreshState } from "./history-refresh";

const STATUS_ICONS = { refreshing: Hourglass, refreshed: RefreshCw, failed: CloudOff };

interface RefreshButtonProps {
  state: RefreshState | undefined;
  /** Names the product where the screen has several Refresh buttons. */
  accessibilityLabel?: string;
  onPress(): void;
}

export function RefreshButton({ state, accessibilityLabel, onPress }: RefreshButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      icon={RefreshCw}
      label={t("history.refresh")}
      accessibilityLabel={accessibilityLabel}
      aria-busy={state?.status === "refreshing"}
      onPress={onPress}
    />
  );
}

export function RefreshStatus({ state }: { state: RefreshState | undefined }) {
  const { i18n } = useTranslation();
  if (state === undefined) return null;
  const isFailed = state.status === "failed";
  return (
    <IconLine
      icon={STATUS_ICONS[state.status]}
      tone={isFailed ? "warning" : "secondaryText"}
      text={formatRefreshState(state, i18n)}
    />
  );
}
