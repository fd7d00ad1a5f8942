import type { ComponentType } from "react";
import Svg from "react-native-svg";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { Decoration } from "@/components/ui/decoration";
import { useIsLargeText } from "@/styles/use-large-text";
import {
  CuesDrawing,
  DetailsDrawing,
  DRAWING_VIEW_BOX,
  HistoryDrawing,
  LabelDrawing,
  PermissionDrawing,
  SweepDrawing,
  type DrawingProps,
} from "./drawings";
import type { OnboardingStep } from "./onboarding-steps";

const HEIGHT = 240;
const LARGE_TEXT_HEIGHT = 140;

const DRAWINGS: Record<OnboardingStep, ComponentType<DrawingProps>> = {
  label: LabelDrawing,
  sweep: SweepDrawing,
  cues: CuesDrawing,
  details: DetailsDrawing,
  history: HistoryDrawing,
  permission: PermissionDrawing,
};

function UnthemedCanvas({ step, colors }: DrawingProps & { step: OnboardingStep }) {
  const Drawing = DRAWINGS[step];
  return (
    <Svg width="100%" height="100%" viewBox={DRAWING_VIEW_BOX}>
      <Drawing colors={colors} />
    </Svg>
  );
}

const Canvas = withUnistyles(UnthemedCanvas, (theme) => ({ colors: theme.colors }));

export function Illustration({ step }: { step: OnboardingStep }) {
  return (
    <Decoration style={styles.panel(useIsLargeText())}>
      <Canvas step={step} />
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (isLargeText: boolean) => ({
    height: isLargeText ? LARGE_TEXT_HEIGHT : HEIGHT,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.accentSurface,
  }),
}));
