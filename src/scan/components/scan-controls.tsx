import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import ScanEye from "lucide-react-native/icons/scan-eye";
import Volume2 from "lucide-react-native/icons/volume-2";
import { Children, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import { ToolbarButton } from "@/components/ui/toolbar-button";
import type { Scanner } from "../scanner";

interface ControlsProps {
  scanner: Scanner;
  /** False in the scrolling layout, where the controls are pills. */
  isOverlay: boolean;
}

function Toolbar({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

/** All four are always there and enabled, so that each stays where the thumb has learnt it. */
export function ScanControls({ scanner, isOverlay }: ControlsProps) {
  const { t } = useTranslation();
  const isPaused = useStore(scanner.cameraSession.store, (session) => session.isPaused);
  const Group = isOverlay ? Toolbar : ButtonGroup;
  const Action = isOverlay ? ToolbarButton : Button;
  return (
    <Group>
      <Action icon={Volume2} label={t("scan.repeat")} onPress={scanner.repeat} />
      <Action
        icon={ScanEye}
        label={t("scan.inView")}
        accessibilityLabel={t("scan.whatIsInView")}
        onPress={scanner.describeView}
      />
      <Action icon={ChevronsRight} label={t("scan.nextCode")} onPress={scanner.selectNextCode} />
      <Action
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? "scan.resume" : "scan.pause")}
        onPress={scanner.togglePause}
      />
    </Group>
  );
}

/** Absent while there is no torch to switch. */
export function TorchSwitch({ scanner, isOverlay }: ControlsProps) {
  const { t } = useTranslation();
  const { hasTorch, isTorchOn, isPaused } = useStore(scanner.cameraSession.store);
  if (!hasTorch || isPaused) return null;
  const buttonProps = {
    icon: isTorchOn ? Flashlight : FlashlightOff,
    onPress: scanner.toggleTorch,
  };
  if (!isOverlay) {
    // A pill has no fill, and in large text no icon, so its label states that the torch is on.
    const label = t(isTorchOn ? "scan.torchOn" : "scan.torch");
    return <Button {...buttonProps} label={label} role="switch" aria-checked={isTorchOn} />;
  }
  return (
    <View style={styles.tile}>
      <ToolbarButton {...buttonProps} label={t("scan.torch")} isOn={isTorchOn} />
    </View>
  );
}

const TILE_WIDTH = 76;

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", marginHorizontal: -theme.spacing.md },
  cell: { flex: 1 },
  tile: {
    minWidth: TILE_WIDTH,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.page,
  },
}));
