import type { IncidentFields } from "@/types/api";
import type { FileReference, ImportedFile } from "@/types/files";

/** Initial values for a new incident. */
export type IncidentPrefill = {
  fields?: IncidentFields;
  files?: ImportedFile[];
  isAiDraft?: boolean;
  errorMessage?: string;
  /** Leaves the date empty for the user to state, instead of defaulting to now. */
  isDateUnknown?: boolean;
  /** A local "HH:mm" that was stated without a date. */
  statedTime?: string;
  /** Saving the incident sets this event's `incidentId`. */
  calendarEventId?: string;
};

export type IncidentParamList = {
  IncidentEditor:
    | { incidentId?: string; prefill?: IncidentPrefill; isRestored?: boolean }
    | undefined;
  IncidentDetail: { incidentId: string };
  FileViewer: { files: FileReference[]; initialIndex: number };
  IncidentRevision: { incidentId: string; revisionId: string };
  RecentlyDeleted: undefined;
  VideoCapture: undefined;
};
