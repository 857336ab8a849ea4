import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listDrafts } from "@/services/database/queries/drafts";
import { listContacts } from "@/services/database/queries/family";
import {
  countIncidents,
  listIncidents,
} from "@/services/database/queries/incidents";
import { createRecord } from "@/services/sync/localWrites";
import {
  createCategory,
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import {
  openNewIncident,
  openOnlyIncident,
  openTimeline,
  saveAndOpenDetail,
  selectRequiredFields,
} from "@/test-utils/incidentScreens";
import {
  enterText,
  pressButton,
  pressControl,
  pressElement,
  renderSignedInApp,
} from "@/test-utils/renderApp";

test("a minimal incident takes four taps from Home", async () => {
  const { database } = await renderSignedInApp({ seedRecords: createCategory });

  await pressButton("Log incident");
  await pressControl("radio", "Late handover");
  await pressControl("radio", "3 Moderate");
  await pressButton("Save");

  await screen.findByText("History");
  expect(listIncidents(database)).toMatchObject([
    { categoryName: "Late handover", severity: 3 },
  ]);
});

test("tapping Save twice creates one incident", async () => {
  const { database } = await openNewIncident();
  await selectRequiredFields();
  const saveButton = screen.getByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText("History");
  expect(countIncidents(database)).toBe(1);
});

test("a missing category and severity are reported at their fields", async () => {
  await openNewIncident();

  await pressButton("Save");

  expect(await screen.findByText("Choose a category.")).toBeVisible();
  expect(screen.getByText("Choose a severity.")).toBeVisible();
});

test("the notice about earlier versions stops after the first save", async () => {
  await openNewIncident();
  await screen.findByText(/earlier versions/);
  await selectRequiredFields();
  await saveAndOpenDetail();

  await pressButton("Edit incident");

  await screen.findByText("What happened");
  expect(screen.queryByText(/earlier versions/)).toBeNull();
});

test("an archived category stays selected in the incident that uses it", async () => {
  await openOnlyIncident({
    seedRecords: (context) =>
      createIncident(context, {
        categoryId: createRecord(context, "category", {
          name: "Court",
          colour: "#256A99",
          archived: true,
        }),
      }),
  });

  await pressButton("Edit incident");

  expect(await screen.findByRole("radio", { name: "Court" })).toBeChecked();
});

test("a month can be stated without a day", async () => {
  const { database } = await openNewIncident();
  await selectRequiredFields();

  await pressButton("Precision: Exact time");
  await pressButton("Month only");
  await pressButton("Previous year");
  await pressControl("radio", "Aug");
  await saveAndOpenDetail();

  expect(listIncidents(database)).toMatchObject([
    {
      occurredAtPrecision: "month",
      statedDate: `${new Date().getFullYear() - 1}-08-01`,
    },
  ]);
});

describe("adding a person", () => {
  async function addPerson(name: string) {
    await pressButton("Add a person");
    await enterText("Name", name);
    await pressButton("Add to contacts");
  }

  test("selects the new contact", async () => {
    await openNewIncident();

    await addPerson("Ms Patel");

    expect(
      await screen.findByRole("checkbox", { name: "Ms Patel", checked: true }),
    ).toBeVisible();
  });

  test("reuses a contact with the same name", async () => {
    const { database } = await openNewIncident({
      seedRecords: (context) =>
        createRecord(context, "contact", { name: "Ms Patel" }),
    });

    await addPerson("ms patel");

    await screen.findByRole("checkbox", { name: "Ms Patel", checked: true });
    expect(listContacts(database)).toHaveLength(1);
  });
});

describe("the current location", () => {
  test("is saved as text and as coordinates", async () => {
    const { database } = await openNewIncident();
    await selectRequiredFields();

    await pressButton("Use current location");
    await screen.findByDisplayValue("40.71280, -74.00600");
    await saveAndOpenDetail();

    expect(listIncidents(database)).toMatchObject([
      { location: "40.71280, -74.00600", lat: 40.7128, lng: -74.006 },
    ]);
  });

  test("leaves the typed text when the permission is denied", async () => {
    const { adapters } = await openNewIncident();
    adapters.location.requestPermission = async () => false;
    await enterText("Location", "Library");

    await pressButton("Use current location");

    await screen.findByText(/You can type the place instead/);
    expect(screen.getByLabelText("Location")).toHaveDisplayValue("Library");
  });

  test("is reported when the device cannot find it", async () => {
    const { adapters } = await openNewIncident();
    adapters.location.getCurrentCoordinates = () =>
      Promise.reject(new Error("timeout"));

    await pressButton("Use current location");

    expect(await screen.findByText(/couldn't be found/)).toBeVisible();
  });
});

describe("drafts", () => {
  test("typing stores a draft", async () => {
    const { database } = await openNewIncident();

    await enterText("Notes", "Due at 5:00");

    await waitFor(() =>
      expect(listDrafts(database)).toMatchObject([
        { values: { notes: "Due at 5:00" } },
      ]),
    );
  });

  test("the draft is stored before the camera opens", async () => {
    const { database } = await openNewIncident();
    await enterText("Notes", "Due at 5:00");

    await pressElement(screen.getByRole("button", { name: "Add evidence" }));

    expect(listDrafts(database)).toMatchObject([
      { values: { notes: "Due at 5:00" } },
    ]);
  });

  test("the form and the photo return after the OS terminates the app behind the camera", async () => {
    const { adapters } = await openNewIncident();
    await enterText("Notes", "Due at 5:00");
    await pressButton("Add evidence");
    await screen.unmountAsync();
    adapters.media.recoverPickedFiles = async () => [createPickedPhoto()];

    await renderSignedInApp({ adapters });

    expect(await screen.findByDisplayValue("Due at 5:00")).toBeVisible();
    expect(await screen.findByTestId("thumbnail")).toBeVisible();
  });

  test("a confirmed discard deletes the draft", async () => {
    const { database } = await openNewIncident();
    await enterText("Notes", "Due at 5:00");
    await waitFor(() => expect(listDrafts(database)).toHaveLength(1));

    await pressButton("Close");
    await pressButton("Discard");

    await screen.findByText("No incidents yet");
    expect(listDrafts(database)).toEqual([]);
  });

  test("closing a form whose change was undone leaves no draft", async () => {
    const { database } = await openNewIncident();
    await enterText("Notes", "Due");
    await waitFor(() => expect(listDrafts(database)).toHaveLength(1));
    await enterText("Notes", "");

    await pressButton("Close");

    await screen.findByText("No incidents yet");
    expect(listDrafts(database)).toEqual([]);
  });
});

describe("a file shared from another app", () => {
  const SHARED_CONTENT = {
    files: [createPickedPhoto("Screenshot.jpg")],
    text: "",
  };

  test("opens a new incident with the file attached", async () => {
    const { adapters } = await openTimeline();

    await act(async () => adapters.media.shareContent(SHARED_CONTENT));

    expect(
      await screen.findByRole("button", { name: "Open Screenshot.jpg" }),
    ).toBeVisible();
  });

  test("is announced at the top of the form", async () => {
    const { adapters } = await openTimeline();

    await act(async () => adapters.media.shareContent(SHARED_CONTENT));

    expect(await screen.findByText(/^1 file attached/)).toBeVisible();
  });

  test("cannot be saved until the user states when it happened", async () => {
    const { adapters } = await openTimeline({ seedRecords: createCategory });
    await act(async () => adapters.media.shareContent(SHARED_CONTENT));
    await selectRequiredFields();

    await pressButton("Save");

    expect(await screen.findByText("Choose when it happened.")).toBeVisible();
  });

  test("does not replace an editor that is already open", async () => {
    const { adapters } = await openNewIncident();
    await enterText("Notes", "Due at 5:00");
    await act(async () => adapters.media.shareContent(SHARED_CONTENT));
    await screen.findByText("When did it happen?");

    await pressButton("Close");
    await pressButton("Discard");

    expect(await screen.findByDisplayValue("Due at 5:00")).toBeVisible();
  });
});
