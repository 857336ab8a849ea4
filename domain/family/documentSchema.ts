import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { createNameSchema } from "@/domain/fieldSchemas";
import type { ImportedFile } from "@/types/files";

/** A saved document keeps its file, so that an incident always cites the same content. */
export const savedDocumentSchema = z.object({
  title: createNameSchema("Enter a title."),
  childId: z.string().nullable(),
  newFile: z.custom<ImportedFile>().nullable(),
});

export const newDocumentSchema = savedDocumentSchema.refine(
  ({ newFile }) => newFile !== null,
  {
    path: ["newFile"],
    message: "Choose a file.",
  },
);

export type DocumentValues = z.input<typeof savedDocumentSchema>;

export function suggestDocumentTitle(fileName: string): string {
  const words = fileName
    .replace(/\.\w{1,5}$/, "")
    .replace(/[\s_]+/g, " ")
    .trim();
  return Array.from(words).slice(0, MAX_NAME_LENGTH).join("");
}
