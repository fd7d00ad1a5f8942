import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { Decoration } from "./decoration";

/** A control wraps below a label that would get less width than this. */
const MIN_LABEL_WIDTH = 120;

interface RowLayoutProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Hides the text from screen readers, for a row whose trailing control has the same label. */
  isTextHidden?: boolean;
}

/** The inside of a card row. In the large-text layout, the control comes straight after its label. */
export function RowLayout({ label, description, leading, trailing, isTextHidden }: RowLayoutProps) {
  const isLargeText = useIsLargeText();
  const TextContainer = isTextHidden ? Decoration : View;
  const labelText = <AppText variant="strong">{label}</AppText>;
  const descriptionText = description ? (
    <AppText tone="secondaryText">{description}</AppText>
  ) : null;

  if (isLargeText) {
    return (
      <View style={styles.column}>
        {leading}
        <TextContainer style={styles.columnText}>{labelText}</TextContainer>
        {trailing}
        {descriptionText && (
          <TextContainer style={styles.columnText}>{descriptionText}</TextContainer>
        )}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {leading}
      <TextContainer style={styles.rowText}>
        {labelText}
        {descriptionText}
      </TextContainer>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: theme.spacing.md,
    minHeight: theme.sizes.target + theme.spacing.sm,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  column: { alignItems: "flex-start", gap: theme.spacing.md, padding: theme.spacing.md },
  // Yoga ignores the `flexBasis` of a row's only flexible child, so that would never wrap.
  rowText: { flex: 1, minWidth: MIN_LABEL_WIDTH },
  columnText: { alignSelf: "stretch" },
}));
