import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsLargeText } from "@/styles/use-large-text";

/** Buttons that share a row and wrap when it is full; one column in the large-text layout. */
export function ButtonGroup({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { gap: theme.spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
}));
