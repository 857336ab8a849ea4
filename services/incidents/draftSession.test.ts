import { createFakeWorkspace } from "@/dev/fakes/workspace";
import type { IncidentFormValues } from "@/domain/incidents/incidentForm";
import { listAttachments } from "@/services/database/queries/attachments";
import { listDrafts } from "@/services/database/queries/drafts";
import {
  countIncidents,
  findIncident,
} from "@/services/database/queries/incidents";
import {
  listRevisions,
  listUnsentMutations,
} from "@/services/database/queries/revisions";
import { calendarEvents } from "@/services/database/schema/calendar";
import { incidents } from "@/services/database/schema/incidents";
import { outbox } from "@/services/database/schema/sync";
import { importFile } from "@/services/files/importFile";
import {
  createAttachment,
  createRecord,
  updateRecord,
} from "@/services/sync/localWrites";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import {
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import type { IncidentFields } from "@/types/api";
import type { IncidentPrefill } from "@/types/navigation/incidents";

import { type DraftSession, openDraftSession } from "./draftSession";
import { findIncidentDetail } from "./incidentDetail";

let workspace: Workspace;

beforeEach(async () => {
  workspace = await createFakeWorkspace();
});

function openNewSession(prefill?: IncidentPrefill) {
  return openDraftSession(workspace, {
    prefill: { fields: { categoryId: "category", severity: 3 }, ...prefill },
  });
}

function commitChanges(
  session: DraftSession,
  changes?: Partial<IncidentFormValues>,
) {
  return session.commitDraft({ ...session.initialDraft.values, ...changes })!;
}

function editIncident(
  incidentId: string,
  changes: Partial<IncidentFormValues>,
) {
  commitChanges(openDraftSession(workspace, { incidentId }), changes);
}

function addIncident(fields?: IncidentFields) {
  return runLocalWrite(workspace, (context) =>
    createIncident(context, { notes: "First", ...fields }),
  );
}

function importPhoto() {
  return importFile(workspace, createPickedPhoto());
}

describe("drafts", () => {
  test("a stored draft creates no incident and no mutation", () => {
    const session = openNewSession();

    session.storeValues(session.initialDraft.values);

    expect(countIncidents(workspace.database)).toBe(0);
    expect(workspace.database.select().from(outbox).all()).toEqual([]);
  });

  test("an autosave that was scheduled before the commit leaves no draft", () => {
    const session = openNewSession();
    session.storeValues(session.initialDraft.values);
    session.scheduleAutosave(session.initialDraft.values);

    commitChanges(session);
    session.flushAutosave();

    expect(listDrafts(workspace.database)).toEqual([]);
  });

  test("a failed commit rolls back and keeps the draft", async () => {
    const file = await importPhoto();
    const session = openNewSession({ files: [file, file] });
    session.storeValues(session.initialDraft.values);

    expect(() => commitChanges(session)).toThrow();

    expect(countIncidents(workspace.database)).toBe(0);
    expect(listDrafts(workspace.database)).toHaveLength(1);
  });

  test("discarding deletes the added files", async () => {
    const file = await importPhoto();

    await openNewSession({ files: [file] }).discardDraft();

    expect(await workspace.files.findUri(file.localPath)).toBeNull();
  });

  test("discarding after a commit keeps the files", async () => {
    const file = await importPhoto();
    const session = openNewSession({ files: [file] });
    commitChanges(session);

    await session.discardDraft();

    expect(await workspace.files.findUri(file.localPath)).not.toBeNull();
  });

  test("files have increasing createdAt values in the order that they were added", async () => {
    const files = [await importPhoto(), await importPhoto()];

    const incidentId = commitChanges(openNewSession({ files }));

    const [first, second] = listAttachments(workspace.database, incidentId);
    expect(first.id).toBe(files[0].id);
    expect(Date.parse(first.createdAt)).toBeLessThan(
      Date.parse(second.createdAt),
    );
  });

  test("committing links the prefilled calendar event", () => {
    const startsAt = "2026-03-10T17:00:00Z";
    const calendarEventId = runLocalWrite(workspace, (context) =>
      createRecord(context, "calendar_event", {
        title: "Handover",
        startsAt,
        endsAt: startsAt,
        timeZone: "UTC",
      }),
    );

    const incidentId = commitChanges(openNewSession({ calendarEventId }));

    expect(
      workspace.database.select().from(calendarEvents).get()?.incidentId,
    ).toBe(incidentId);
  });

  test("a contact that was purged while the form was open is left out", () => {
    const incidentId = commitChanges(openNewSession(), {
      contactIds: ["purged-contact"],
    });

    expect(findIncident(workspace.database, incidentId)?.contactIds).toEqual(
      [],
    );
  });

  test("a purged calendar event does not prevent the commit", () => {
    commitChanges(openNewSession({ calendarEventId: "purged" }));

    expect(countIncidents(workspace.database)).toBe(1);
  });
});

describe("edits", () => {
  test("each edit writes one revision whose ID is the mutation's", () => {
    const incidentId = addIncident();

    editIncident(incidentId, { notes: "Second" });
    editIncident(incidentId, { notes: "Third", severity: 5 });

    const [, firstEdit, secondEdit] = listUnsentMutations(
      workspace.database,
      incidentId,
    );
    expect(listRevisions(workspace.database, incidentId)).toMatchObject([
      { id: firstEdit.mutationId, snapshot: { notes: "First" } },
      { id: secondEdit.mutationId, snapshot: { notes: "Second" } },
    ]);
  });

  test("an unchanged form writes no revision", () => {
    const incidentId = addIncident({
      occurredAtPrecision: "day",
      location: "Library",
      lat: 40,
      lng: -74,
    });

    editIncident(incidentId, {});

    expect(listRevisions(workspace.database, incidentId)).toEqual([]);
  });

  test("an unsent version has no receipt time", () => {
    const incidentId = addIncident();
    const receivedAt = "2026-03-10T12:01:00.000Z";
    workspace.database.update(incidents).set({ receivedAt }).run();
    workspace.database.update(outbox).set({ state: "acknowledged" }).run();

    editIncident(incidentId, { notes: "Second" });

    expect(
      findIncidentDetail(workspace.database, incidentId)?.edits,
    ).toMatchObject([{ receivedAt: null, replacedVersion: { receivedAt } }]);
  });

  test("replacing a file sends the incident mutation, then the delete, then the new file", async () => {
    const incidentId = commitChanges(
      openNewSession({ files: [await importPhoto()] }),
    );

    editIncident(incidentId, {
      storedFiles: [],
      addedFiles: [await importPhoto()],
    });

    expect(
      workspace.database.select().from(outbox).all().slice(-3),
    ).toMatchObject([
      { entityType: "incident", operation: "upsert" },
      { entityType: "attachment", operation: "delete" },
      { entityType: "attachment", operation: "upsert" },
    ]);
  });

  test("a field that changed while the form was open is not overwritten", () => {
    const incidentId = addIncident();
    const session = openDraftSession(workspace, { incidentId });
    workspace.database.update(incidents).set({ severity: 5 }).run();

    commitChanges(session, { notes: "Second" });

    expect(findIncident(workspace.database, incidentId)).toMatchObject({
      notes: "Second",
      severity: 5,
    });
  });

  test("a file that arrived while the form was open is not removed", async () => {
    const incidentId = addIncident();
    const session = openDraftSession(workspace, { incidentId });
    const file = await importPhoto();
    runLocalWrite(workspace, (context) =>
      createAttachment(context, file, {
        ownerType: "incident",
        ownerId: incidentId,
      }),
    );

    commitChanges(session, { notes: "Second" });

    expect(listAttachments(workspace.database, incidentId)).toHaveLength(1);
  });

  test("an edit to a purged incident is saved under a new ID", () => {
    const incidentId = addIncident();
    const session = openDraftSession(workspace, { incidentId });
    workspace.database.delete(incidents).run();

    const savedId = commitChanges(session, { notes: "Second" });

    expect(savedId).not.toBe(incidentId);
    expect(findIncident(workspace.database, savedId)?.notes).toBe("Second");
  });

  test("renaming a contact changes neither the earlier version nor its list of changes", () => {
    const contactId = runLocalWrite(workspace, (context) =>
      createRecord(context, "contact", { name: "Dan" }),
    );
    const incidentId = addIncident({ contactIds: [contactId] });
    editIncident(incidentId, { notes: "Second" });

    runLocalWrite(workspace, (context) =>
      updateRecord(context, "contact", contactId, { name: "Daniel" }),
    );

    expect(
      findIncidentDetail(workspace.database, incidentId)?.edits,
    ).toMatchObject([
      {
        replacedVersion: { contactNames: ["Dan"] },
        changes: [{ label: "Notes" }],
      },
    ]);
  });
});
