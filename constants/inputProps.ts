import type { TextInputProps } from "react-native";

export const EMAIL_INPUT_PROPS = {
  placeholder: "name@example.com",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_CODE_INPUT_PROPS = {
  inputMode: "numeric",
  autoComplete: "one-time-code",
  autoFocus: true,
} satisfies TextInputProps;
