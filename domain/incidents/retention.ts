import { addDays } from "date-fns";

import { RETENTION_DAYS } from "@/constants/limits";
import { formatDate } from "@/domain/formatting";

export function describePurgeDate(deletedAt: string): string {
  return `Will be deleted for good on ${formatDate(addDays(deletedAt, RETENTION_DAYS), "date")}.`;
}
