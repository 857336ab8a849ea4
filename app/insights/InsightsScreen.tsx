import type { ReactNode } from "react";

import { ScheduleSummarySection } from "@/app/calendar/ScheduleSummarySection";
import { Chip } from "@/components/Chip";
import { IncidentSections } from "@/components/insights/IncidentSections";
import { WeeklyChart } from "@/components/insights/WeeklyChart";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { useInsights } from "@/hooks/insights/useInsights";

export function InsightsScreen(): ReactNode {
  const {
    query,
    periodLabel,
    dateRange,
    handleBack,
    handlePeriodPress,
    handleGroupPress,
  } = useInsights();
  return (
    <Screen
      title="Insights"
      onBack={handleBack}
      actions={
        <Chip
          label={periodLabel}
          accessibilityLabel={`Period: ${periodLabel}`}
          trailingIcon="menu-down"
          onPress={handlePeriodPress}
        />
      }
    >
      <QueryContent query={query}>
        {({ incidents, messageWeeks }) => (
          <ScrollContent>
            <IncidentSections
              statistics={incidents}
              onGroupPress={handleGroupPress}
            />
            <Section title="Messages per week">
              <WeeklyChart
                bars={messageWeeks}
                unit="message"
                caption="Sent and received"
              />
            </Section>
            <ScheduleSummarySection dateRange={dateRange} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
