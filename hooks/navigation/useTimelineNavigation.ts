import type { IncidentFilter } from "@/domain/incidents/filter";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";

/** Returns a function that opens the Timeline tab with `filter`. */
export function useTimelineNavigation(): (filter: IncidentFilter) => void {
  const navigation = useAppNavigation();
  // The copy lets Timeline detect a repeated request after the user has changed its filter.
  return (filter) =>
    navigation.popTo("Tabs", {
      screen: "Timeline",
      params: { filter: { ...filter } },
    });
}
