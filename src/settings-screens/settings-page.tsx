import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useSettingsStore } from "@/settings/settings-context";

/** A screen that changes settings. Its footer reports a failed save. */
export function SettingsPage({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const hasSaveFailed = useStore(settings.status, (status) => status.hasSaveFailed);
  const retryButton = <Button label={t("common.retry")} onPress={() => void settings.update({})} />;
  const failure = (
    <Banner severity="warning" text={t("settings.saveFailed")} action={retryButton} />
  );
  return (
    <Screen title={title} footer={hasSaveFailed && failure}>
      {children}
    </Screen>
  );
}
