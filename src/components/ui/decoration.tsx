import { View, type ViewProps } from "react-native";

/** Hides its content from screen readers and lets touches through. */
export function Decoration(props: ViewProps) {
  return <View aria-hidden pointerEvents="none" {...props} />;
}
