import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Decoration } from "@/components/ui/decoration";
import { Icon } from "@/components/ui/icon";
import { useIsLargeText } from "@/styles/use-large-text";
import { isSideways } from "../bracket-bounds";
import type { Direction } from "../guidance/direction";
import { isTargetStatus } from "../scan-status";
import type { Scanner } from "../scanner";

const DIRECTION_ICONS: Record<Exclude<Direction, "ahead">, LucideIcon> = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
};

/** `Icon` enlarges the second size with the text, to about the first. */
const ICON_SIZE = { standard: 64, largeText: 40 } as const;

/** Points where to turn the phone. It is absent while the code is ahead. */
export function DirectionArrow({ scanner }: { scanner: Scanner }) {
  const isLargeText = useIsLargeText();
  const direction = useStore(scanner.view, ({ status }) =>
    isTargetStatus(status) ? status.direction : null,
  );
  const isUpright = useStore(scanner.targetDetection, (target) => !target || !isSideways(target));
  if (!direction || direction === "ahead" || !isUpright) return null;
  return (
    <Decoration testID={`direction-arrow-${direction}`} style={styles.disc}>
      <Icon
        icon={DIRECTION_ICONS[direction]}
        tone="onAccent"
        size={isLargeText ? ICON_SIZE.largeText : ICON_SIZE.standard}
      />
    </Decoration>
  );
}

const DISC_SIZE = 92;

const styles = StyleSheet.create((theme) => ({
  // Round and inverted, so that it is not taken for a button.
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2 * theme.sizes.controlBorder,
    borderColor: theme.colors.page,
    backgroundColor: theme.colors.text,
  },
}));
