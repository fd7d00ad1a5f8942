import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useIsLargeText } from "@/styles/use-large-text";

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  /** A failed operation on this cell's entry. */
  failureText: string | null;
  children: ReactNode;
}

/** One slice of a card, since a virtualised list cannot wrap its rows in a `Card`. */
export function ListCell({ isFirst, isLast, failureText, children }: ListCellProps) {
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {children}
      {failureText !== null && (
        <AppText variant="strong" tone="warning" style={styles.failure}>
          {failureText}
        </AppText>
      )}
    </View>
  );
}

interface DeletedRowProps {
  productName: string;
  onUndo(): void;
}

/** Takes the deleted entry's position, so that Undo is at hand in a long list. It has no timeout. */
export function DeletedRow({ productName, onUndo }: DeletedRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.deletedRow, !isLargeText && styles.horizontal]}>
      <AppText tone="secondaryText">{t("history.deleted", { name: productName })}</AppText>
      <Button icon={Undo2} label={t("history.undo")} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: {
    overflow: "hidden",
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.divider,
    borderWidth: theme.sizes.divider,
    borderTopWidth: 0,
  },
  firstCell: {
    borderTopWidth: theme.sizes.divider,
    borderTopLeftRadius: theme.radius.lg,
    borderTopRightRadius: theme.radius.lg,
  },
  lastCell: { borderBottomLeftRadius: theme.radius.lg, borderBottomRightRadius: theme.radius.lg },
  failure: { padding: theme.spacing.md, paddingTop: 0 },
  deletedRow: { gap: theme.spacing.md, padding: theme.spacing.md },
  horizontal: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
