import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { RecoveryPage } from "./recovery-page";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <RecoveryPage
      icon={Signpost}
      title={t("recovery.notFound.title")}
      text={t("recovery.notFound.text")}
      actions={
        <Button
          variant="accent"
          label={t("recovery.notFound.scan")}
          onPress={() => router.dismissTo("/")}
        />
      }
    />
  );
}
