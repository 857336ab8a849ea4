import { z } from "zod";

import {
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  MAX_TEXT_LENGTH,
} from "@/constants/limits";

function describeMaxLength(maxLength: number): string {
  return `Use ${maxLength.toLocaleString()} characters or fewer.`;
}

export function createNameSchema(
  requiredMessage: string,
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, describeMaxLength(maxLength));
}

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_SHORT_TEXT_LENGTH, describeMaxLength(MAX_SHORT_TEXT_LENGTH));

export const longTextSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, describeMaxLength(MAX_TEXT_LENGTH));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email("Enter an email address like name@example.com."));

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.normalize("NFKC").replace(/\D/g, ""))
  .length(8, "Enter the 8 digits from the email.");
