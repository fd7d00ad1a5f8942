import { useFocusEffect } from "expo-router";
import CirclePlay from "lucide-react-native/icons/circle-play";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import { Screen } from "@/components/ui/screen";
import { StepCounter } from "@/components/ui/step-counter";
import { navigateBack } from "@/components/ui/top-bar";
import { useFeedback } from "@/feedback/feedback-context";
import { joinSentences } from "@/feedback/join-sentences";
import { useServices } from "@/services/services-context";
import { useSettingsStore } from "@/settings/settings-context";
import { useIsLargeText } from "@/styles/use-large-text";
import { LessonIllustration } from "./lesson-illustration";
import { createLessonPlayer, getSettingsRemarkKey } from "./lesson-player";
import { LESSONS } from "./lessons";

/** Each lesson is spoken and played when it appears, so focus can stay on Next throughout. */
export function PracticeScreen() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const feedback = useFeedback();
  const settings = useSettingsStore().values;
  const isLargeText = useIsLargeText();
  const scrollRef = useRef<ScrollView>(null);
  const [player] = useState(() => createLessonPlayer({ ...services, feedback, settings, i18n }));
  const lessonIndex = useStore(player.store, (state) => state.lessonIndex);
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const lesson = LESSONS[lessonIndex];
  const remarkKey = useStore(settings, (values) => getSettingsRemarkKey(lesson, values));
  const isLastLesson = lessonIndex === LESSONS.length - 1;
  const title = t(`practice.lessons.${lesson.name}.title`);
  const stepText = t("practice.step", { number: lessonIndex + 1, total: LESSONS.length });

  useFocusEffect(player.connect);

  function showLesson(index: number) {
    player.selectLesson(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t("practice.title")}
      scrollRef={scrollRef}
      footer={
        <ButtonGroup>
          <Button
            label={t("practice.previous")}
            disabled={lessonIndex === 0}
            onPress={() => showLesson(lessonIndex - 1)}
          />
          <Button
            variant="accent"
            label={t(isLastLesson ? "practice.done" : "practice.next")}
            onPress={isLastLesson ? navigateBack : () => showLesson(lessonIndex + 1)}
          />
        </ButtonGroup>
      }
    >
      {!isLargeText && <LessonIllustration player={player} />}
      <View style={styles.explanation}>
        <StepCounter text={stepText} stepNumber={lessonIndex + 1} stepCount={LESSONS.length} />
        <AppText
          role="heading"
          variant="heading"
          accessibilityLabel={joinSentences([title, stepText])}
        >
          {title}
        </AppText>
        <AppText>{t(`practice.lessons.${lesson.name}.text`)}</AppText>
      </View>
      {remarkKey && <Banner severity="info" text={t(remarkKey)} />}
      <Button
        icon={isPlaying ? CircleStop : CirclePlay}
        label={t(isPlaying ? "practice.stop" : "practice.play")}
        onPress={isPlaying ? player.stop : player.playCue}
        style={styles.playButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  explanation: { gap: theme.spacing.sm },
  // At the foot of the page, where the length of the explanation does not move it.
  playButton: { marginTop: "auto" },
}));
