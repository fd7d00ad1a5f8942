import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { HapticImpact, Haptics } from "../services";
import { createErrorLogger } from "./error-logger";

const IMPACT_STYLES: Record<HapticImpact, ImpactFeedbackStyle> = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export function createHaptics(): Haptics {
  return {
    playImpact(impact) {
      impactAsync(IMPACT_STYLES[impact]).catch(createErrorLogger("impactAsync"));
    },
  };
}
