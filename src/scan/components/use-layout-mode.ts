import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSystemState } from "@/services/services-context";
import { useIsLargeText } from "@/styles/use-large-text";

/** The safe area, divided by the font scale, in which both panels fit with a product and a warning. */
const MIN_OVERLAY_SIZE = { width: 345, height: 640 } as const;

/** The picture's share of the safe area in the scrolling layout, at font scale 1. */
const PICTURE_STRIP_SHARE = 0.3;

export type LayoutMode = { kind: "overlay" } | { kind: "scrolling"; pictureHeight: number };

export function useLayoutMode(): LayoutMode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const fontScale = useSystemState((system) => system.fontScale);
  const scaledHeight = (height - insets.top - insets.bottom) / fontScale;
  const doPanelsFit =
    width / fontScale >= MIN_OVERLAY_SIZE.width && scaledHeight >= MIN_OVERLAY_SIZE.height;
  if (doPanelsFit && !isLargeText) return { kind: "overlay" };
  return { kind: "scrolling", pictureHeight: scaledHeight * PICTURE_STRIP_SHARE };
}
