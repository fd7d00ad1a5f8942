import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SPACING } from "@/styles/themes";
import { useIsLargeText } from "@/styles/use-large-text";

/** The parts of a page that its scrolling container must place before and after its content. */
interface ScrollSlots {
  header: ReactNode;
  footer: ReactNode;
  contentContainerStyle: ViewStyle;
}

interface PageLayoutProps {
  topBar?: ReactNode;
  footer?: ReactNode;
  onAccessibilityEscape?(): void;
  renderScrollContainer(slots: ScrollSlots): ReactNode;
}

/**
 * A page between the safe-area insets. The top bar and footer are fixed, except in the large-text
 * layout, where they join the scrolling content.
 */
export function PageLayout(props: PageLayoutProps) {
  const { topBar, footer, onAccessibilityEscape, renderScrollContainer } = props;
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasFixedFooter = Boolean(footer) && !isLargeText;
  const paddingBottom = SPACING.xl + (hasFixedFooter ? 0 : insets.bottom);

  return (
    <View
      style={styles.page(insets.top)}
      // The escape gesture travels up native views, and a flattened view has no native children.
      collapsable={false}
      onAccessibilityEscape={onAccessibilityEscape}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!isLargeText && <View style={styles.fixedTopBar}>{topBar}</View>}
        {renderScrollContainer({
          header: isLargeText && topBar,
          footer: isLargeText && footer ? <View style={styles.inlineFooter}>{footer}</View> : null,
          contentContainerStyle: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom },
        })}
        {hasFixedFooter && <View style={styles.fixedFooter(insets.bottom)}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollPageProps extends Omit<PageLayoutProps, "renderScrollContainer"> {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Receives the view that scrolls. A position relative to it is a scroll offset. */
  scrollContentRef?: Ref<View>;
}

export function ScrollPage({
  children,
  scrollRef,
  scrollContentRef,
  ...layoutProps
}: ScrollPageProps) {
  return (
    <PageLayout
      {...layoutProps}
      renderScrollContainer={({ header, footer, contentContainerStyle }) => (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={contentContainerStyle}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={scrollContentRef} collapsable={false} style={styles.scrollContent}>
            {header}
            <View style={styles.content}>{children}</View>
            {footer}
          </View>
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  page: (topInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    backgroundColor: theme.colors.page,
  }),
  fill: { flex: 1 },
  fixedTopBar: { paddingHorizontal: theme.spacing.lg },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: theme.spacing.xl, paddingTop: theme.spacing.sm },
  inlineFooter: { gap: theme.spacing.md, marginTop: theme.spacing.xl },
  fixedFooter: (bottomInset: number) => ({
    gap: theme.spacing.md,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: bottomInset + theme.spacing.md,
    borderTopWidth: theme.sizes.divider,
    borderTopColor: theme.colors.divider,
  }),
}));
