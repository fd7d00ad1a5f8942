import CircleStop from "lucide-react-native/icons/circle-stop";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ButtonGroup } from "@/components/ui/button-group";
import { useHistory } from "@/history/history-context";
import type { ResolvedProduct } from "@/history/product-resolution";
import { RefreshButton, RefreshStatus } from "@/history/refresh-controls";
import { useSetting } from "@/settings/settings-context";
import { NoteEditor } from "./note-editor";
import type { ReadAll } from "./use-read-all";
import { useRefresh } from "./use-refresh";

interface DetailsActionsProps {
  resolved: ResolvedProduct;
  readAll: ReadAll;
  sectionJump: ReactNode;
}

export function DetailsActions({ resolved, readAll, sectionJump }: DetailsActionsProps) {
  const { t } = useTranslation();
  const { codeId } = resolved.code;
  const keepHistory = useSetting("keepHistory");
  const failure = useStore(useHistory().status, (status) => status.failure);
  const { refreshState, refreshProduct } = useRefresh(codeId);
  // Fixed at opening, so that the button keeps focus when Refresh replaces the saved copy.
  const [hasRefresh] = useState(resolved.isSavedCopy);
  const hasNoteEditor = keepHistory && resolved.conflictingHost === null;

  const readAllButton = (
    <Button
      variant="accent"
      icon={readAll.isReading ? CircleStop : Volume2}
      label={t(readAll.isReading ? "details.stop" : "details.readAll")}
      onPress={readAll.toggleReading}
    />
  );
  return (
    <View style={styles.actions}>
      {hasRefresh && readAllButton}
      <ButtonGroup>
        {!hasRefresh && readAllButton}
        {sectionJump}
        {hasNoteEditor && <NoteEditor codeId={codeId} note={resolved.note} />}
        {hasRefresh && <RefreshButton state={refreshState} onPress={refreshProduct} />}
      </ButtonGroup>
      <RefreshStatus state={refreshState} />
      {failure?.codeId === codeId && (
        <Banner severity="warning" text={t(`history.failure.${failure.kind}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ actions: { gap: theme.spacing.md } }));
