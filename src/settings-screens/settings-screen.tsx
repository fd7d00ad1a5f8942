import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { CardSection } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { capitalizeFirstLetter, formatList } from "@/i18n/formats";
import { useSetting } from "@/settings/settings-context";
import { LanguageRow, SettingSwitchRow, SpeechRateRow, UnitsRow } from "./setting-rows";
import { SettingsPage } from "./settings-page";

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const theme = useSetting("theme");
  const allergenNames = useSetting("allergenAlerts").map((key) => t(`common.allergens.${key}`));
  const allergenList = capitalizeFirstLetter(formatList(allergenNames, i18n.language));

  return (
    <SettingsPage title={t("settings.title")}>
      <CardSection title={t("settings.sections.products")}>
        <LinkRow
          label={t("settings.allergens.title")}
          value={allergenList || t("common.off")}
          onPress={() => router.navigate("/settings/allergens")}
        />
        <SettingSwitchRow setting="autoOpen" />
        <SettingSwitchRow setting="keepHistory" />
      </CardSection>
      <CardSection title={t("settings.sections.guidance")}>
        <SettingSwitchRow setting="cueSound" />
        <SettingSwitchRow setting="haptics" />
        <SettingSwitchRow setting="spokenDirections" />
        <UnitsRow />
      </CardSection>
      <CardSection title={t("settings.sections.presentation")}>
        <LanguageRow />
        <SpeechRateRow />
        <LinkRow
          label={t("settings.theme.title")}
          value={t(`settings.theme.${theme}`)}
          onPress={() => router.navigate("/settings/theme")}
        />
      </CardSection>
      <CardSection title={t("settings.sections.help")}>
        <LinkRow label={t("settings.practice")} onPress={() => router.navigate("/practice")} />
        <LinkRow label={t("settings.replay")} onPress={() => router.navigate("/onboarding")} />
        <LinkRow
          label={t("settings.about.title")}
          onPress={() => router.navigate("/settings/about")}
        />
      </CardSection>
    </SettingsPage>
  );
}
