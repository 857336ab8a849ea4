import type { ReactNode } from "react";

import { TotalRow } from "@/components/calendar/TotalRow";
import { QueryContent } from "@/components/QueryContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { needsResponsibleParent } from "@/domain/calendar/formSchemas";
import { OUTCOME_LABELS } from "@/domain/calendar/labels";
import { countNights } from "@/domain/calendar/overnights";
import type { DateRange } from "@/domain/dates";
import { formatCount } from "@/domain/formatting";
import { listOptions } from "@/domain/listOptions";
import {
  type ScheduleSummary,
  useScheduleSummary,
} from "@/hooks/calendar/useScheduleSummary";

function OutcomeSection({
  totals,
  totalsByParent: { owner, coparent },
}: ScheduleSummary): ReactNode {
  return (
    <Section title="Handovers and visits">
      <TotalRow label="Planned" value={totals.plannedCount} />
      {listOptions(OUTCOME_LABELS).map(({ id, name }) => (
        <TotalRow
          key={id}
          label={name}
          value={totals.outcomeCounts[id]}
          description={
            needsResponsibleParent(id) && totals.outcomeCounts[id] > 0
              ? `You ${owner.outcomeCounts[id]}, co-parent ${coparent.outcomeCounts[id]}`
              : undefined
          }
        />
      ))}
      <TotalRow label="Not recorded" value={totals.notRecordedCount} />
      {totals.averageLatenessMinutes !== null && (
        <TotalRow
          label="Average lateness"
          value={formatCount(totals.averageLatenessMinutes, "minute")}
        />
      )}
    </Section>
  );
}

export function ScheduleSummarySection({
  dateRange,
}: {
  dateRange: DateRange;
}): ReactNode {
  const query = useScheduleSummary(dateRange);
  return (
    <QueryContent query={query}>
      {(summary) => (
        <>
          {summary.totals.plannedCount > 0 && <OutcomeSection {...summary} />}
          {summary.overnightPlans.map((plan) => (
            <Section key={plan.childIds.join()} title="Planned overnights">
              {plan.childNames.length > 0 && (
                <Text color="textSecondary">{plan.childNames.join(", ")}</Text>
              )}
              <TotalRow label="With you" value={countNights(plan, "owner")} />
              <TotalRow
                label="With co-parent"
                value={countNights(plan, "coparent")}
              />
            </Section>
          ))}
        </>
      )}
    </QueryContent>
  );
}
