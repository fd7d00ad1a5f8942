import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode, Ref, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View, type Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useIsLargeText } from "@/styles/use-large-text";

/** A plain button is recognised by its icon, which the large-text layout omits. */
function useButtonVariant() {
  return useIsLargeText() ? "outline" : "plain";
}

export function EditButton({ isEditing, onPress }: { isEditing: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const variant = useButtonVariant();
  return (
    <Button
      variant={variant}
      icon={isEditing ? Check : Pencil}
      label={t(isEditing ? "history.done" : "history.edit")}
      onPress={onPress}
    />
  );
}

interface ListToolbarProps {
  matchCount: number;
  /** Present when the top bar has no room for it. */
  editButton: ReactNode;
  countRef: Ref<Text>;
  clearButtonRef: RefObject<View | null>;
  onClearAll(): void;
}

/** The number of listed products, and the actions on all of them. */
export function ListToolbar(props: ListToolbarProps) {
  const { matchCount, editButton, countRef, clearButtonRef, onClearAll } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const variant = useButtonVariant();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <AppText ref={countRef} role="heading" variant="strong" tone="secondaryText">
        {t("history.count", { count: matchCount })}
      </AppText>
      {editButton}
      <Button
        ref={clearButtonRef}
        variant={variant}
        icon={Trash}
        label={t("history.clearAll")}
        onPress={onClearAll}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { gap: theme.spacing.md, paddingVertical: theme.spacing.lg },
  row: {
    // Aligns the label of Clear all, not the edge of its pressed state, with the list.
    marginRight: -theme.spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: theme.spacing.xs,
    paddingBottom: theme.spacing.xs,
  },
}));
