import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import type { StoreApi } from "zustand/vanilla";
import { CornerBrackets } from "@/components/ui/corner-brackets";
import type { Detection } from "@/detection/detection";
import { getBracketBounds, isSideways, type Bounds, type Size } from "../bracket-bounds";

/** Follows the target through a shared value, so that a camera frame renders nothing. */
export function TargetBrackets({ detection }: { detection: StoreApi<Detection | null> }) {
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const bounds = useSharedValue<Bounds | null>(null);

  useEffect(() => {
    function moveBrackets(target: Detection | null): void {
      const isShown = target !== null && viewSize !== null && !isSideways(target);
      bounds.set(isShown ? getBracketBounds(target, viewSize) : null);
    }
    moveBrackets(detection.getState());
    return detection.subscribe(moveBrackets);
  }, [bounds, detection, viewSize]);

  const animatedStyle = useAnimatedStyle(() => {
    const currentBounds = bounds.get();
    return { position: "absolute", opacity: currentBounds ? 1 : 0, ...currentBounds };
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setViewSize(event.nativeEvent.layout)}
    >
      <Animated.View style={animatedStyle}>
        <CornerBrackets />
      </Animated.View>
    </View>
  );
}
