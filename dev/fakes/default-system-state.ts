import type { SystemState } from "@/services/services";

export const DEFAULT_SYSTEM_STATE: SystemState = {
  isForeground: true,
  isScreenReaderEnabled: false,
  isBoldTextEnabled: false,
  isReduceMotionEnabled: false,
  colorScheme: "light",
  fontScale: 1,
  localeTags: ["en-GB"],
};
