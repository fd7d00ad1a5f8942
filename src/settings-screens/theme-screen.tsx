import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ToggleRow } from "@/components/ui/toggle-row";
import { THEME_OPTIONS } from "@/settings/settings";
import { useSetting, useSettingsStore } from "@/settings/settings-context";
import { SettingsPage } from "./settings-page";

export function ThemeScreen() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const selectedTheme = useSetting("theme");
  return (
    <SettingsPage title={t("settings.theme.title")}>
      <View role="radiogroup">
        <Card>
          {THEME_OPTIONS.map((theme) => (
            <ToggleRow
              key={theme}
              role="radio"
              label={t(`settings.theme.${theme}`)}
              isOn={theme === selectedTheme}
              onChange={() => void settings.update({ theme })}
            />
          ))}
        </Card>
      </View>
      <AppText tone="secondaryText">{t("settings.theme.textSize")}</AppText>
    </SettingsPage>
  );
}
