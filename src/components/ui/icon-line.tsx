import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "@/styles/themes";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { Icon } from "./icon";

/** Matches the line height of the text beside it. */
const INLINE_ICON_SIZE = 24;

interface IconLineProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}

/** A short statement with its icon, which goes above the text in the large-text layout. */
export function IconLine({ icon, text, tone = "text" }: IconLineProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Icon icon={icon} tone={tone} size={INLINE_ICON_SIZE} />
      <AppText variant={tone === "warning" ? "strong" : "body"} tone={tone}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: theme.spacing.sm },
  column: { paddingTop: theme.spacing.sm },
}));
