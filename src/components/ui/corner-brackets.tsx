import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const CORNERS = [
  { position: { top: 0, left: 0 }, rotation: "0deg" },
  { position: { top: 0, right: 0 }, rotation: "90deg" },
  { position: { bottom: 0, right: 0 }, rotation: "180deg" },
  { position: { bottom: 0, left: 0 }, rotation: "270deg" },
] as const;

const ARM_LENGTH = 26;
const STROKE_WIDTH = 5;
const OUTLINE_WIDTH = 2;

/** Marks the corners of its parent. The outline keeps them visible on any picture. */
export function CornerBrackets() {
  return CORNERS.map(({ position, rotation }) => (
    <View key={rotation} style={[styles.corner, position, { transform: [{ rotate: rotation }] }]}>
      <View style={styles.outline} />
      <View style={styles.stroke} />
    </View>
  ));
}

const styles = StyleSheet.create((theme) => ({
  corner: { position: "absolute", width: ARM_LENGTH, height: ARM_LENGTH },
  outline: {
    flex: 1,
    borderTopWidth: STROKE_WIDTH + 2 * OUTLINE_WIDTH,
    borderLeftWidth: STROKE_WIDTH + 2 * OUTLINE_WIDTH,
    borderTopLeftRadius: theme.radius.md + OUTLINE_WIDTH,
    borderColor: theme.colors.page,
  },
  stroke: {
    position: "absolute",
    top: OUTLINE_WIDTH,
    left: OUTLINE_WIDTH,
    right: OUTLINE_WIDTH,
    bottom: OUTLINE_WIDTH,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: theme.radius.md,
    borderColor: theme.colors.accent,
  },
}));
