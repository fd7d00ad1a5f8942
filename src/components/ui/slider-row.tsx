import Slider from "@react-native-community/slider";
import { Platform, View, type AccessibilityActionEvent } from "react-native";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { SIZES } from "@/styles/themes";
import { RowLayout } from "./row-layout";

const THUMB_SIZE = 32;
const SLIDER_STYLE = { height: SIZES.target };
/** iOS sends both for the role alone, and would list declared ones by their English names. */
const ADJUST_ACTIONS = Platform.OS === "ios" ? [] : [{ name: "increment" }, { name: "decrement" }];

const ThemedSlider = withUnistyles(Slider, (theme) => ({
  minimumTrackTintColor: theme.colors.accent,
  maximumTrackTintColor: theme.colors.controlBorder,
  thumbTintColor: theme.colors.accent,
}));

interface SliderRowProps {
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  valueText: string;
  onChange(value: number): void;
  /** Called when a drag ends. */
  onSlidingComplete(): void;
}

/** One adjustable element: the platform's own would announce a percentage, not `valueText`. */
export function SliderRow(props: SliderRowProps) {
  const { label, range, value, valueText, onChange, onSlidingComplete } = props;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === "increment" ? range.step : -range.step;
    onChange(Math.min(range.max, Math.max(range.min, value + step)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <RowLayout label={label} description={valueText} isTextHidden />
      <View aria-hidden style={styles.track}>
        <ThemedSlider
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          value={value}
          thumbSize={THUMB_SIZE}
          tapToSeek
          onValueChange={onChange}
          onSlidingComplete={onSlidingComplete}
          style={SLIDER_STYLE}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    marginTop: -theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
}));
