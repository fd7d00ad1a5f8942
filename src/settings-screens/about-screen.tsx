import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Screen } from "@/components/ui/screen";
import { useServices } from "@/services/services-context";

const TOPICS = ["privacy", "website", "information"] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen title={t("settings.about.title")}>
      {TOPICS.map((topic) => (
        <View key={topic} style={styles.topic}>
          <AppText role="heading" variant="heading">
            {t(`settings.about.${topic}.title`)}
          </AppText>
          <AppText>{t(`settings.about.${topic}.text`)}</AppText>
        </View>
      ))}
      <AppText tone="secondaryText">{t("settings.about.version", { version: appVersion })}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  topic: { gap: theme.spacing.sm },
}));
