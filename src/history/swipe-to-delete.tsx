import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "@/components/ui/app-text";
import { Decoration } from "@/components/ui/decoration";
import { Icon } from "@/components/ui/icon";

function DeletePanel() {
  const { t } = useTranslation();
  return (
    <Decoration style={styles.panel}>
      <Icon icon={Trash} tone="onWarning" />
      <AppText variant="strong" tone="onWarning">
        {t("history.delete")}
      </AppText>
    </Decoration>
  );
}

function renderDeletePanel() {
  return <DeletePanel />;
}

interface SwipeToDeleteProps {
  /** Resolves with whether the entry was deleted. If not, the row slides back. */
  onDelete(): Promise<boolean>;
  onSlidingChange(isSliding: boolean): void;
  children: ReactNode;
}

/** Deletes after a leftward swipe across half of the row. */
export function SwipeToDelete({ onDelete, onSlidingChange, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleSwipe() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeletePanel}
      onSwipeableOpenStartDrag={() => onSlidingChange(true)}
      onSwipeableClose={() => onSlidingChange(false)}
      onSwipeableWillOpen={() => void handleSwipe()}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.warning,
  },
}));
