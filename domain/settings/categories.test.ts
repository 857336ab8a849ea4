import type { Category } from "@/types/records";

import {
  CATEGORY_COLORS,
  type CategoryValues,
  createCategorySchema,
  suggestCategoryColor,
} from "./categories";

function buildCategory(id: string, name: string, archived = false): Category {
  const createdAt = "2026-01-01T00:00:00Z";
  return {
    id,
    name,
    archived,
    colour: CATEGORY_COLORS[0].value,
    syncVersion: 0,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  };
}

const SCHOOL = buildCategory("1", "École trip");
const ARCHIVED = buildCategory("2", "Court", true);

function getErrorMessage(
  values: Partial<CategoryValues>,
  editedCategory?: Category,
  categories = [SCHOOL, ARCHIVED],
) {
  return createCategorySchema(categories, editedCategory).safeParse({
    ...SCHOOL,
    ...values,
  }).error?.issues[0].message;
}

test.each([
  ["  ", "Enter a name."],
  ["x".repeat(41), "Use 40 characters or fewer."],
  [" éCOLE  TRIP ", "You already have a category with this name."],
  ["E\u0301cole trip", "You already have a category with this name."],
  ["court", "An archived category has this name. Unarchive it instead."],
])("the new name %j is rejected", (name, expectedMessage) => {
  expect(getErrorMessage({ name })).toBe(expectedMessage);
});

test("a name of 40 characters is accepted", () => {
  expect(getErrorMessage({ name: "x".repeat(40) })).toBeUndefined();
});

test("a category can change the case of its own name", () => {
  expect(getErrorMessage({ name: "École Trip" }, SCHOOL)).toBeUndefined();
});

test("a category that another device duplicated can be archived", () => {
  const categories = [SCHOOL, buildCategory("3", SCHOOL.name)];

  expect(
    getErrorMessage({ archived: true }, SCHOOL, categories),
  ).toBeUndefined();
});

test("the last active category cannot be archived", () => {
  expect(getErrorMessage({ archived: true }, SCHOOL)).toBe(
    "Keep at least one category for new incidents.",
  );
});

test("a new category starts with an unused color", () => {
  expect(suggestCategoryColor([SCHOOL])).toBe(CATEGORY_COLORS[1].value);
});
