import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SPACING } from "@/styles/themes";
import { useLayoutMode } from "./use-layout-mode";

/** Room for the direction arrow and its margins. */
const MIN_PICTURE_HEIGHT = 108;

/** Keeps a control under the thumb when text above it changes, except at the very top. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SPACING.lg };

interface ScanLayoutProps {
  picture: ReactNode;
  /** Fills the visible part of the picture, to receive taps. */
  tapArea: ReactNode;
  arrow: ReactNode;
  navigation: ReactNode;
  status: ReactNode;
  results: ReactNode;
  mainAction: ReactNode;
  controls: ReactNode;
  torch: ReactNode;
  scrollRef: Ref<ScrollView>;
}

/** The picture fills the screen, between two opaque panels. The lower one grows upwards. */
function OverlayLayout(props: ScanLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {props.picture}
      <View style={styles.topPanel(insets.top)}>
        {props.navigation}
        {props.status}
      </View>
      <View style={styles.pictureArea}>
        {props.tapArea}
        {props.arrow}
        <View style={styles.torch}>{props.torch}</View>
      </View>
      <View style={styles.bottomPanel(insets.bottom)}>
        <ScrollView ref={props.scrollRef} style={styles.results} alwaysBounceVertical={false}>
          {props.results}
        </ScrollView>
        {props.mainAction}
        {props.controls}
      </View>
    </View>
  );
}

/** For large text and small screens: a strip of picture, above everything else in one list. */
function ScrollingLayout({ pictureHeight, ...props }: ScanLayoutProps & { pictureHeight: number }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, styles.insetPage(insets.top)]}>
      <View style={styles.pictureStrip(pictureHeight)}>
        {props.picture}
        {props.tapArea}
        {props.arrow}
      </View>
      <ScrollView
        ref={props.scrollRef}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl }}
      >
        {props.mainAction}
        {props.results}
        {props.status}
        <View style={styles.controlList}>
          {props.controls}
          {props.torch}
          {props.navigation}
        </View>
      </ScrollView>
    </View>
  );
}

export function ScanLayout(props: ScanLayoutProps) {
  const mode = useLayoutMode();
  if (mode.kind === "overlay") return <OverlayLayout {...props} />;
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, mode.pictureHeight);
  return <ScrollingLayout {...props} pictureHeight={pictureHeight} />;
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
  insetPage: (topInset: number) => ({ paddingTop: topInset }),
  topPanel: (topInset: number) => ({
    paddingTop: topInset,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.lg,
    borderBottomLeftRadius: theme.radius.pill,
    borderBottomRightRadius: theme.radius.pill,
    backgroundColor: theme.colors.page,
  }),
  pictureArea: {
    flexGrow: 1,
    flexBasis: MIN_PICTURE_HEIGHT,
    alignItems: "center",
    paddingTop: theme.spacing.sm,
  },
  torch: { position: "absolute", top: theme.spacing.md, right: theme.spacing.lg },
  bottomPanel: (bottomInset: number) => ({
    flexShrink: 1,
    paddingTop: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: Math.max(bottomInset, theme.spacing.sm),
    borderTopLeftRadius: theme.radius.pill,
    borderTopRightRadius: theme.radius.pill,
    backgroundColor: theme.colors.page,
  }),
  results: { flexGrow: 0 },
  pictureStrip: (height: number) => ({ height, alignItems: "center", justifyContent: "center" }),
  controlList: { gap: theme.spacing.md, paddingTop: theme.spacing.xl },
}));
