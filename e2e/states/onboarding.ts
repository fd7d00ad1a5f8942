import { ONBOARDING_STEPS } from "@/onboarding/onboarding-steps";
import type { AppState } from "../support/app-state";

export const onboardingStates: AppState[] = ONBOARDING_STEPS.map((step, index) => ({
  name: `onboarding-${index + 1}-${step}`,
  settings: { onboardingDone: false },
  conditions: { permission: "undetermined" },
  async runSteps(app) {
    for (let count = 0; count < index; count++) await app.press(app.t("onboarding.next"));
    await app.waitForText(app.t(`onboarding.${step}.title`));
  },
}));
