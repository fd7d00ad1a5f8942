import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Decoration } from "@/components/ui/decoration";
import { useServices } from "@/services/services-context";
import { isCameraActive } from "../camera-session";
import type { Scanner } from "../scanner";
import { TargetBrackets } from "./target-brackets";

/** Fills its parent. */
export function CameraPicture({ scanner }: { scanner: Scanner }) {
  const { camera } = useServices();
  const { cameraSession } = scanner;
  const session = useStore(cameraSession.store);
  return (
    <Decoration style={styles.picture}>
      <camera.View
        isActive={isCameraActive(session)}
        isTorchOn={session.isTorchOn}
        onFrame={scanner.handleFrame}
        onStarted={cameraSession.handleStarted}
        onUnavailable={cameraSession.handleUnavailable}
      />
      <TargetBrackets detection={scanner.targetDetection} />
      {session.isPaused && <View style={styles.scrim} />}
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: theme.colors.pressed,
  },
  scrim: { position: "absolute", inset: 0, backgroundColor: theme.colors.scrim },
}));
