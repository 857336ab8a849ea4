import { Stack } from "@/app/navigation/Stack";

import { DataExportScreen } from "./DataExportScreen";
import { EarlierReportsScreen } from "./EarlierReportsScreen";
import { ReportOriginalsScreen } from "./ReportOriginalsScreen";
import { ReportPreviewScreen } from "./ReportPreviewScreen";
import { ReportsScreen } from "./ReportsScreen";
import { TranscriptScreen } from "./TranscriptScreen";

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="EarlierReports" component={EarlierReportsScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
    <Stack.Screen name="ReportOriginals" component={ReportOriginalsScreen} />
    <Stack.Screen name="Transcript" component={TranscriptScreen} />
    <Stack.Screen name="DataExport" component={DataExportScreen} />
  </Stack.Group>
);
