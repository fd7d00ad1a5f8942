import Hourglass from "lucide-react-native/icons/hourglass";
import { ActivityIndicator } from "react-native";
import { withUnistyles } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { SIZES } from "@/styles/themes";
import { Decoration } from "./decoration";
import { Icon } from "./icon";

const ThemedIndicator = withUnistyles(ActivityIndicator, (theme) => ({ color: theme.colors.text }));
const ICON_BOX = { width: SIZES.icon, height: SIZES.icon, justifyContent: "center" } as const;

/** Decorative: the text beside it says what is in progress. */
export function Spinner() {
  const isReduceMotionEnabled = useSystemState((system) => system.isReduceMotionEnabled);
  if (isReduceMotionEnabled) return <Icon icon={Hourglass} />;
  return (
    <Decoration style={ICON_BOX}>
      <ThemedIndicator />
    </Decoration>
  );
}
