import { z } from "zod";

import { createNameSchema, longTextSchema } from "@/domain/fieldSchemas";
import type { ImportedFile } from "@/types/files";

const MIN_BIRTH_DATE = "1900-01-01";

export type ChildValues = {
  name: string;
  birthDate: string | null;
  notes: string;
  /** The stored photo. Null once the user removes it. */
  photoAssetId: string | null;
  /** Replaces the stored photo. */
  newPhoto: ImportedFile | null;
};

/** `currentDate` is "yyyy-MM-dd" in the device's zone. */
export function createChildSchema(
  currentDate: string,
): z.ZodType<ChildValues, ChildValues> {
  return z.object({
    name: createNameSchema("Enter a name."),
    birthDate: z
      .string()
      .refine(
        (date) => date <= currentDate,
        "A birth date can't be in the future.",
      )
      .refine((date) => date >= MIN_BIRTH_DATE, "Check the year.")
      .nullable(),
    notes: longTextSchema,
    photoAssetId: z.string().nullable(),
    newPhoto: z.custom<ImportedFile>().nullable(),
  });
}
