import {
  getRemainingFileCount,
  type IncidentDraft,
} from "@/domain/incidents/incidentForm";
import { listDrafts, storeDraft } from "@/services/database/queries/drafts";
import type { MediaAdapter } from "@/services/device/media/types";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";

import { importPickedFiles } from "./pickedFiles";

async function attachRecoveredFiles(
  workspace: Workspace,
  media: MediaAdapter,
  draft: IncidentDraft,
): Promise<void> {
  const pickedFiles = await media.recoverPickedFiles();
  if (pickedFiles.length === 0) return;
  const { files, errorMessage = draft.errorMessage } = await importPickedFiles(
    workspace,
    media,
    pickedFiles,
    getRemainingFileCount(draft.values),
  );
  const addedFiles = [...draft.values.addedFiles, ...files];
  storeDraft(workspace.database, {
    ...draft,
    errorMessage,
    values: { ...draft.values, addedFiles },
  });
}

/**
 * Returns the incident IDs of the drafts that the last process left, most recent last.
 * The most recent draft also gets the result of a picker that outlived that process.
 */
export async function recoverDrafts(
  workspace: Workspace,
  media: MediaAdapter,
): Promise<string[]> {
  const drafts = listDrafts(workspace.database);
  const latestDraft = drafts.at(-1);
  if (latestDraft)
    await attachRecoveredFiles(workspace, media, latestDraft).catch((error) =>
      logError("attachRecoveredFiles", error),
    );
  return drafts.map(({ incidentId }) => incidentId);
}
