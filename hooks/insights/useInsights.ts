import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useActionMenu } from "@/context/ActionMenuContext";
import { type DateRange, toCalendarDate } from "@/domain/dates";
import type {
  IncidentGroup,
  IncidentStatistics,
  WeekCount,
} from "@/domain/insights/types";
import { getWeeksRange, listWeeks } from "@/domain/insights/weeks";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useTimelineNavigation } from "@/hooks/navigation/useTimelineNavigation";
import {
  countMessagesByWeek,
  getIncidentStatistics,
} from "@/services/database/queries/insights";

const PERIODS = [
  { label: "4 weeks", weekCount: 4 },
  { label: "12 weeks", weekCount: 12 },
  { label: "26 weeks", weekCount: 26 },
  { label: "1 year", weekCount: 52 },
  { label: "2 years", weekCount: 104 },
];
const DEFAULT_PERIOD = PERIODS[1];

type InsightsState = {
  query: UseQueryResult<{
    incidents: IncidentStatistics;
    messageWeeks: WeekCount[];
  }>;
  periodLabel: string;
  dateRange: DateRange;
  handleBack: () => void;
  handlePeriodPress: () => void;
  handleGroupPress: (group: IncidentGroup) => void;
};

export function useInsights(): InsightsState {
  const navigation = useAppNavigation();
  const openTimeline = useTimelineNavigation();
  const showActionMenu = useActionMenu();
  const [selectedPeriod, setSelectedPeriod] = useState(DEFAULT_PERIOD);
  const currentDate = toCalendarDate(useCurrentTime());
  const weeks = listWeeks(currentDate, selectedPeriod.weekCount);
  const dateRange = getWeeksRange(weeks);
  const query = useLocalQuery(["insights", dateRange], (database) => ({
    incidents: getIncidentStatistics(database, weeks),
    messageWeeks: countMessagesByWeek(database, weeks),
  }));

  function handlePeriodPress(): void {
    showActionMenu(
      "Show the last",
      PERIODS.map((period) => ({
        label: period.label,
        icon: period === selectedPeriod ? "radiobox-marked" : "radiobox-blank",
        onSelect: () => setSelectedPeriod(period),
      })),
    );
  }

  return {
    query,
    periodLabel: selectedPeriod.label,
    dateRange,
    handleBack: navigation.goBack,
    handlePeriodPress,
    handleGroupPress: ({ filter }) => openTimeline(filter),
  };
}
