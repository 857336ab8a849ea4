import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { parseISO } from "date-fns";
import { useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { buildICalendar } from "@/domain/calendar/icalendar";
import { toCalendarDate } from "@/domain/dates";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { type MonthView, readMonthView } from "@/services/calendar/monthView";
import { listAllEvents } from "@/services/database/queries/calendar";
import { listChildren } from "@/services/database/queries/family";
import { shareStoredFile } from "@/services/files/shareFile";
import { showErrorToast } from "@/services/toasts";

import { useEventActions } from "./useEventActions";

const EXPORT_FILE_NAME = "calendar.ics";

type ViewMode = "month" | "agenda";

export type CalendarState = {
  viewMode: ViewMode;
  selectedDate: string;
  /** Which overnight plan the month shades, when siblings have separate schedules. */
  planIndex: number;
  monthQuery: UseQueryResult<MonthView>;
  handleViewModeChange: (viewMode: ViewMode) => void;
  handleDateSelect: (date: string) => void;
  handlePlanSelect: (planIndex: number) => void;
  handleEventPress: (eventId: string) => void;
  handleEventAdd: () => void;
  handleScheduleAdd: () => void;
  handleExport: () => void;
  handleBack: () => void;
};

export function useCalendar(): CalendarState {
  const navigation = useAppNavigation();
  const { system } = useAdapters();
  const workspace = useWorkspace();
  const { database, files } = workspace;
  const { handleEventPress } = useEventActions();
  const currentTime = useCurrentTime();
  const [viewMode, setViewMode] = useState<ViewMode>("month");
  const [selectedDate, setSelectedDate] = useState(toCalendarDate(currentTime));
  const [planIndex, setPlanIndex] = useState(0);

  const monthQuery = useLocalQuery(
    ["calendarMonth", selectedDate],
    (database) => readMonthView(database, parseISO(selectedDate)),
  );

  const calendarExport = useMutation({
    async mutationFn() {
      const path = `cache/calendar/${EXPORT_FILE_NAME}`;
      await files.writeText(path, buildICalendar(listAllEvents(database)));
      await shareStoredFile(workspace, system, {
        path,
        fileName: EXPORT_FILE_NAME,
        mime: "text/calendar",
      });
    },
    onError: showErrorToast,
  });

  return {
    viewMode,
    selectedDate,
    planIndex,
    monthQuery,
    handleViewModeChange: setViewMode,
    handleDateSelect: setSelectedDate,
    handlePlanSelect: setPlanIndex,
    handleEventPress,
    handleEventAdd: () =>
      navigation.navigate("EventEditor", { date: selectedDate }),
    handleScheduleAdd: () =>
      navigation.navigate("ScheduleEditor", {
        childIds: listChildren(database).map(({ id }) => id),
      }),
    handleExport: () => calendarExport.mutate(),
    handleBack: navigation.goBack,
  };
}
