import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./app-text";
import { Decoration } from "./decoration";

interface StepCounterProps {
  text: string;
  /** Counts from 1. */
  stepNumber: number;
  stepCount: number;
}

/**
 * Progress as dots, with a dash for the current step, like the marker. Screen readers get `text`
 * from the heading's label instead.
 */
export function StepCounter({ text, stepNumber, stepCount }: StepCounterProps) {
  const stepNumbers = Array.from({ length: stepCount }, (_, index) => index + 1);
  return (
    <Decoration style={styles.counter}>
      <AppText variant="strong" tone="secondaryText">
        {text}
      </AppText>
      <View style={styles.dots}>
        {stepNumbers.map((number) => (
          <View key={number} style={[styles.dot, number === stepNumber && styles.dash]} />
        ))}
      </View>
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  counter: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: theme.spacing.sm,
  },
  dots: { flexDirection: "row", gap: theme.spacing.sm },
  dot: {
    width: theme.spacing.md,
    height: theme.spacing.md,
    borderRadius: theme.radius.sm,
    backgroundColor: theme.colors.controlBorder,
  },
  dash: { width: theme.spacing.xxl, backgroundColor: theme.colors.accent },
}));
