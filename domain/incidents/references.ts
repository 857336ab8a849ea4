import type { IncidentFormValues } from "./incidentForm";

/** `isActive` is false for a deleted record or an archived category. */
export type NamedRecord = { id: string; name: string; isActive: boolean };

/** The records that an incident can reference. */
export type IncidentReferences = Record<
  "categories" | "contacts" | "children" | "documents",
  NamedRecord[]
>;

/** An inactive record stays selectable in an incident that already references it. */
export function getSelectableReferences(
  references: IncidentReferences,
  values: IncidentFormValues,
): IncidentReferences {
  const referencedIds = [
    values.categoryId,
    ...values.contactIds,
    ...values.childIds,
    ...values.documentIds,
  ];
  const isSelectable = ({ id, isActive }: NamedRecord): boolean =>
    isActive || referencedIds.includes(id);
  return {
    categories: references.categories.filter(isSelectable),
    contacts: references.contacts.filter(isSelectable),
    children: references.children.filter(isSelectable),
    documents: references.documents.filter(isSelectable),
  };
}

export function listNames(records: NamedRecord[], ids: string[]): string[] {
  return records.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
}

/** Sorts, since a server snapshot lists names in the order of their IDs. */
export function formatNames(names: string[]): string {
  return [...names]
    .sort((first, second) => first.localeCompare(second))
    .join(", ");
}
