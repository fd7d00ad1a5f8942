import Search from "lucide-react-native/icons/search";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View, type ListRenderItemInfo, type Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { FocusScope } from "@/components/ui/focus-scope";
import { PageLayout } from "@/components/ui/page-layout";
import { TextField } from "@/components/ui/text-field";
import { navigateBack, TopBar } from "@/components/ui/top-bar";
import { useElementRefs } from "@/components/ui/use-element-refs";
import { useMoveFocus } from "@/components/ui/use-move-focus";
import { useIsLargeText } from "@/styles/use-large-text";
import { ClearAllDialog } from "./clear-all-dialog";
import { EntryRow } from "./entry-row";
import { isRowFailure } from "./history";
import { HistoryBanners } from "./history-banners";
import { useHistory } from "./history-context";
import { DeletedRow, ListCell } from "./list-cell";
import { ListPlaceholder } from "./list-placeholder";
import { EditButton, ListToolbar } from "./list-toolbar";
import type { ScanRecord } from "./scan-record";
import { useHistoryList } from "./use-history-list";

/** A row checks its allergens when it renders, so the list renders fewer ahead than by default. */
const RENDER_BATCH_SIZE = 6;
const RENDER_WINDOW_SCREEN_COUNT = 5;
const FOOTER_STYLE = { flexGrow: 1 };

interface HistoryScreenProps {
  onOpenEntry(codeId: string): void;
}

export function HistoryScreen({ onOpenEntry }: HistoryScreenProps) {
  const { t } = useTranslation();
  const history = useHistory();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState("");
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const list = useHistoryList(query);
  const failure = useStore(history.status, (status) => status.failure);
  const titleRef = useRef<Text>(null);
  const countRef = useRef<Text>(null);
  const placeholderRef = useRef<Text>(null);
  const clearButtonRef = useRef<View>(null);
  const getRowRef = useElementRefs<string, View>();
  const moveFocus = useMoveFocus();
  const { matches, rows, deletedRecord } = list;
  const hasEntries = list.entryCount > 0;

  const deleteEntry = useCallback(
    async (codeId: string) => {
      const index = matches.findIndex((record) => record.codeId === codeId);
      const neighbours = [matches[index + 1], matches[index - 1]].filter(Boolean);
      const isDeleted = await history.deleteEntry(codeId);
      if (isDeleted) moveFocus(...neighbours.map((row) => getRowRef(row.codeId)), placeholderRef);
      return isDeleted;
    },
    [matches, history, moveFocus, getRowRef],
  );

  async function undoDeletion(codeId: string) {
    if (await history.undoDeletion()) moveFocus(getRowRef(codeId), titleRef);
  }

  function cancelClear() {
    setIsConfirmingClear(false);
    moveFocus(clearButtonRef);
  }

  async function clearEntries() {
    setIsConfirmingClear(false);
    setQuery("");
    await history.clearEntries();
    moveFocus(placeholderRef, titleRef);
  }

  function clearSearch() {
    setQuery("");
    moveFocus(countRef);
  }

  function renderRow({ item: record, index }: ListRenderItemInfo<ScanRecord>) {
    const { codeId } = record;
    const hasFailure = failure?.codeId === codeId && isRowFailure(failure);
    return (
      <ListCell
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        failureText={hasFailure ? t(`history.failure.${failure.kind}`) : null}
      >
        {record === deletedRecord ? (
          <DeletedRow productName={record.productName} onUndo={() => void undoDeletion(codeId)} />
        ) : (
          <EntryRow
            record={record}
            isEditing={isEditing}
            controlRef={getRowRef(codeId)}
            onOpen={onOpenEntry}
            onDelete={deleteEntry}
          />
        )}
      </ListCell>
    );
  }

  const editButton = <EditButton isEditing={isEditing} onPress={() => setIsEditing(!isEditing)} />;
  const listHeader = (
    <View style={styles.header}>
      <AppText ref={titleRef} role="heading" variant="title">
        {t("history.title")}
      </AppText>
      <HistoryBanners titleRef={titleRef} />
      {hasEntries && (
        <View style={styles.searchArea}>
          <TextField
            label={t("history.search")}
            icon={Search}
            placeholder={t("history.searchHint")}
            value={query}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setQuery}
            onSubmitEditing={() => moveFocus(countRef, placeholderRef)}
          />
          {matches.length > 0 && (
            <ListToolbar
              matchCount={matches.length}
              editButton={isLargeText && editButton}
              countRef={countRef}
              clearButtonRef={clearButtonRef}
              onClearAll={() => setIsConfirmingClear(true)}
            />
          )}
        </View>
      )}
    </View>
  );
  const placeholder = (
    <View style={styles.placeholder}>
      <ListPlaceholder
        list={list}
        query={query}
        textRef={placeholderRef}
        onClearSearch={clearSearch}
      />
    </View>
  );

  return (
    <FocusScope initialFocusRef={titleRef}>
      <PageLayout
        topBar={<TopBar action={hasEntries && !isLargeText && editButton} />}
        onAccessibilityEscape={navigateBack}
        renderScrollContainer={({ header, contentContainerStyle }) => (
          <FlatList
            data={rows}
            keyExtractor={(record) => `${record === deletedRecord}:${record.codeId}`}
            renderItem={renderRow}
            ListHeaderComponent={
              <>
                {header}
                {listHeader}
              </>
            }
            ListFooterComponent={matches.length === 0 ? placeholder : null}
            ListFooterComponentStyle={FOOTER_STYLE}
            contentContainerStyle={contentContainerStyle}
            initialNumToRender={RENDER_BATCH_SIZE}
            maxToRenderPerBatch={RENDER_BATCH_SIZE}
            windowSize={RENDER_WINDOW_SCREEN_COUNT}
            // TalkBack cannot move to a row that has been detached.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )}
      />
      <ClearAllDialog
        isVisible={isConfirmingClear}
        onConfirm={() => void clearEntries()}
        onCancel={cancelClear}
      />
    </FocusScope>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.lg, paddingTop: theme.spacing.sm },
  searchArea: { gap: theme.spacing.sm },
  placeholder: { flexGrow: 1, paddingTop: theme.spacing.xl },
}));
