import { screen } from "@testing-library/react-native";
import { subWeeks } from "date-fns";

import { FakeConversation } from "@/dev/fakes/conversation";
import type { WriteContext } from "@/services/sync/localWrites";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { createCategory, createIncident } from "@/test-utils/incidentRecords";
import {
  pressButton,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

function getInstantWeeksAgo(weekCount: number) {
  return subWeeks(new Date(), weekCount).toISOString();
}

async function openInsights(seedRecords?: (context: WriteContext) => void) {
  await renderSignedInApp({ seedRecords });
  await pressButton("Insights");
}

test("an empty period says what to do next", async () => {
  await openInsights();

  expect(await screen.findByText(/No incidents in this period/)).toBeVisible();
});

test.each([
  "This week: 1 incident",
  "Health: 1 incident",
  "Severity 5 Critical: 1 incident",
])("the bar %j opens Timeline on only its incident", async (barLabel) => {
  await openInsights((context) => {
    const matchingFields = {
      categoryId: createCategory(context, "Health"),
      severity: 5,
    };
    createIncident(context, {
      ...matchingFields,
      occurredAt: getInstantWeeksAgo(0),
      notes: "Counted",
    });
    createIncident(context, {
      ...matchingFields,
      occurredAt: getInstantWeeksAgo(20),
    });
    createIncident(context, { occurredAt: getInstantWeeksAgo(2) });
  });

  await pressButton(barLabel);

  await screen.findByRole("heading", { name: "Timeline" });
  expect(await screen.findByTestId("incident-card")).toHaveTextContent(
    /Counted/,
  );
});

test("the weekly chart says how many incidents it leaves out", async () => {
  await openInsights((context) =>
    createIncident(context, {
      occurredAt: getInstantWeeksAgo(2),
      occurredAtPrecision: "month",
    }),
  );

  expect(
    await screen.findByText(
      "This chart leaves out 1 incident dated only by month.",
    ),
  ).toBeVisible();
});

test("a longer period includes older incidents", async () => {
  await openInsights((context) =>
    createIncident(context, { occurredAt: getInstantWeeksAgo(20) }),
  );

  await pressButton("Period: 12 weeks");
  await pressButton("26 weeks");

  expect(
    await screen.findByLabelText("Late handover: 1 incident"),
  ).toBeVisible();
});

test("messages per week counts both parents' messages and no calls", async () => {
  const adapters = createFakeAdapters();
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  conversation.addMessage({ body: "Earlier", sentAt: getInstantWeeksAgo(2) });
  conversation.addMessage({ body: "Running late" });
  conversation.addMessage({ body: "OK" }, conversation.user);
  conversation.addMessage({
    type: "call_log",
    callMode: "voice",
    callEndReason: "declined",
  });
  await renderSignedInApp({ adapters });

  await pressButton("Insights");

  expect(await screen.findByLabelText("This week: 2 messages")).toBeVisible();
});
