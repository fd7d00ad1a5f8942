import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ConfirmationDialog } from "@/components/ui/confirmation-dialog";
import { useHistory } from "./history-context";

interface ClearAllDialogProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ClearAllDialog(props: ClearAllDialogProps) {
  const { t } = useTranslation();
  const hasUnlistedEntries = useStore(
    useHistory().records,
    (state) => state.unreadableCodeIds.size > 0 || state.loadStatus === "failed",
  );
  const messages = [t("history.clearMessage")];
  if (hasUnlistedEntries) messages.push(t("history.clearIncludesUnreadable"));
  return (
    <ConfirmationDialog
      title={t("history.clearQuestion")}
      message={messages.join(" ")}
      confirmLabel={t("history.clearAll")}
      {...props}
    />
  );
}
