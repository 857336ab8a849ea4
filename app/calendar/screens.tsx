import { Stack } from "@/app/navigation/Stack";

import { CalendarScreen } from "./CalendarScreen";
import { EventDetailScreen } from "./EventDetailScreen";
import { EventEditorScreen } from "./EventEditorScreen";
import { OutcomeEditorScreen } from "./OutcomeEditorScreen";
import { ScheduleEditorScreen } from "./ScheduleEditorScreen";

export const calendarScreens = (
  <Stack.Group>
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    <Stack.Screen name="OutcomeEditor" component={OutcomeEditorScreen} />
    <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
  </Stack.Group>
);
