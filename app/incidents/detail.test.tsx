import { screen } from "@testing-library/react-native";

import { countIncidents } from "@/services/database/queries/incidents";
import { attachments } from "@/services/database/schema/attachments";
import {
  createAttachment,
  createRecord,
  deleteRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import { createIncident } from "@/test-utils/incidentRecords";
import {
  openOnlyIncident,
  openTimeline,
  saveAndOpenDetail,
} from "@/test-utils/incidentScreens";
import { enterText, pressButton, pressElement } from "@/test-utils/renderApp";

const PDF_FILE = {
  id: "pdf",
  kind: "document",
  fileName: "Order.pdf",
  mime: "application/pdf",
  sizeBytes: 8,
  sha256: "0".repeat(64),
  localPath: "originals/pdf.pdf",
} as const;

function createIncidentWithFile(context: WriteContext) {
  createAttachment(context, PDF_FILE, {
    ownerType: "incident",
    ownerId: createIncident(context),
  });
}

function createDeletedIncident(context: WriteContext) {
  deleteRecord(context, "incident", createIncident(context));
}

test("the detail shows the notes, people, children and location", async () => {
  await openOnlyIncident({
    seedRecords: (context) =>
      createIncident(context, {
        notes: "Due at 5:00",
        location: "Library",
        contactIds: [createRecord(context, "contact", { name: "Daniel" })],
        childIds: [createRecord(context, "child", { name: "Noah" })],
      }),
  });

  await screen.findByText("History");
  for (const text of ["Due at 5:00", "Library", "Daniel", "Noah"])
    expect(screen.getByText(text)).toBeVisible();
});

test("the original shows the text before and after an edit", async () => {
  await openOnlyIncident({
    seedRecords: (context) =>
      createIncident(context, { notes: "Arrived 5:30" }),
  });
  await pressButton("Edit incident");
  await enterText("Notes", "Arrived 5:40");
  await saveAndOpenDetail();

  await pressButton("View original");

  await screen.findByText("What changed");
  expect(
    screen.getAllByText(/^Arrived/).map(({ props }) => props.children),
  ).toEqual(["Arrived 5:30", "Arrived 5:30", "Arrived 5:40"]);
});

test("a removed file stays in the earlier version", async () => {
  await openOnlyIncident({ seedRecords: createIncidentWithFile });
  await pressButton("Edit incident");
  await pressButton("Remove Order.pdf");
  await pressButton("Remove file");
  await screen.findByText(/^0 of 20 files/);
  await saveAndOpenDetail();
  await screen.findByText("Evidence edited");

  await pressButton("View original");

  expect(
    await screen.findByRole("button", { name: "Open Order.pdf" }),
  ).toBeVisible();
});

test("a failed upload is explained", async () => {
  await openOnlyIncident({
    seedRecords(context) {
      createIncidentWithFile(context);
      context.transaction
        .update(attachments)
        .set({
          uploadState: "failed",
          uploadErrorCode: "storage_quota_exceeded",
        })
        .run();
    },
  });

  expect(await screen.findByText(/storage is full/)).toBeVisible();
});

test("a cited document is still listed after it was deleted", async () => {
  await openOnlyIncident({
    seedRecords(context) {
      const documentId = createRecord(context, "document", {
        title: "Court order",
        attachmentId: PDF_FILE.id,
      });
      createAttachment(context, PDF_FILE, {
        ownerType: "document",
        ownerId: documentId,
      });
      createIncident(context, { documentIds: [documentId] });
      deleteRecord(context, "document", documentId);
    },
  });

  expect(
    await screen.findByRole("button", { name: /Court order/ }),
  ).toHaveTextContent(/kept for this incident/);
});

test("a cancelled delete keeps the incident", async () => {
  const { database } = await openOnlyIncident({ seedRecords: createIncident });

  await pressButton("Delete incident");
  await pressButton("Cancel");

  await screen.findByText("History");
  expect(countIncidents(database)).toBe(1);
});

test("a confirmed delete moves the incident to Recently deleted", async () => {
  await openOnlyIncident({ seedRecords: createIncident });

  await pressButton("Delete incident");
  await pressButton("Delete");
  await screen.findByText("No incidents yet");
  await pressButton("Recently deleted");

  expect(
    await screen.findByText(/Will be deleted for good on/),
  ).toBeOnTheScreen();
});

test("Restore returns a deleted incident to the timeline", async () => {
  const { database } = await openTimeline({
    seedRecords: createDeletedIncident,
  });
  await pressButton("Recently deleted");

  await pressButton("Restore Late handover");

  await screen.findByText("Nothing deleted");
  expect(countIncidents(database)).toBe(1);
});

test("a deleted incident cannot be edited", async () => {
  await openTimeline({ seedRecords: createDeletedIncident });
  await pressButton("Recently deleted");

  await pressElement(await screen.findByTestId("incident-card"));

  await screen.findByText("In Recently deleted");
  expect(screen.queryByRole("button", { name: "Edit incident" })).toBeNull();
});
