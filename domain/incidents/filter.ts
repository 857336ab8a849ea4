import type { DateRange } from "@/domain/dates";

/** An omitted or empty criterion matches every incident. */
export type IncidentFilter = {
  /** In the device's zone. A day- or month-precision incident matches when its stated period overlaps the range. */
  dateRange?: DateRange;
  excludesMonthPrecision?: boolean;
  categoryIds?: string[];
  severities?: number[];
  childIds?: string[];
  contactIds?: string[];
  documentIds?: string[];
  hasEvidence?: boolean;
  searchText?: string;
};

export function hasFilterCriteria({
  searchText = "",
  excludesMonthPrecision = false,
  ...criteria
}: IncidentFilter): boolean {
  return (
    searchText.trim() !== "" ||
    excludesMonthPrecision ||
    Object.values(criteria).some((value) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined,
    )
  );
}
