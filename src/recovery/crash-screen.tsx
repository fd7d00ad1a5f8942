import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { RecoveryPage } from "./recovery-page";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <RecoveryPage
      icon={CircleAlert}
      title={t("recovery.crash.title")}
      text={t("recovery.crash.text")}
      actions={
        <Button variant="accent" label={t("recovery.crash.restart")} onPress={() => void retry()} />
      }
    />
  );
}
