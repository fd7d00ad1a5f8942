import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ToggleRow } from "@/components/ui/toggle-row";
import { capitalizeFirstLetter } from "@/i18n/formats";
import { ALLERGEN_KEYS, type AllergenKey } from "@/product/allergen";
import { useSetting, useSettingsStore } from "@/settings/settings-context";
import { SettingsPage } from "./settings-page";

export function AllergenAlertsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const selectedKeys = useSetting("allergenAlerts");

  function setAlert(changedKey: AllergenKey, isOn: boolean) {
    const allergenAlerts = ALLERGEN_KEYS.filter((key) =>
      key === changedKey ? isOn : selectedKeys.includes(key),
    );
    void settings.update({ allergenAlerts });
  }

  return (
    <SettingsPage title={t("settings.allergens.title")}>
      <AppText tone="secondaryText">{t("settings.allergens.explanation")}</AppText>
      <Card>
        {ALLERGEN_KEYS.map((key) => (
          <ToggleRow
            key={key}
            role="checkbox"
            label={capitalizeFirstLetter(t(`common.allergens.${key}`))}
            isOn={selectedKeys.includes(key)}
            onChange={(isOn) => setAlert(key, isOn)}
          />
        ))}
      </Card>
    </SettingsPage>
  );
}
