import { Control } from "./control";
import { RowLayout } from "./row-layout";
import { ToggleIndicator, type ToggleRole } from "./toggle-indicator";

interface ToggleRowProps {
  role: ToggleRole;
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row and its switch, checkbox or radio button, as one control. */
export function ToggleRow({ role, label, description, isOn, onChange }: ToggleRowProps) {
  return (
    <Control
      role={role}
      aria-checked={isOn}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout
        label={label}
        description={description}
        trailing={<ToggleIndicator role={role} isOn={isOn} />}
      />
    </Control>
  );
}
