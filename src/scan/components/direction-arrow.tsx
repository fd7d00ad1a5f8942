import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Decoration } from "@/components/ui/decoration";
import { Icon } from "@/components/ui/icon";
import { useIsLargeText } from "@/styles/use-large-text";
import { isSideways } from "../bracket-bounds";
import type { Direction } from "../guidance/direction";
import { isTargetStatus } from "../scan-status";
import type { Scanner } from "../scanner";

const DIRECTION_ICONS: Record<Direction, LucideIcon> = {
  ahead: LocateFixed,
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
};

/** `Icon` enlarges the second size with the text, to about the first. */
const ICON_SIZE = { standard: 64, largeText: 40 } as const;

export function DirectionArrow({ scanner }: { scanner: Scanner }) {
  const isLargeText = useIsLargeText();
  const direction = useStore(scanner.view, ({ status }) =>
    isTargetStatus(status) ? status.direction : null,
  );
  const isUpright = useStore(scanner.targetDetection, (target) => !target || !isSideways(target));
  if (!direction || !isUpright) return null;
  return (
    <Decoration testID={`direction-arrow-${direction}`} style={styles.disc}>
      <Icon
        icon={DIRECTION_ICONS[direction]}
        size={isLargeText ? ICON_SIZE.largeText : ICON_SIZE.standard}
      />
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  disc: {
    padding: theme.spacing.sm,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.page,
  },
}));
