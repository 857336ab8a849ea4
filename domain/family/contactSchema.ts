import { z } from "zod";

import {
  createNameSchema,
  emailSchema,
  longTextSchema,
  shortTextSchema,
} from "@/domain/fieldSchemas";

import { CONTACT_RELATIONS } from "./contacts";

function convertEmptyToNull(text: string): string | null {
  return text === "" ? null : text;
}

export const contactSchema = z.object({
  name: createNameSchema("Enter a name."),
  relation: z.enum(CONTACT_RELATIONS),
  phone: shortTextSchema.transform(convertEmptyToNull),
  email: z
    .string()
    .trim()
    .transform(convertEmptyToNull)
    .pipe(emailSchema.nullable()),
  notes: longTextSchema,
});

export type ContactValues = z.input<typeof contactSchema>;
export type ParsedContactValues = z.output<typeof contactSchema>;
