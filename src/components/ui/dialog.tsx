import { useEffect, useRef, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View, type Text } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { PressReportContext } from "./focus-scope";
import { useMoveFocus } from "./use-move-focus";

interface DialogProps {
  isVisible: boolean;
  title: string;
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onRequestClose(): void;
  /** The content and its buttons, one of which closes the dialog. */
  children: ReactNode;
}

/** A modal card that scrolls when its content is taller than the space above the keyboard. */
export function Dialog({ isVisible, title, onRequestClose, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isReduceMotionEnabled = useSystemState((system) => system.isReduceMotionEnabled);
  const titleRef = useRef<Text>(null);
  const moveFocus = useMoveFocus();
  useEffect(() => (isVisible ? moveFocus(titleRef) : undefined), [isVisible, moveFocus]);
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isReduceMotionEnabled ? "none" : "fade"}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={styles.scrim(insets.top, insets.bottom, isLargeText)}
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onRequestClose}
        >
          <View style={styles.card}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content(isLargeText)}>
                <AppText ref={titleRef} role="heading" variant="heading">
                  {title}
                </AppText>
                <PressReportContext value={null}>{children}</PressReportContext>
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  scrim: (topInset: number, bottomInset: number, isLargeText: boolean) => ({
    flex: 1,
    justifyContent: "center",
    paddingTop: topInset + theme.spacing.sm,
    paddingBottom: bottomInset + theme.spacing.sm,
    paddingHorizontal: isLargeText ? theme.spacing.xs : theme.spacing.lg,
    backgroundColor: theme.colors.scrim,
  }),
  card: {
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: theme.radius.lg,
    borderWidth: theme.sizes.divider,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.page,
  },
  content: (isLargeText: boolean) => ({
    gap: theme.spacing.lg,
    padding: isLargeText ? theme.spacing.md : theme.spacing.xl,
  }),
}));
