import type { ReactNode, Ref } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONTS, RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Field } from "./Field";
import { Text } from "./Text";

type TextFieldProps = Omit<TextInputProps, "maxLength"> & {
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never truncated. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const characterCount = inputProps.value?.length ?? 0;
  const inputColors = {
    color: colors.text,
    backgroundColor: inputProps.multiline
      ? colors.notesBackground
      : colors.surface,
    borderColor: errorMessage ? colors.error : colors.outline,
  };
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      errorMessage={errorMessage}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        returnKeyType={inputProps.multiline ? "default" : "done"}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputColors,
          style,
        ]}
        {...inputProps}
      />
      {characterLimit !== undefined && (
        <Text
          variant="caption"
          color={characterCount > characterLimit ? "error" : "textSecondary"}
          style={styles.counter}
        >
          {characterCount.toLocaleString()} / {characterLimit.toLocaleString()}
        </Text>
      )}
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  counter: { textAlign: "right" },
});
