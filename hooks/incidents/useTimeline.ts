import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useDeferredValue, useState } from "react";

import { LOCAL_QUERY_KEY, useWorkspace } from "@/context/WorkspaceContext";
import {
  hasFilterCriteria,
  type IncidentFilter,
} from "@/domain/incidents/filter";
import type { IncidentReferences } from "@/domain/incidents/references";
import type { IncidentSummary } from "@/domain/incidents/summary";
import {
  buildTimelineRows,
  TIMELINE_PAGE_SIZE,
  type TimelineRow,
} from "@/domain/incidents/timelineRows";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useHasSynced } from "@/hooks/sync/useHasSynced";
import { getIncidentReferences } from "@/services/database/queries/incidentReferences";
import {
  countIncidents,
  type IncidentCursor,
  listIncidents,
} from "@/services/database/queries/incidents";
import type { TabParamList } from "@/types/navigation";

type TimelineState = {
  rowsQuery: UseInfiniteQueryResult<TimelineRow[]>;
  references: IncidentReferences | undefined;
  /** `searchText` is undefined while the search field is closed. */
  filter: IncidentFilter;
  /** Null while the filter has no criteria. */
  matchCount: number | null;
  /** Changes with the filter, so that new results start at the top. */
  listKey: string;
  hasSynced: boolean;
  handleFilterChange: (changes: IncidentFilter) => void;
  handleFilterReset: () => void;
  handleEndReached: () => void;
  handleAdd: () => void;
  handleIncidentPress: (incidentId: string) => void;
  handleRecentlyDeletedPress: () => void;
};

function selectRows({ pages }: InfiniteData<IncidentSummary[]>): TimelineRow[] {
  return buildTimelineRows(pages.flat());
}

/** Each navigation that passes `parameters` replaces the whole filter. */
export function useTimeline(
  parameters: TabParamList["Timeline"],
): TimelineState {
  const { database } = useWorkspace();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(parameters?.filter ?? {});
  const [appliedParameters, setAppliedParameters] = useState(parameters);
  if (parameters !== appliedParameters) {
    setAppliedParameters(parameters);
    if (parameters) setFilter(parameters.filter);
  }

  // A query blocks the JS thread, so a keystroke renders before its search runs.
  const deferredFilter = useDeferredValue(filter);
  const rowsQuery = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, "timeline", deferredFilter],
    queryFn: ({ pageParam }: { pageParam: IncidentCursor | undefined }) =>
      listIncidents(database, deferredFilter, {
        limit: TIMELINE_PAGE_SIZE,
        cursor: pageParam,
      }),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.at(TIMELINE_PAGE_SIZE - 1),
    select: selectRows,
    placeholderData: keepPreviousData,
  });
  const { data: references } = useLocalQuery(
    ["incidentReferences"],
    getIncidentReferences,
  );
  const { data: matchCount = null } = useLocalQuery(
    ["timelineMatchCount", deferredFilter],
    () =>
      hasFilterCriteria(deferredFilter)
        ? countIncidents(database, deferredFilter)
        : null,
  );

  return {
    rowsQuery,
    references,
    filter,
    matchCount,
    listKey: JSON.stringify(deferredFilter),
    hasSynced: useHasSynced(),
    handleFilterChange: (changes) =>
      setFilter((current) => ({ ...current, ...changes })),
    handleFilterReset: () => setFilter({}),
    handleEndReached() {
      if (rowsQuery.hasNextPage)
        void rowsQuery.fetchNextPage({ cancelRefetch: false });
    },
    handleAdd: () => navigation.navigate("IncidentEditor"),
    handleIncidentPress: (incidentId) =>
      navigation.navigate("IncidentDetail", { incidentId }),
    handleRecentlyDeletedPress: () => navigation.navigate("RecentlyDeleted"),
  };
}
