import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import type { OnboardingStep } from "./onboarding-steps";

/** Makes Android's Back show the previous page, as the Back button does. */
export function useAndroidBack(
  previousStep: OnboardingStep | null,
  showStep: (step: OnboardingStep) => void,
) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || previousStep === null) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        showStep(previousStep);
        return true;
      });
      return () => subscription.remove();
    }, [previousStep, showStep]),
  );
}
