import { SEVERITY_STYLES } from "@/constants/severity";
import type { Incident } from "@/types/records";

/** Shown when an incident has been pulled before its category. */
export const UNKNOWN_CATEGORY_NAME = "Incident";

/** An incident as lists show it. */
export type IncidentSummary = Incident & {
  categoryName: string;
  attachmentCount: number;
  /** The least advanced state among the incident's mutations and uploads. */
  syncState: "failed" | "pending" | "done";
};

export function formatSeverity(severity: number): string {
  return `${severity} ${SEVERITY_STYLES[severity].label}`;
}
