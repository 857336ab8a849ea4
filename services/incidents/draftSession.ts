import { getDeviceTimeZone } from "@/domain/dates";
import {
  createEditDraft,
  createNewDraft,
  type IncidentDraft,
  type IncidentFormValues,
} from "@/domain/incidents/incidentForm";
import { listAttachments } from "@/services/database/queries/attachments";
import {
  deleteDraft,
  listDrafts,
  storeDraft,
} from "@/services/database/queries/drafts";
import { findIncident } from "@/services/database/queries/incidents";
import { logError } from "@/services/logger";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import type { IncidentParamList } from "@/types/navigation/incidents";

import { deleteUnsavedFiles } from "./pickedFiles";
import { saveIncident } from "./saveIncident";

// A write blocks the JS thread until the disk has it, which is too slow for every keystroke.
const AUTOSAVE_INTERVAL_MS = 500;

/** Stores an open editor's content until the user saves or discards it. */
export class DraftSession {
  private values: IncidentFormValues;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  /** True after `commitDraft` or `discardDraft`. */
  isClosed = false;

  constructor(
    private readonly workspace: Workspace,
    readonly initialDraft: IncidentDraft,
    readonly isFromStoredDraft = false,
  ) {
    this.values = initialDraft.values;
  }

  scheduleAutosave(values: IncidentFormValues): void {
    this.values = values;
    this.autosaveTimer ??= setTimeout(
      () => this.flushAutosave(),
      AUTOSAVE_INTERVAL_MS,
    );
  }

  /** Runs a scheduled autosave now. After a failure the form still holds the content. */
  flushAutosave(): void {
    const isScheduled = this.autosaveTimer !== undefined;
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = undefined;
    if (!isScheduled || this.isClosed) return;
    try {
      storeDraft(this.workspace.database, {
        ...this.initialDraft,
        values: this.values,
      });
    } catch (error) {
      logError("storeDraft", error);
    }
  }

  storeValues(values: IncidentFormValues): void {
    this.scheduleAutosave(values);
    this.flushAutosave();
  }

  /** Returns the incident's ID, or null when the session was already saved or discarded. */
  commitDraft(values: IncidentFormValues): string | null {
    if (this.isClosed) return null;
    const incidentId = runLocalWrite(this.workspace, (context) =>
      saveIncident(context, { ...this.initialDraft, values }),
    );
    this.isClosed = true;
    return incidentId;
  }

  /** Deletes the draft and the files that only it references. Does nothing after `commitDraft`. */
  async discardDraft(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    deleteDraft(this.workspace.database, this.initialDraft.incidentId);
    await deleteUnsavedFiles(this.workspace, this.values.addedFiles);
  }
}

export function openDraftSession(
  workspace: Workspace,
  { incidentId, prefill = {} }: IncidentParamList["IncidentEditor"] = {},
): DraftSession {
  const { database, createId } = workspace;
  if (!incidentId)
    return new DraftSession(
      workspace,
      createNewDraft(createId(), prefill, new Date(), getDeviceTimeZone()),
    );

  const storedDraft = listDrafts(database).find(
    (draft) => draft.incidentId === incidentId,
  );
  if (storedDraft) return new DraftSession(workspace, storedDraft, true);

  const incident = findIncident(database, incidentId);
  if (!incident) throw new Error(`incidentId=${incidentId} not found`);
  return new DraftSession(
    workspace,
    createEditDraft(incident, listAttachments(database, incidentId)),
  );
}
