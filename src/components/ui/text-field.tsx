import type { LucideIcon } from "lucide-react-native";
import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { getFontWeight } from "@/styles/typography";
import { useIsLargeText } from "@/styles/use-large-text";
import { AppText } from "./app-text";
import { Decoration } from "./decoration";
import { Icon } from "./icon";

const ThemedTextInput = withUnistyles(TextInput, (theme) => ({
  keyboardAppearance: theme.colorScheme,
  cursorColor: theme.colors.accent,
  placeholderTextColor: theme.colors.secondaryText,
}));

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  /** Shown above the field, and its accessibility label. */
  label: string;
  /** Omitted in the large-text layout, like `placeholder`, which cannot wrap. */
  icon?: LucideIcon;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, placeholder, error, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isBoldTextEnabled = useSystemState((system) => system.isBoldTextEnabled);
  const isLargeText = useIsLargeText();
  const hasIcon = icon !== undefined && !isLargeText;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="strong" tone="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View>
        <ThemedTextInput
          placeholder={isLargeText ? undefined : placeholder}
          accessibilityLabel={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input(isFocused, isBoldTextEnabled, inputProps.multiline === true, hasIcon)}
          {...inputProps}
        />
        {hasIcon && (
          <Decoration style={styles.icon}>
            <Icon icon={icon} tone="secondaryText" />
          </Decoration>
        )}
      </View>
      {error ? (
        <AppText variant="strong" tone="warning">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.spacing.sm },
  label: { paddingHorizontal: theme.spacing.xs },
  icon: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    width: theme.sizes.target,
    alignItems: "center",
    justifyContent: "center",
  },
  input: (
    isFocused: boolean,
    isBoldTextEnabled: boolean,
    isMultiline: boolean,
    hasIcon: boolean,
  ) => ({
    minHeight: isMultiline ? 2 * theme.sizes.target : theme.sizes.target,
    paddingVertical: theme.spacing.md,
    paddingLeft: hasIcon ? theme.sizes.target : theme.spacing.lg,
    paddingRight: theme.spacing.lg,
    borderRadius: theme.radius.lg,
    borderWidth: theme.sizes.controlBorder,
    borderColor: isFocused ? theme.colors.accent : theme.colors.controlBorder,
    backgroundColor: theme.colors.page,
    color: theme.colors.text,
    fontSize: theme.typography.body.fontSize,
    fontWeight: getFontWeight("body", isBoldTextEnabled),
    textAlignVertical: isMultiline ? "top" : "center",
  }),
}));
