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
import { ButtonGroup } from "@/components/ui/button-group";
import { ToolbarButton } from "@/components/ui/toolbar-button";
import { useIsLargeText } from "@/styles/use-large-text";
import type { Scanner } from "../scanner";

function Toolbar({ children }: { children: ReactNode }) {
  if (useIsLargeText()) return <ButtonGroup>{children}</ButtonGroup>;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

/** All four are always there and enabled, so that each stays where the thumb has learnt it. */
export function ScanControls({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const isPaused = useStore(scanner.cameraSession.store, (session) => session.isPaused);
  return (
    <Toolbar>
      <ToolbarButton icon={Volume2} label={t("scan.repeat")} onPress={scanner.repeat} />
      <ToolbarButton
        icon={ScanEye}
        label={t("scan.inView")}
        accessibilityLabel={t("scan.whatIsInView")}
        onPress={scanner.describeView}
      />
      <ToolbarButton
        icon={ChevronsRight}
        label={t("scan.nextCode")}
        onPress={scanner.selectNextCode}
      />
      <ToolbarButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? "scan.resume" : "scan.pause")}
        onPress={scanner.togglePause}
      />
    </Toolbar>
  );
}

/** Absent while there is no torch to switch. */
export function TorchSwitch({ scanner }: { scanner: Scanner }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { hasTorch, isTorchOn, isPaused } = useStore(scanner.cameraSession.store);
  if (!hasTorch || isPaused) return null;
  return (
    <View style={!isLargeText && styles.tile}>
      <ToolbarButton
        icon={isTorchOn ? Flashlight : FlashlightOff}
        label={t(isTorchOn ? "scan.torchOn" : "scan.torch")}
        accessibilityLabel={t("scan.torch")}
        isOn={isTorchOn}
        onPress={scanner.toggleTorch}
      />
    </View>
  );
}

/** Wide enough for "Torch on", so that switching does not move the button. */
const TILE_WIDTH = 88;

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -theme.spacing.sm },
  cell: { flexGrow: 1, minWidth: "22%" },
  tile: {
    minWidth: TILE_WIDTH,
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.page,
  },
}));
