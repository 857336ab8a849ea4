import {
  contactSchema,
  type ContactValues,
  type ParsedContactValues,
} from "@/domain/family/contactSchema";
import { type RecordForm, useRecordForm } from "@/hooks/forms/useRecordForm";
import { saveFormFields } from "@/services/family/writes";
import type { FamilyParamList } from "@/types/navigation/family";

export function useContactEditor({
  contact,
  relation = "other",
}: FamilyParamList["ContactEditor"]): RecordForm<
  ContactValues,
  ParsedContactValues
> {
  return useRecordForm({
    schema: contactSchema,
    defaultValues: {
      name: contact?.name ?? "",
      relation: contact?.relation ?? relation,
      phone: contact?.phone ?? "",
      email: contact?.email ?? "",
      notes: contact?.notes ?? "",
    },
    saveRecord: (context, fields) =>
      saveFormFields(context, "contact", contact, fields),
  });
}
