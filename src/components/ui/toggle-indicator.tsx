import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsLargeText } from "@/styles/use-large-text";
import { Decoration } from "./decoration";
import { Icon } from "./icon";

export type ToggleRole = "switch" | "checkbox" | "radio";

const HEIGHT = 34;
const LARGE_TEXT_HEIGHT = 52;
const SWITCH_ASPECT_RATIO = 1.75;
const THUMB_INSET = 3;
const CHECK_SIZE = 20;

/** Drawn here because the platforms' switches miss 3:1 contrast and show their state by colour. */
export function ToggleIndicator({ role, isOn }: { role: ToggleRole; isOn: boolean }) {
  const height = useIsLargeText() ? LARGE_TEXT_HEIGHT : HEIGHT;
  if (role === "switch") {
    return (
      <Decoration style={[styles.outline(height, isOn), styles.track(height, isOn)]}>
        <View style={styles.thumb(isOn)}>
          {isOn && <Icon icon={Check} tone="accent" size={CHECK_SIZE} />}
        </View>
      </Decoration>
    );
  }
  return (
    <Decoration style={[styles.outline(height, isOn), styles.box(height, role)]}>
      {isOn && <Icon icon={Check} tone="onAccent" size={CHECK_SIZE} />}
    </Decoration>
  );
}

const styles = StyleSheet.create((theme) => ({
  outline: (height: number, isOn: boolean) => ({
    height,
    borderWidth: theme.sizes.controlBorder,
    borderColor: isOn ? theme.colors.accent : theme.colors.controlBorder,
    backgroundColor: isOn ? theme.colors.accent : theme.colors.page,
  }),
  track: (height: number, isOn: boolean) => ({
    width: height * SWITCH_ASPECT_RATIO,
    borderRadius: height / 2,
    padding: THUMB_INSET,
    flexDirection: "row",
    justifyContent: isOn ? "flex-end" : "flex-start",
  }),
  thumb: (isOn: boolean) => ({
    height: "100%",
    aspectRatio: 1,
    borderRadius: theme.radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: isOn ? theme.colors.onAccent : theme.colors.controlBorder,
  }),
  box: (height: number, role: ToggleRole) => ({
    width: height,
    borderRadius: role === "radio" ? height / 2 : theme.radius.sm,
    alignItems: "center",
    justifyContent: "center",
  }),
}));
