import { screen } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { createRecord, type WriteContext } from "@/services/sync/localWrites";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { createCategory, createIncident } from "@/test-utils/incidentRecords";
import { openTimeline } from "@/test-utils/incidentScreens";
import { enterText, pressButton, pressControl } from "@/test-utils/renderApp";

function seedRecords(context: WriteContext) {
  createIncident(context, {
    notes: "Arrived late",
    occurredAt: "2025-03-10T12:00:00Z",
  });
  createIncident(context, {
    notes: "Inhaler left at the café",
    occurredAt: new Date().toISOString(),
    severity: 5,
    categoryId: createCategory(context, "Health"),
    childIds: [createRecord(context, "child", { name: "Noah" })],
    contactIds: [createRecord(context, "contact", { name: "Daniel" })],
  });
}

test("the empty state leads to the editor", async () => {
  await openTimeline();

  await pressButton("Log incident");

  expect(await screen.findByText("What happened")).toBeVisible();
});

test("a failed first pull is not shown as an empty account", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("GET /sync/pull", () => {
    throw new AppError("service_unavailable", "database is unavailable");
  });

  await openTimeline({ adapters });

  expect(
    await screen.findByText(/as soon as this phone connects/),
  ).toBeOnTheScreen();
});

test.each([
  ["Dates", "radio", "Last 7 days"],
  ["Category", "checkbox", "Health"],
  ["Severity", "checkbox", "5 Critical"],
  ["Child", "checkbox", "Noah"],
  ["Person", "checkbox", "Daniel"],
])("the %s chip filters the list", async (chipName, optionRole, optionName) => {
  await openTimeline({ seedRecords });

  await pressButton(chipName);
  await pressControl(optionRole, optionName);
  await pressButton("Show incidents");

  await screen.findByText("1 incident");
  expect(await screen.findByTestId("incident-card")).toHaveTextContent(
    /Inhaler/,
  );
});

test("pressing an active chip clears its filter", async () => {
  await openTimeline({ seedRecords });
  await pressButton("Severity");
  await pressControl("checkbox", "1 Minor");
  await pressButton("Show incidents");
  await screen.findByText("Nothing matches");

  await pressButton("Clear filter: 1 Minor");

  expect(await screen.findByText("Arrived late")).toBeOnTheScreen();
});

test("search ignores case and accents", async () => {
  await openTimeline({ seedRecords });

  await pressButton("Search");
  await enterText("Search incidents", "CAFE");

  await screen.findByText("1 incident");
  expect(await screen.findByTestId("incident-card")).toHaveTextContent(
    /Inhaler/,
  );
});
