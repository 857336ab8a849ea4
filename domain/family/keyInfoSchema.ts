import { z } from "zod";

import { createNameSchema, longTextSchema } from "@/domain/fieldSchemas";

export const keyInfoSchema = z.object({
  label: createNameSchema("Enter a label."),
  value: longTextSchema.trim().min(1, "Enter the details."),
  childId: z.string().nullable(),
});

export type KeyInfoValues = z.input<typeof keyInfoSchema>;
