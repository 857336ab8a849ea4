export type ReportParamList = {
  Reports: undefined;
  EarlierReports: undefined;
  ReportPreview: { reportId: string };
  ReportOriginals: { reportId: string };
  Transcript: { conversationId: string };
  DataExport: undefined;
};
