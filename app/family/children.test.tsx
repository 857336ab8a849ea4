import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns";

import { toCalendarDate } from "@/domain/dates";
import { listChildren } from "@/services/database/queries/family";
import { attachments } from "@/services/database/schema/attachments";
import { createRecord, type WriteContext } from "@/services/sync/localWrites";
import { createDocument, openFamilyList } from "@/test-utils/familyScreens";
import {
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import { enterText, pressButton, pressControl } from "@/test-utils/renderApp";
import { setDeviceTimeZone } from "@/test-utils/timeZone";

function createChild(context: WriteContext, name = "Olivia") {
  return createRecord(context, "child", { name });
}

async function openNewChild() {
  const app = await openFamilyList("Children");
  await pressButton("Add a child");
  await enterText("Name", "Olivia");
  return app;
}

async function openNewChildWithPhoto() {
  const app = await openNewChild();
  app.adapters.media.pickFromLibrary = async () => [createPickedPhoto()];
  await pressButton("Add a photo");
  await pressButton("Photo library");
  await screen.findByRole("button", { name: "Remove photo" });
  return app;
}

async function pickBirthDate(date: string) {
  await pressButton(/^Birth date:/);
  await enterText("Picker value", date);
}

test("a birth date picked west of UTC is stored as that date", async () => {
  setDeviceTimeZone("Pacific/Pago_Pago");
  const { database } = await openNewChild();

  await pickBirthDate("2018-03-01");
  await pressButton("Save");

  await screen.findByText(/years old/);
  expect(listChildren(database)).toMatchObject([
    { name: "Olivia", birthDate: "2018-03-01" },
  ]);
});

test("a future birth date is rejected at the field, and the form is kept", async () => {
  await openNewChild();

  await pickBirthDate(toCalendarDate(addDays(new Date(), 2)));
  await pressButton("Save");

  expect(
    await screen.findByText("A birth date can't be in the future."),
  ).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Olivia");
});

test("a picked photo is saved as the child's attachment", async () => {
  const { database } = await openNewChildWithPhoto();

  await pressButton("Save");

  await screen.findByRole("button", { name: /Olivia/ });
  const [child] = listChildren(database);
  expect(child.photo).toMatchObject({
    ownerType: "child",
    ownerId: child.id,
    fileName: "photo.jpg",
  });
});

test("removing the photo deletes its attachment", async () => {
  const { database } = await openNewChildWithPhoto();
  await pressButton("Save");
  await pressButton(/Olivia/);
  await pressButton("Edit");

  await pressButton("Remove photo");
  await pressButton("Save");

  await waitFor(() =>
    expect(listChildren(database)[0].photoAssetId).toBeNull(),
  );
  expect(database.select().from(attachments).all()).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

test("discarding the form deletes the copy of its photo", async () => {
  const { files } = await openNewChildWithPhoto();
  await screen.findByTestId("avatar-photo", { includeHiddenElements: true });

  await pressButton("Close");
  await pressButton("Discard");

  await waitFor(() => expect([...files.contentsByPath.keys()]).toEqual([]));
});

test("the detail screen shows only this child's linked records", async () => {
  const startsAt = addDays(new Date(), 10).toISOString();
  await openFamilyList("Children", (context) => {
    for (const name of ["Olivia", "Noah"]) {
      const childId = createChild(context, name);
      createIncident(context, {
        childIds: [childId],
        notes: `Incident of ${name}`,
      });
      createDocument(context, { childId, title: `Document of ${name}` });
      createRecord(context, "key_info", {
        childId,
        label: `Key info of ${name}`,
        value: "Peanuts",
      });
      createRecord(context, "calendar_event", {
        childIds: [childId],
        title: `Event of ${name}`,
        startsAt,
        endsAt: startsAt,
        timeZone: "UTC",
      });
    }
  });

  await pressButton(/Olivia/);

  await waitFor(() =>
    expect(screen.getAllByText(/ of Olivia/)).toHaveLength(4),
  );
  expect(screen.queryByText(/ of Noah/)).toBeNull();
});

test("a deleted child's name stays on a past incident", async () => {
  await openFamilyList("Children", (context) =>
    createIncident(context, { childIds: [createChild(context)] }),
  );
  await pressButton(/Olivia/);

  await pressButton("Delete");
  await pressButton("Delete profile");

  await screen.findByText("No children added yet");
  await pressButton("Back");
  await pressControl("tab", "Home");
  await pressButton(/Late handover/);
  expect(await screen.findByText("Olivia")).toBeVisible();
});
