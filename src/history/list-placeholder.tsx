import HistoryIcon from "lucide-react-native/icons/history";
import Hourglass from "lucide-react-native/icons/hourglass";
import SearchX from "lucide-react-native/icons/search-x";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import type { Text } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useHistory } from "./history-context";
import type { HistoryList } from "./use-history-list";

interface ListPlaceholderProps {
  list: HistoryList;
  query: string;
  textRef: Ref<Text>;
  onClearSearch(): void;
}

/** Says why the list has no entry to show. */
export function ListPlaceholder({ list, query, textRef, onClearSearch }: ListPlaceholderProps) {
  const { t } = useTranslation();
  const hasLoadFailed = useStore(useHistory().records, ({ loadStatus }) => loadStatus === "failed");
  if (list.isLoading) return <EmptyState icon={Hourglass} text={t("history.loading")} />;
  if (list.entryCount > 0) {
    return (
      <EmptyState
        icon={SearchX}
        text={t("history.noMatch", { query: query.trim() })}
        focusRef={textRef}
        action={<Button label={t("history.clearSearch")} onPress={onClearSearch} />}
      />
    );
  }
  // After a failed load, History is not known to be empty.
  if (hasLoadFailed) return null;
  return <EmptyState icon={HistoryIcon} text={t("history.empty")} focusRef={textRef} />;
}
