import { SEVERITY_LEVELS } from "@/constants/severity";

import type { IncidentReferences } from "./references";
import { formatSeverity } from "./summary";

/** A filter criterion that matches any of its selected options. */
export type ListCriterion = {
  name:
    "categoryIds" | "severities" | "childIds" | "contactIds" | "documentIds";
  label: string;
  options: { id: string | number; name: string }[];
};

export function getListCriteria({
  categories,
  children,
  contacts,
  documents,
}: IncidentReferences): ListCriterion[] {
  const criteria: ListCriterion[] = [
    { name: "categoryIds", label: "Category", options: categories },
    {
      name: "severities",
      label: "Severity",
      options: SEVERITY_LEVELS.map((id) => ({ id, name: formatSeverity(id) })),
    },
    { name: "childIds", label: "Child", options: children },
    { name: "contactIds", label: "Person", options: contacts },
  ];
  if (documents.length > 0)
    criteria.push({
      name: "documentIds",
      label: "Document",
      options: documents,
    });
  return criteria;
}

/** Returns text such as "Health +2", or undefined when nothing is selected. */
export function describeSelection(
  { label, options }: ListCriterion,
  selectedIds: (string | number)[] = [],
): string | undefined {
  if (selectedIds.length === 0) return undefined;
  const firstName =
    options.find(({ id }) => selectedIds.includes(id))?.name ?? label;
  return selectedIds.length === 1
    ? firstName
    : `${firstName} +${selectedIds.length - 1}`;
}
