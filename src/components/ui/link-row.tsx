import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useIsLargeText } from "@/styles/use-large-text";
import { Control } from "./control";
import { Icon } from "./icon";
import { RowLayout } from "./row-layout";

interface LinkRowProps {
  label: string;
  /** The current value of what the row opens. */
  value?: string;
  icon?: LucideIcon;
  onPress(): void;
}

export function LinkRow({ label, value, icon, onPress }: LinkRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Control accessibilityLabel={value ? `${label}, ${value}` : label} onPress={onPress}>
      <RowLayout
        label={label}
        description={value}
        leading={icon && !isLargeText && <Icon icon={icon} />}
        trailing={!isLargeText && <Icon icon={ChevronRight} tone="secondaryText" />}
      />
    </Control>
  );
}
