import { screen } from "@testing-library/react-native";

import { FakeConversation } from "@/dev/fakes/conversation";
import { AppError } from "@/services/api/errors";
import { createCategory, createIncident } from "@/test-utils/incidentRecords";
import {
  pressButton,
  pressControl,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";
import {
  buildReport,
  createReportAdapters,
  recordRequests,
} from "@/test-utils/reportJobs";

async function openReports(adapters = createReportAdapters()) {
  const requests = recordRequests(
    adapters.server,
    "POST /reports",
    buildReport(),
  );
  adapters.server.setHandler("GET /reports/{id}", () => buildReport());
  await renderSignedInApp({
    adapters,
    seedRecords(context) {
      createCategory(context, "Other");
      for (const name of ["Health", "School"]) {
        createIncident(context, {
          categoryId: createCategory(context, name),
          occurredAt: new Date().toISOString(),
        });
      }
    },
  });
  await pressButton("Reports");
  return requests;
}

async function previewReport() {
  await pressButton("Preview report");
  await screen.findByLabelText("PDF preview");
}

function getPreviewButton() {
  return screen.getByRole("button", { name: "Preview report" });
}

test("the match count follows the filters", async () => {
  await openReports();
  await screen.findByText("2 incidents");

  await pressControl("checkbox", "Health");

  expect(await screen.findByText("1 incident")).toBeVisible();
});

test("filters that match nothing block the report", async () => {
  await openReports();

  await pressControl("checkbox", "Other");

  await screen.findByText(/Nothing matches/);
  expect(getPreviewButton()).toBeDisabled();
});

test("being offline blocks the report under the banner", async () => {
  const adapters = createReportAdapters();
  adapters.system.setOnline(false);

  await openReports(adapters);

  await screen.findByText("Reports need a connection.");
  expect(getPreviewButton()).toBeDisabled();
});

test("unsynced records need confirmation before the request", async () => {
  const adapters = createReportAdapters();
  adapters.server.setHandler("POST /sync/push", () => {
    throw new AppError("network_error", "connection reset");
  });
  const requests = await openReports(adapters);

  await pressButton("Preview report");

  await screen.findByText("Not everything is backed up");
  expect(requests).toEqual([]);
});

test.each([
  ["Show coordinates", true],
  ["Cancel", false],
])(
  "answering the GPS warning with %s sends includeCoordinates=%s",
  async (answer, includeCoordinates) => {
    const requests = await openReports();
    await pressControl("switch", "Show GPS coordinates");
    await screen.findByText(/The other parent may see this report/);

    await pressButton(answer);
    await screen.findByRole("switch", {
      name: "Show GPS coordinates",
      checked: includeCoordinates,
    });
    await previewReport();

    expect(requests).toMatchObject([{ includeCoordinates }]);
  },
);

test("the count includes messages when they are selected", async () => {
  const adapters = createReportAdapters();
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  conversation.addMessage({ body: "Old", sentAt: "2020-01-01T00:00:00Z" });
  conversation.addMessage({ body: "Recent", sentAt: new Date().toISOString() });
  await openReports(adapters);

  await pressControl("switch", "Include messages");

  expect(await screen.findByText("2 incidents · 1 message")).toBeVisible();
});

test("a transcript covers the whole conversation by default", async () => {
  const adapters = createReportAdapters();
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  conversation.addMessage({ body: "Pickup is at 5" });
  const transcript = buildReport({ kind: "transcript" });
  const requests = recordRequests(
    adapters.server,
    "POST /transcripts",
    transcript,
  );
  adapters.server.setHandler("GET /reports/{id}", () => transcript);
  await renderSignedInApp({ adapters });
  await pressControl("tab", /Messages/);
  await pressButton(/Daniel Reyes/);
  await pressButton("Download transcript");

  await pressButton("Preview transcript");

  await screen.findByLabelText("PDF preview");
  expect(requests).toEqual([
    {
      conversationId: conversation.id,
      timeZone: expect.any(String),
      locale: expect.any(String),
    },
  ]);
});
