import { screen } from "@testing-library/react-native";

import { createDataUri } from "@/dev/fakes/files";
import { listDocuments } from "@/services/database/queries/family";
import { deleteRecord } from "@/services/sync/localWrites";
import { createDocument, openFamilyList } from "@/test-utils/familyScreens";
import { createIncident } from "@/test-utils/incidentRecords";
import {
  enterText,
  pressButton,
  renderSignedInApp,
} from "@/test-utils/renderApp";

async function openNewDocument() {
  const app = await openFamilyList("Documents");
  app.adapters.media.pickDocuments = async () => [
    { uri: createDataUri("%PDF-1.7"), fileName: "Parenting_plan.pdf" },
  ];
  await pressButton("Add a document");
  return app;
}

async function pickFile() {
  await pressButton("Add a file or photo");
  await pressButton("Choose a file");
  await screen.findByRole("button", { name: "Open Parenting_plan.pdf" });
}

test("the file's name suggests the title", async () => {
  await openNewDocument();

  await pickFile();

  expect(await screen.findByDisplayValue("Parenting plan")).toBeVisible();
});

test("picking a file keeps a typed title", async () => {
  await openNewDocument();
  await enterText("Title", "Final order");

  await pickFile();

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Final order");
});

test("a saved document opens in the viewer", async () => {
  await openNewDocument();
  await pickFile();
  await pressButton("Save");

  await pressButton("Parenting plan");
  await pressButton("Open Parenting_plan.pdf");

  expect(await screen.findByLabelText("PDF preview")).toBeOnTheScreen();
});

test("a document without a file is rejected at the field", async () => {
  await openNewDocument();

  await enterText("Title", "Final order");
  await pressButton("Save");

  expect(await screen.findByText("Choose a file.")).toBeVisible();
});

test("renaming a document keeps its file", async () => {
  const { database } = await openFamilyList("Documents", createDocument);
  await pressButton("Court order");

  await pressButton("Edit");
  await enterText("Title", "Interim order");
  await pressButton("Save");

  await screen.findByText("Interim order");
  expect(listDocuments(database)[0].attachment?.fileName).toBe("order.pdf");
});

test("a document lists only the incidents that cite it", async () => {
  await openFamilyList("Documents", (context) => {
    createIncident(context, {
      documentIds: [createDocument(context)],
      notes: "Cites the order",
    });
    createIncident(context, { notes: "Cites nothing" });
  });

  await pressButton("Court order");

  expect(await screen.findByText("Cites the order")).toBeVisible();
  expect(screen.queryByText("Cites nothing")).toBeNull();
});

test("a deleted document can be restored from an incident that cites it", async () => {
  const { database } = await renderSignedInApp({
    seedRecords(context) {
      const documentId = createDocument(context);
      createIncident(context, { documentIds: [documentId] });
      deleteRecord(context, "document", documentId);
    },
  });
  await pressButton(/Late handover/);
  await pressButton(/Court order/);

  await pressButton("Restore");

  await screen.findByRole("button", { name: "Edit" });
  expect(listDocuments(database)).toHaveLength(1);
});
