import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import { memo, useRef, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import { CATEGORY_ICONS } from "@/components/ui/category-icons";
import { Control } from "@/components/ui/control";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { IconLine } from "@/components/ui/icon-line";
import { joinSentences } from "@/feedback/join-sentences";
import { useServices } from "@/services/services-context";
import { useSetting } from "@/settings/settings-context";
import { useIsLargeText } from "@/styles/use-large-text";
import { createEntrySummary } from "./entry-summary";
import { useHistory } from "./history-context";
import { formatRefreshState } from "./history-refresh";
import { NOTICE_ICONS } from "./notice-icons";
import { RefreshButton, RefreshStatus } from "./refresh-controls";
import type { ScanRecord } from "./scan-record";
import { SwipeToDelete } from "./swipe-to-delete";

interface EntryRowProps {
  record: ScanRecord;
  /** Shows the row's accessibility actions as buttons. */
  isEditing: boolean;
  controlRef: RefObject<View | null>;
  onOpen(codeId: string): void;
  /** Resolves with whether the entry was deleted. */
  onDelete(codeId: string): Promise<boolean>;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { record, isEditing, controlRef, onOpen, onDelete } = props;
  const { codeId, productName } = record;
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const history = useHistory();
  const isLargeText = useIsLargeText();
  const isSlidingRef = useRef(false);
  const allergenAlerts = useSetting("allergenAlerts");
  // With Keep history off, a Refresh could not update the row.
  const canRefresh = useSetting("keepHistory");
  const refreshState = useStore(history.refreshStates, (states) => states.get(codeId));
  const summary = createEntrySummary(record, { i18n, allergenAlerts, now: clock.getDate() });

  const label = joinSentences([
    productName,
    ...summary.warnings.map(({ text }) => text),
    summary.description,
    ...summary.remarks.map(({ text }) => text),
    ...(refreshState ? [formatRefreshState(refreshState, i18n)] : []),
  ]);
  const actionNames = canRefresh ? (["refresh", "delete"] as const) : (["delete"] as const);

  function openEntry() {
    // A row that is sliding away must not open its entry.
    if (!isSlidingRef.current) onOpen(codeId);
  }

  function setSliding(isSliding: boolean) {
    isSlidingRef.current = isSliding;
  }

  function refreshEntry() {
    void history.refreshEntry(codeId);
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "refresh") refreshEntry();
    if (actionName === "delete") void onDelete(codeId);
  }

  return (
    <>
      <SwipeToDelete onSlidingChange={setSliding} onDelete={() => onDelete(codeId)}>
        <Control
          ref={controlRef}
          accessibilityLabel={label}
          accessibilityActions={actionNames.map((name) => ({ name, label: t(`history.${name}`) }))}
          onAccessibilityAction={handleAction}
          onPress={openEntry}
          // Opaque, so that it covers the Delete panel behind it.
          fill="card"
          style={styles.row(isLargeText)}
        >
          <IconBadge icon={CATEGORY_ICONS[record.category]} />
          <View style={[styles.text, !isLargeText && styles.fill]}>
            <AppText variant="strong" language={record.language}>
              {productName}
            </AppText>
            {summary.warnings.map(({ kind, text }) => (
              <IconLine key={kind} icon={NOTICE_ICONS[kind]} tone="warning" text={text} />
            ))}
            <AppText tone="secondaryText">{summary.description}</AppText>
            {summary.remarks.map(({ kind, text }) => (
              <IconLine key={kind} icon={NOTICE_ICONS[kind]} tone="secondaryText" text={text} />
            ))}
            <RefreshStatus state={refreshState} />
          </View>
          {!isLargeText && (
            <View style={styles.chevron}>
              <Icon icon={ChevronRight} tone="secondaryText" />
            </View>
          )}
        </Control>
      </SwipeToDelete>
      {isEditing && (
        <View style={styles.buttons}>
          <ButtonGroup>
            {canRefresh && (
              <RefreshButton
                state={refreshState}
                accessibilityLabel={`${t("history.refresh")}: ${productName}`}
                onPress={refreshEntry}
              />
            )}
            <Button
              icon={Trash}
              label={t("history.delete")}
              accessibilityLabel={`${t("history.delete")}: ${productName}`}
              onPress={() => void onDelete(codeId)}
            />
          </ButtonGroup>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: (isLargeText: boolean) => ({
    flexDirection: isLargeText ? "column" : "row",
    alignItems: "flex-start",
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  }),
  text: { flexShrink: 1, alignSelf: "stretch", gap: theme.spacing.xs },
  fill: { flex: 1 },
  chevron: { paddingTop: theme.spacing.md, marginHorizontal: -theme.spacing.xs },
  buttons: { padding: theme.spacing.md, paddingTop: theme.spacing.xs },
}));
