import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { Platform, View } from "react-native";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { SIZES, SPACING, type ThemeColors } from "@/styles/themes";
import { getTextScale, TYPOGRAPHY } from "@/styles/typography";
import { useIsLargeText } from "@/styles/use-large-text";
import { Control } from "./control";
import { Icon } from "./icon";
import { RowLayout } from "./row-layout";

const DROPDOWN_WIDTH = 172;

interface PickerOption<Value extends string> {
  value: Value;
  label: string;
}

interface PickerRowProps<Value extends string> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface PlatformPickerProps extends Omit<PickerRowProps<string>, "onChange"> {
  onSelectIndex(index: number): void;
  colors: ThemeColors;
  fontSize: number;
}

function UnthemedPicker(props: PlatformPickerProps) {
  const { label, options, value, onSelectIndex, colors, fontSize } = props;
  // The iOS wheel does not apply the system font scale itself.
  const wheelScale = useSystemState((system) => getTextScale("picker", system.fontScale));
  const textStyle = { color: colors.text, backgroundColor: colors.card, fontSize };
  return (
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(_, index) => onSelectIndex(index)}
      dropdownIconColor={colors.text}
      style={{ ...textStyle, minHeight: SIZES.target, borderWidth: 0 }}
      itemStyle={{ color: colors.text, fontSize: TYPOGRAPHY.picker.fontSize * wheelScale }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} style={textStyle} />
      ))}
    </Picker>
  );
}

const PlatformPicker = withUnistyles(UnthemedPicker, (theme) => ({
  colors: theme.colors,
  fontSize: theme.typography.picker.fontSize,
}));

/** A row with the platform's picker: a wheel that the row expands on iOS, else a dropdown. */
export function PickerRow<Value extends string>({ onChange, ...props }: PickerRowProps<Value>) {
  const { label, options, value } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const isLargeText = useIsLargeText();
  const picker = (
    <PlatformPicker {...props} onSelectIndex={(index) => onChange(options[index].value)} />
  );

  if (Platform.OS !== "ios") {
    const dropdown = <View style={styles.dropdown(isLargeText)}>{picker}</View>;
    return <RowLayout label={label} isTextHidden trailing={dropdown} />;
  }

  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Control
        accessibilityLabel={`${label}, ${valueLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowLayout
          label={label}
          description={valueLabel}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="secondaryText" />}
        />
      </Control>
      {isExpanded && picker}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  dropdown: (isLargeText: boolean) => ({
    width: isLargeText ? "100%" : DROPDOWN_WIDTH,
    paddingHorizontal: SPACING.sm,
    overflow: "hidden",
    borderRadius: theme.radius.md,
    borderWidth: theme.sizes.controlBorder,
    borderColor: theme.colors.controlBorder,
  }),
}));
