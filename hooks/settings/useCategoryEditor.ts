import { useState } from "react";

import { useWorkspace } from "@/context/WorkspaceContext";
import {
  type CategoryValues,
  createCategorySchema,
  suggestCategoryColor,
} from "@/domain/settings/categories";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { listCategories } from "@/services/database/queries/categories";
import { saveFormFields } from "@/services/family/writes";
import type { SettingsParamList } from "@/types/navigation/settings";

export function useCategoryEditor({
  category,
}: SettingsParamList["CategoryEditor"]): RecordForm<CategoryValues> {
  const { database } = useWorkspace();
  const [categories] = useState(() => listCategories(database));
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
