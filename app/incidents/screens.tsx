import { Stack } from "@/app/navigation/Stack";

import { FileViewerScreen } from "./FileViewerScreen";
import { IncidentDetailScreen } from "./IncidentDetailScreen";
import { IncidentEditorScreen } from "./IncidentEditorScreen";
import { IncidentRevisionScreen } from "./IncidentRevisionScreen";
import { RecentlyDeletedScreen } from "./RecentlyDeletedScreen";
import { VideoCaptureScreen } from "./VideoCaptureScreen";

export const incidentScreens = (
  <Stack.Group>
    <Stack.Screen name="IncidentEditor" component={IncidentEditorScreen} />
    <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
    <Stack.Screen name="IncidentRevision" component={IncidentRevisionScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    <Stack.Screen name="VideoCapture" component={VideoCaptureScreen} />
    <Stack.Screen
      name="FileViewer"
      component={FileViewerScreen}
      // A full-screen back gesture would take the swipe to the previous file.
      options={{ animation: "fade", fullScreenGestureEnabled: false }}
    />
  </Stack.Group>
);
