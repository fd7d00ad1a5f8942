import { useTranslation } from "react-i18next";
import { PickerRow } from "@/components/ui/picker-row";
import { SliderRow } from "@/components/ui/slider-row";
import { ToggleRow } from "@/components/ui/toggle-row";
import { useFeedback } from "@/feedback/feedback-context";
import { formatNumber } from "@/i18n/formats";
import type { Language } from "@/i18n/language";
import { LANGUAGE_OPTIONS, SPEECH_RATE_RANGE, UNIT_OPTIONS } from "@/settings/settings";
import { useSetting, useSettingsStore } from "@/settings/settings-context";

/** Each language in its own words, so that a user can leave one that they cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  es: "Español",
  nl: "Nederlands",
  pt: "Português",
};

type SwitchSetting = "cueSound" | "haptics" | "spokenDirections" | "autoOpen" | "keepHistory";

export function SettingSwitchRow({ setting }: { setting: SwitchSetting }) {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <ToggleRow
      role="switch"
      label={t(`settings.switches.${setting}.label`)}
      description={t(`settings.switches.${setting}.description`)}
      isOn={useSetting(setting)}
      onChange={(isOn) => void settings.update({ [setting]: isOn })}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const options = LANGUAGE_OPTIONS.map((value) => ({
    value,
    label: value === "system" ? t("settings.systemLanguage") : LANGUAGE_NAMES[value],
  }));
  return (
    <PickerRow
      label={t("settings.language")}
      options={options}
      value={useSetting("language")}
      onChange={(language) => void settings.update({ language })}
    />
  );
}

export function UnitsRow() {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const options = UNIT_OPTIONS.map((value) => ({ value, label: t(`settings.units.${value}`) }));
  return (
    <PickerRow
      label={t("settings.units.label")}
      options={options}
      value={useSetting("units")}
      onChange={(units) => void settings.update({ units })}
    />
  );
}

export function SpeechRateRow() {
  const { t, i18n } = useTranslation();
  const settings = useSettingsStore();
  const { announcements } = useFeedback();
  const speechRate = useSetting("speechRate");
  const valueText =
    speechRate === 1
      ? t("settings.speechRate.normal")
      : t("settings.speechRate.multiple", { factor: formatNumber(speechRate, i18n.language) });

  function speakSample() {
    announcements.readAloud([{ text: t("settings.speechRate.label"), language: i18n.language }]);
  }

  return (
    <SliderRow
      label={t("settings.speechRate.label")}
      range={SPEECH_RATE_RANGE}
      value={speechRate}
      valueText={valueText}
      onChange={(value) => void settings.update({ speechRate: value })}
      onSlidingComplete={speakSample}
    />
  );
}
