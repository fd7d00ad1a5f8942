import { router } from "expo-router";
import Headphones from "lucide-react-native/icons/headphones";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView, type Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FocusScope } from "@/components/ui/focus-scope";
import { ScrollPage } from "@/components/ui/page-layout";
import { StepCounter } from "@/components/ui/step-counter";
import { navigateBack, TopBar } from "@/components/ui/top-bar";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import { useServices } from "@/services/services-context";
import { useSettingsStore } from "@/settings/settings-context";
import { useIsLargeText } from "@/styles/use-large-text";
import { Illustration } from "./illustration";
import {
  getNextStep,
  getPreviousStep,
  getStepNumber,
  INTRODUCTION_PAGES,
  type OnboardingStep,
} from "./onboarding-steps";
import { useAndroidBack } from "./use-android-back";

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { camera } = useServices();
  const settings = useSettingsStore();
  const [step, setStep] = useState<OnboardingStep>("label");
  const [isReplay] = useState(() => settings.values.getState().onboardingDone);
  const titleRef = useRef<Text>(null);
  const scrollRef = useRef<ScrollView>(null);
  const moveFocus = useMoveFocus();
  const isLargeText = useIsLargeText();
  const previousStep = getPreviousStep(step);

  const showStep = useCallback(
    (newStep: OnboardingStep) => {
      setStep(newStep);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      moveFocus(titleRef);
    },
    [moveFocus],
  );
  useAndroidBack(previousStep, showStep);

  function finishOnboarding() {
    void settings.update({ onboardingDone: true });
    router.dismissTo("/");
  }

  function advanceToStep(newStep: OnboardingStep) {
    if (newStep === "permission" && camera.getPermission() === "granted") finishOnboarding();
    else showStep(newStep);
  }

  function goBack() {
    if (previousStep === null) navigateBack();
    else showStep(previousStep);
  }

  const canGoBack = previousStep !== null || isReplay;
  const isIntroduction = step !== "permission";
  const title = t(`onboarding.${step}.title`);
  const counter = { stepNumber: getStepNumber(step), stepCount: INTRODUCTION_PAGES.length };
  const counterText = t("onboarding.step", counter);

  const skipButton = (
    <Button
      variant="plain"
      label={t("onboarding.skip")}
      onPress={() => advanceToStep("permission")}
    />
  );
  const mainButton = isIntroduction ? (
    <Button
      variant="accent"
      label={t("onboarding.next")}
      onPress={() => advanceToStep(getNextStep(step))}
    />
  ) : (
    <Button
      variant="accent"
      label={t("onboarding.permission.request")}
      // Scan explains a refusal, and any failure to ask.
      onPress={() => void camera.requestPermission().then(finishOnboarding, finishOnboarding)}
    />
  );

  return (
    <FocusScope initialFocusRef={titleRef}>
      <ScrollPage
        scrollRef={scrollRef}
        topBar={
          <TopBar
            onBack={canGoBack ? goBack : null}
            action={isIntroduction && !isLargeText && skipButton}
          />
        }
        footer={
          <>
            {mainButton}
            {isIntroduction && isLargeText && skipButton}
          </>
        }
        onAccessibilityEscape={canGoBack ? goBack : undefined}
      >
        <Illustration step={step} />
        <View style={styles.text}>
          {isIntroduction && <StepCounter text={counterText} {...counter} />}
          <AppText
            ref={titleRef}
            role="heading"
            variant="title"
            accessibilityLabel={isIntroduction ? `${title}, ${counterText}` : title}
          >
            {title}
          </AppText>
          <AppText>{t(`onboarding.${step}.text`)}</AppText>
        </View>
        {step === "cues" && (
          <Button
            icon={Headphones}
            label={t("settings.practice")}
            onPress={() => router.navigate("/practice")}
          />
        )}
      </ScrollPage>
    </FocusScope>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: { gap: theme.spacing.md },
}));
