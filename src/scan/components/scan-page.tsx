import { useEffect, useMemo, useRef } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { FocusScope } from "@/components/ui/focus-scope";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import type { Scanner } from "../scanner";
import { CameraPicture } from "./camera-picture";
import { DirectionArrow } from "./direction-arrow";
import { MainAction } from "./main-action";
import { NavigationButtons } from "./navigation-buttons";
import { ScanControls, TorchSwitch } from "./scan-controls";
import { ScanLayout } from "./scan-layout";
import { ScanResults } from "./scan-results";
import { StatusLine } from "./status-line";
import { useLayoutMode } from "./use-layout-mode";

function createDoubleTapGesture(onDoubleTap: () => void) {
  return Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(onDoubleTap).withTestId("double-tap");
}

/** Makes "Double tap to open details" true without a screen reader too. */
function DoubleTapArea({ onDoubleTap }: { onDoubleTap(): void }) {
  const gesture = useMemo(() => createDoubleTapGesture(onDoubleTap), [onDoubleTap]);
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

/** Scan with a usable camera. Each part subscribes to the state that it shows. */
export function ScanPage({ scanner }: { scanner: Scanner }) {
  const isOverlay = useLayoutMode().kind === "overlay";
  const moveFocus = useMoveFocus();
  const statusRef = useRef<View>(null);
  const openRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(
    () =>
      scanner.accessibility.subscribe(({ openFocusCount, message }, previous) => {
        const isProductNew = openFocusCount !== previous.openFocusCount;
        const isMessageNew = message !== null && message !== previous.message;
        if (isProductNew || isMessageNew) scrollRef.current?.scrollTo({ y: 0, animated: false });
        if (isProductNew) moveFocus(openRef);
      }),
    [moveFocus, scanner],
  );

  return (
    <FocusScope initialFocusRef={statusRef}>
      <View style={styles.fill} collapsable={false} onMagicTap={scanner.openDetails}>
        <ScanLayout
          picture={<CameraPicture scanner={scanner} />}
          tapArea={<DoubleTapArea onDoubleTap={scanner.openDetails} />}
          arrow={<DirectionArrow scanner={scanner} />}
          navigation={<NavigationButtons scanner={scanner} isTopBar={isOverlay} />}
          status={<StatusLine ref={statusRef} scanner={scanner} />}
          results={<ScanResults scanner={scanner} isOverlay={isOverlay} />}
          mainAction={<MainAction scanner={scanner} openRef={openRef} />}
          controls={<ScanControls scanner={scanner} isOverlay={isOverlay} />}
          torch={<TorchSwitch scanner={scanner} isOverlay={isOverlay} />}
          scrollRef={scrollRef}
        />
      </View>
    </FocusScope>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
