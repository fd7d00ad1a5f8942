import type { LucideIcon } from "lucide-react-native";
import { withUnistyles } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { SIZES, type ThemeColors, type Tone } from "@/styles/themes";
import { Decoration } from "./decoration";

/** Icons grow less than text, which needs the width. */
const MAX_ICON_SCALE = 1.6;

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

function UnthemedIcon({
  icon: Glyph,
  tone = "text",
  size = SIZES.icon,
  colors,
}: IconProps & { colors: ThemeColors }) {
  const scale = useSystemState((system) => Math.max(1, Math.min(system.fontScale, MAX_ICON_SCALE)));
  const isBoldTextEnabled = useSystemState((system) => system.isBoldTextEnabled);
  return (
    <Decoration>
      <Glyph color={colors[tone]} size={size * scale} strokeWidth={isBoldTextEnabled ? 2.6 : 2} />
    </Decoration>
  );
}

const ThemedIcon = withUnistyles(UnthemedIcon, (theme) => ({ colors: theme.colors }));

/** Always decorative: the text beside it carries the meaning. */
export function Icon(props: IconProps) {
  return <ThemedIcon {...props} />;
}
