import { router, type ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { RecoveryPage } from "./recovery-page";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  /** Leaves the screen that failed, which would otherwise be able to fail again at once. */
  function restartAtScan() {
    router.dismissTo("/");
    void retry();
  }

  return (
    <RecoveryPage
      icon={CircleAlert}
      title={t("recovery.crash.title")}
      text={t("recovery.crash.text")}
      actions={
        <Button variant="accent" label={t("recovery.crash.restart")} onPress={restartAtScan} />
      }
    />
  );
}
