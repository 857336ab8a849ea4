import { z } from "zod";

import { createNameSchema } from "@/domain/fieldSchemas";
import type { Category } from "@/types/records";

const MAX_CATEGORY_NAME_LENGTH = 40;

/** Includes the colors of the server's default categories. */
export const CATEGORY_COLORS = [
  { name: "Blue", value: "#256A99" },
  { name: "Teal", value: "#1F6F6B" },
  { name: "Green", value: "#47704A" },
  { name: "Olive", value: "#6F6A1C" },
  { name: "Amber", value: "#96590A" },
  { name: "Orange", value: "#B0401A" },
  { name: "Red", value: "#8E1B2C" },
  { name: "Pink", value: "#A23B72" },
  { name: "Purple", value: "#6A4C93" },
  { name: "Grey", value: "#4E5F54" },
];

export type CategoryValues = Pick<Category, "name" | "colour" | "archived">;

export function normalizeCategoryName(name: string): string {
  return name.normalize("NFKC").toUpperCase().replace(/\s+/g, " ").trim();
}

export function suggestCategoryColor(categories: Category[]): string {
  const unusedColor = CATEGORY_COLORS.find(({ value }) =>
    categories.every(({ colour }) => colour !== value),
  );
  return (unusedColor ?? CATEGORY_COLORS[0]).value;
}

/** `editedCategory` is one of `categories`, or undefined for a new one. */
export function createCategorySchema(
  categories: Category[],
  editedCategory: Category | undefined,
): z.ZodType<CategoryValues, CategoryValues> {
  const otherCategories = categories.filter(
    ({ id }) => id !== editedCategory?.id,
  );
  const isLastActive =
    editedCategory?.archived === false &&
    otherCategories.every(({ archived }) => archived);

  return z.object({
    name: createNameSchema(
      "Enter a name.",
      MAX_CATEGORY_NAME_LENGTH,
    ).superRefine((name, context) => {
      // Two offline devices can create the same name, and both categories must stay editable.
      if (name === editedCategory?.name) return;
      const duplicate = otherCategories.find(
        (category) =>
          normalizeCategoryName(category.name) === normalizeCategoryName(name),
      );
      if (!duplicate) return;
      context.addIssue(
        duplicate.archived
          ? "An archived category has this name. Unarchive it instead."
          : "You already have a category with this name.",
      );
    }),
    colour: z.string(),
    archived: z
      .boolean()
      .refine(
        (archived) => !(archived && isLastActive),
        "Keep at least one category for new incidents.",
      ),
  });
}
