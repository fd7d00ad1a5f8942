import SettingsIcon from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useSettingsStore } from "@/settings/settings-context";
import { RecoveryPage } from "./recovery-page";

/** Shown before anything else, because a user who relies on allergen alerts would get none. */
export function UnreadableSettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <RecoveryPage
      icon={SettingsIcon}
      title={t("recovery.settings.title")}
      text={t("recovery.settings.text")}
      actions={
        <>
          <Button variant="accent" label={t("common.retry")} onPress={() => void settings.load()} />
          <Button label={t("recovery.settings.continue")} onPress={settings.continueWithDefaults} />
        </>
      }
    />
  );
}
