import {
  type CategoryValues,
  createCategorySchema,
  suggestCategoryColor,
} from "@/domain/settings/categories";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { saveFormFields } from "@/services/family/writes";
import type { SettingsParamList } from "@/types/navigation/settings";

export function useCategoryEditor({
  categories,
  category,
}: SettingsParamList["CategoryEditor"]): RecordForm<CategoryValues> {
  return useRecordForm({
    schema: createCategorySchema(categories, category),
    defaultValues: {
      name: category?.name ?? "",
      colour: category?.colour ?? suggestCategoryColor(categories),
      archived: category?.archived ?? false,
    },
    saveRecord: (context, fields) =>
      saveFormFields(context, "category", category, fields),
  });
}
