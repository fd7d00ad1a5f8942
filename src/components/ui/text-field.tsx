import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { StyleSheet, withUnistyles } from "react-native-unistyles";
import { useSystemState } from "@/services/services-context";
import { getFontWeight } from "@/styles/typography";
import { AppText } from "./app-text";

const ThemedTextInput = withUnistyles(TextInput, (theme) => ({
  keyboardAppearance: theme.colorScheme,
  cursorColor: theme.colors.accent,
}));

interface TextFieldProps extends Omit<TextInputProps, "style" | "placeholder"> {
  /** Shown above the field, and its accessibility label. */
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isBoldTextEnabled = useSystemState((system) => system.isBoldTextEnabled);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="strong" tone="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <ThemedTextInput
        accessibilityLabel={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input(isFocused, isBoldTextEnabled, inputProps.multiline === true)}
        {...inputProps}
      />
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
  input: (isFocused: boolean, isBoldTextEnabled: boolean, isMultiline: boolean) => ({
    minHeight: isMultiline ? 2 * theme.sizes.target : theme.sizes.target,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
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
