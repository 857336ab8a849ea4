import { screen } from "@testing-library/react-native";

import { FakeConversation } from "@/dev/fakes/conversation";
import { listContacts } from "@/services/database/queries/family";
import { createRecord } from "@/services/sync/localWrites";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { createIncident } from "@/test-utils/incidentRecords";
import {
  enterText,
  pressButton,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

test("a new account sees the empty state and the prompt to add family", async () => {
  await renderSignedInApp();

  expect(await screen.findByText("No incidents yet")).toBeVisible();
  expect(
    screen.getByRole("button", { name: "Add your children" }),
  ).toBeVisible();
});

test("the prompt adds the co-parent as a contact", async () => {
  const { database } = await renderSignedInApp();

  await pressButton("Add the co-parent");
  await enterText("Name", "Daniel Reyes");
  await pressButton("Save");

  await screen.findByText("Set up your family");
  expect(listContacts(database)).toMatchObject([
    { name: "Daniel Reyes", relation: "coparent" },
  ]);
});

test("the prompt ends once there is a child and a co-parent", async () => {
  await renderSignedInApp({
    seedRecords(context) {
      createRecord(context, "child", { name: "Olivia" });
      createRecord(context, "contact", {
        name: "Daniel Reyes",
        relation: "coparent",
      });
    },
  });

  await screen.findByText("No incidents yet");
  expect(screen.queryByText("Set up your family")).toBeNull();
});

test("the summary counts this month's incidents", async () => {
  await renderSignedInApp({
    seedRecords(context) {
      createIncident(context, { occurredAt: new Date().toISOString() });
      createIncident(context, { occurredAt: "2020-01-15T12:00:00Z" });
    },
  });

  expect(await screen.findByLabelText("1 incident this month")).toBeVisible();
});

test("the messages tile shows the unread count", async () => {
  const adapters = createFakeAdapters();
  new FakeConversation(adapters, TEST_SESSION.user.id).addMessage({
    body: "Running late",
  });

  await renderSignedInApp({ adapters });

  expect(await screen.findByRole("button", { name: "1 unread" })).toBeVisible();
});

test.each([
  ["Log incident", "New incident"],
  ["Voice log", "Voice log"],
  ["Messages", "Messages"],
  ["Reports", "Reports"],
  ["See all", "Timeline"],
  ["Late handover", "Incident"],
])("the %s button opens the %s screen", async (buttonName, screenTitle) => {
  await renderSignedInApp({ seedRecords: createIncident });

  await pressButton(buttonName);

  expect(
    await screen.findByRole("heading", { name: screenTitle }),
  ).toBeOnTheScreen();
});
