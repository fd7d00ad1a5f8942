import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./app-text";

/** Related rows on one rounded surface, with a divider between each two. */
export function Card({ children }: { children: ReactNode }) {
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </View>
  );
}

interface CardSectionProps {
  title: string;
  children: ReactNode;
}

export function CardSection({ title, children }: CardSectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="strong" tone="secondaryText" style={styles.sectionTitle}>
        {title}
      </AppText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.colors.card,
    borderRadius: theme.radius.lg,
    borderWidth: theme.sizes.divider,
    borderColor: theme.colors.divider,
    overflow: "hidden",
  },
  dividedRow: { borderTopWidth: theme.sizes.divider, borderTopColor: theme.colors.divider },
  section: { gap: theme.spacing.sm },
  sectionTitle: { paddingHorizontal: theme.spacing.xs },
}));
