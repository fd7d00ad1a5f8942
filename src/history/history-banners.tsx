import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmationDialog } from "@/components/ui/confirmation-dialog";
import { useMoveFocus, type ElementRef } from "@/components/ui/use-move-focus";
import { useSetting, useSettingsStore } from "@/settings/settings-context";
import { isRowFailure } from "./history";
import { useHistory } from "./history-context";

interface HistoryBannersProps {
  /** Receives focus when a banner's action removes the banner. */
  titleRef: ElementRef;
}

/** The states that concern the whole list. */
export function HistoryBanners({ titleRef }: HistoryBannersProps) {
  const { t } = useTranslation();
  const history = useHistory();
  const settingsStore = useSettingsStore();
  const keepHistory = useSetting("keepHistory");
  const hasLoadFailed = useStore(history.records, ({ loadStatus }) => loadStatus === "failed");
  const unreadableCount = useStore(history.records, (state) => state.unreadableCodeIds.size);
  const failure = useStore(history.status, (status) => status.failure);
  const [isConfirming, setIsConfirming] = useState(false);
  const removeButtonRef = useRef<View>(null);
  const moveFocus = useMoveFocus();

  function retryLoading() {
    moveFocus(titleRef);
    void history.loadRecords();
  }

  function enableHistory() {
    moveFocus(titleRef);
    void settingsStore.update({ keepHistory: true });
  }

  function closeConfirmation() {
    setIsConfirming(false);
    moveFocus(removeButtonRef, titleRef);
  }

  function removeUnreadableEntries() {
    closeConfirmation();
    void history.removeUnreadableEntries();
  }

  return (
    <>
      {failure !== null && !isRowFailure(failure) && (
        <Banner severity="warning" text={t(`history.failure.${failure.kind}`)} />
      )}
      {hasLoadFailed && (
        <Banner
          severity="warning"
          text={t("history.loadFailed")}
          action={<Button label={t("common.retry")} onPress={retryLoading} />}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          severity="info"
          text={t("history.unreadable.notice", { count: unreadableCount })}
          action={
            <Button
              ref={removeButtonRef}
              label={t("history.unreadable.remove")}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      )}
      {!keepHistory && (
        <Banner
          severity="info"
          text={t("history.off")}
          action={<Button label={t("history.turnOn")} onPress={enableHistory} />}
        />
      )}
      <ConfirmationDialog
        isVisible={isConfirming}
        title={t("history.unreadable.question")}
        message={t("history.unreadable.message")}
        confirmLabel={t("history.unreadable.remove")}
        onConfirm={removeUnreadableEntries}
        onCancel={closeConfirmation}
      />
    </>
  );
}
