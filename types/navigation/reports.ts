export type ReportParamList = {
  Reports: undefined;
  Transcript: { conversationId: string };
  DataExport: undefined;
};
