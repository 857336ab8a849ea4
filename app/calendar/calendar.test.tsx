import { screen, waitFor } from "@testing-library/react-native";
import { addMinutes, setHours, startOfYesterday } from "date-fns";

import { listAllEvents } from "@/services/database/queries/calendar";
import { createRecord } from "@/services/sync/localWrites";
import {
  enterText,
  pressButton,
  pressControl,
  pressElement,
  renderSignedInApp,
} from "@/test-utils/renderApp";

const PLANNED_AT = setHours(startOfYesterday(), 12);

function renderWithPastHandover() {
  const startsAt = PLANNED_AT.toISOString();
  return renderSignedInApp({
    seedRecords: (context) =>
      createRecord(context, "calendar_event", {
        title: "Handover",
        type: "handover",
        startsAt,
        endsAt: startsAt,
        timeZone: "UTC",
      }),
  });
}

async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText("Picker value", value);
}

async function openEventEditor() {
  const app = await renderSignedInApp();
  await pressButton("Calendar");
  await pressButton("Add event");
  await enterText("Title", "Dentist");
  return app;
}

test("a new event opens from the agenda", async () => {
  await openEventEditor();
  await enterText("Notes", "Bring the insurance card");
  await pressButton("Save");

  await pressControl("radio", "Agenda");
  await pressButton(/Dentist/);

  expect(await screen.findByText("Bring the insurance card")).toBeVisible();
});

test("an event that ends before it starts is rejected at the field", async () => {
  const { database } = await openEventEditor();

  await pickDateTime("End date", "2020-01-01");
  await pressButton("Save");

  expect(
    await screen.findByText("The end can't be before the start."),
  ).toBeVisible();
  expect(listAllEvents(database)).toEqual([]);
});

test("a schedule over two years long is rejected at the field", async () => {
  await renderSignedInApp();
  await pressButton("Calendar");
  await pressButton(/Set up a parenting schedule/);

  await pickDateTime("Repeat until", "2099-01-01");
  await pressButton("Save");

  expect(await screen.findByText(/at most two years/)).toBeVisible();
});

test("one tap on Home records a handover as planned", async () => {
  const { database } = await renderWithPastHandover();

  await pressButton(/^As planned/);

  await waitFor(() =>
    expect(listAllEvents(database)[0].outcome).toBe("as_planned"),
  );
});

test("undo makes the handover unanswered again", async () => {
  const { database } = await renderWithPastHandover();
  await pressButton(/^As planned/);

  await pressElement(await screen.findByText("Undo"));

  await waitFor(() => expect(listAllEvents(database)[0].outcome).toBeNull());
});

test("a late outcome needs an arrival after the planned time", async () => {
  await renderWithPastHandover();
  await pressButton(/^Not as planned/);

  await pressControl("radio", "Late");
  await pressButton("Save");

  expect(
    await screen.findByText("Choose a time after the planned one."),
  ).toBeVisible();
});

test("a late outcome stores the arrival and the responsible parent", async () => {
  const { database } = await renderWithPastHandover();
  const actualAt = addMinutes(PLANNED_AT, 35).toISOString();
  await pressButton(/^Not as planned/);

  await pressControl("radio", "Late");
  await pressControl("radio", "Co-parent");
  await pickDateTime("Arrival time", actualAt);
  await pressButton("Save");
  await screen.findByText("Log this as an incident too?");

  expect(listAllEvents(database)).toMatchObject([
    { outcome: "late", responsibleParent: "coparent", actualAt },
  ]);
});
