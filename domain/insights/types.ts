import type { DateRange } from "@/domain/dates";
import type { IncidentFilter } from "@/domain/incidents/filter";

/** `filter` selects exactly the incidents in `count`. */
export type IncidentGroup = { count: number; filter: IncidentFilter };
export type WeekCount = { week: DateRange; count: number };
export type CategoryGroup = IncidentGroup & {
  name: string;
  colour: string | null;
};
export type SeverityGroup = IncidentGroup & { severity: number };

export type IncidentStatistics = {
  totalCount: number;
  /** These are in `totalCount` and in no week. */
  monthPrecisionCount: number;
  weeks: (IncidentGroup & WeekCount)[];
  categories: CategoryGroup[];
  severities: SeverityGroup[];
  withEvidence: IncidentGroup;
};
