import Package from "lucide-react-native/icons/package";
import QrCode from "lucide-react-native/icons/qr-code";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Vibrate from "lucide-react-native/icons/vibrate";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { CornerBrackets } from "@/components/ui/corner-brackets";
import { Decoration } from "@/components/ui/decoration";
import { Icon } from "@/components/ui/icon";
import { useSystemState } from "@/services/services-context";
import type { LessonPlayer } from "./lesson-player";
import { LESSONS } from "./lessons";

const HEIGHT = 168;
const CODE_BOX_SIZE = 104;
const ICON_SIZE = 64;

/** The code's horizontal travel each way from the centre, which fits a 320 pt screen. */
const TRAVEL_PT = 100;

/** The distance at which the code has its full size. It shrinks less than in a true picture. */
const FULL_SIZE_DISTANCE_M = 0.6;
const SIZE_EXPONENT = 0.4;

/** Shows what the camera would see while the cue plays, or what a vibration stands for. */
export function LessonIllustration({ player }: { player: LessonPlayer }) {
  const isReduceMotionEnabled = useSystemState((system) => system.isReduceMotionEnabled);
  const { lessonIndex, target } = useStore(player.store);
  const lesson = LESSONS[lessonIndex];

  if (lesson.kind === "haptic") {
    const isWarning = lesson.name === "allergen";
    const tone = isWarning ? "warning" : "accent";
    return (
      <Decoration style={styles.surface(isWarning)}>
        <Icon icon={Vibrate} tone={tone} size={ICON_SIZE} />
        <Icon icon={isWarning ? TriangleAlert : Package} tone={tone} size={ICON_SIZE} />
      </Decoration>
    );
  }

  const [firstKeyframe] = lesson.keyframes;
  const { horizontalOffset, distanceM } = target && !isReduceMotionEnabled ? target : firstKeyframe;
  const transform = [
    { translateX: horizontalOffset * TRAVEL_PT },
    { scale: (FULL_SIZE_DISTANCE_M / distanceM) ** SIZE_EXPONENT },
  ];
  return (
    <Decoration style={styles.surface(false)}>
      <View style={styles.centreLine} />
      <View style={[styles.code, { transform }]}>
        <Icon icon={QrCode} tone="accent" size={ICON_SIZE} />
        <CornerBrackets />
      </View>
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: (isWarning: boolean) => ({
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.spacing.xl,
    overflow: "hidden",
    borderRadius: theme.radius.lg,
    backgroundColor: isWarning ? theme.colors.warningSurface : theme.colors.accentSurface,
  }),
  centreLine: {
    position: "absolute",
    width: theme.sizes.controlBorder,
    height: "100%",
    backgroundColor: theme.colors.accent,
    opacity: 0.25,
  },
  code: {
    width: CODE_BOX_SIZE,
    height: CODE_BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.page,
  },
}));
