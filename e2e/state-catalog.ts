import { detailsStates } from "./states/details";
import { historyStates } from "./states/history";
import { onboardingStates } from "./states/onboarding";
import { recoveryStates } from "./states/recovery";
import { practiceStates } from "./states/practice";
import { scanStates } from "./states/scan";
import { settingsStates } from "./states/settings";
import type { AppState } from "./support/app-state";

export const APP_STATES: AppState[] = [
  ...onboardingStates,
  ...scanStates,
  ...practiceStates,
  ...detailsStates,
  ...historyStates,
  ...settingsStates,
  ...recoveryStates,
];
