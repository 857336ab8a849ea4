import { act, screen, waitFor } from "@testing-library/react-native";

import {
  pressButton,
  pressControl,
  renderSignedInApp,
} from "@/test-utils/renderApp";
import {
  buildExport,
  buildReport,
  createReportAdapters,
  FILE_CONTENT,
  recordRequests,
} from "@/test-utils/reportJobs";
import type { ReportOriginal, ReportResponse } from "@/types/api";

const GPS_ORIGINAL: ReportOriginal = {
  id: "photo-id",
  fileName: "home.jpg",
  mime: "image/jpeg",
  sizeBytes: 1,
  sha256: "0".repeat(64),
  entryNumber: 1,
  exhibitNumber: null,
  hasGpsPosition: true,
  isAvailable: true,
};

async function openEarlierReports(reports: ReportResponse[]) {
  const adapters = createReportAdapters();
  adapters.server.setHandler("GET /reports", () => reports);
  adapters.server.setHandler("GET /reports/{id}", () => reports[0]);
  adapters.server.setHandler("DELETE /reports/{id}", () =>
    adapters.server.setHandler("GET /reports", () => []),
  );
  const app = await renderSignedInApp({ adapters });
  await pressButton("Reports");
  await pressButton("Earlier reports");
  return { ...adapters, files: app.files };
}

async function openReport(fields?: Partial<ReportResponse>) {
  const adapters = await openEarlierReports([buildReport(fields)]);
  await pressButton(/All dates/);
  return adapters;
}

async function openOriginals() {
  const { server, system, files } = await openReport();
  await screen.findByLabelText("PDF preview");
  server.setHandler("GET /reports/{id}/originals", () => [GPS_ORIGINAL]);
  server.setHandler("GET /exports/{id}", () => buildExport());
  await pressButton("Originals");
  const requests = recordRequests(
    server,
    "POST /reports/{id}/bundle",
    buildExport(),
  );
  return { server, system, files, requests };
}

async function createBundle() {
  await pressButton("Create ZIP");
  await screen.findByRole("button", { name: "Share ZIP" });
}

test("earlier reports have an empty state", async () => {
  await openEarlierReports([]);

  expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
});

test("an earlier report says that it shows coordinates", async () => {
  await openEarlierReports([
    buildReport({ request: { includeCoordinates: true } }),
  ]);

  expect(await screen.findByText("Shows GPS coordinates")).toBeOnTheScreen();
});

test("the PDF is shared under its file name", async () => {
  const { system } = await openReport();

  await pressButton("Share PDF");

  expect(system.shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/\/Kinlog report\.pdf$/),
    fileName: "Kinlog report.pdf",
    mime: "application/pdf",
  });
});

test("a running job shows its progress until the PDF is ready", async () => {
  const { server } = await openReport({ state: "processing", progress: 0.4 });
  await screen.findByText("40%");

  server.setHandler("GET /reports/{id}", () => buildReport());

  expect(await screen.findByLabelText("PDF preview")).toBeVisible();
});

test("a failed job is retried with the same request", async () => {
  const request = { useChildInitials: true };
  const { server } = await openReport({
    state: "failed",
    errorCode: "job_failed",
    request,
  });
  const newReport = buildReport({ id: "new-id" });
  const requests = recordRequests(server, "POST /reports", newReport);
  server.setHandler("GET /reports/new-id", () => newReport);

  await pressButton("Try again");

  await screen.findByLabelText("PDF preview");
  expect(requests).toEqual([request]);
});

test("a truncated download cannot be shared", async () => {
  await openReport({ sizeBytes: 1_000_000 });

  await screen.findByText("The PDF couldn't be downloaded");

  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
});

test("deleting a report removes its downloaded copy", async () => {
  const { files } = await openReport();
  await screen.findByLabelText("PDF preview");

  await pressButton("Delete PDF");
  await pressButton("Delete");

  await screen.findByText("No reports yet");
  expect([...files.contentsByPath.keys()]).toEqual([]);
});

test("a bundle excludes a file with a GPS position by default", async () => {
  const { requests } = await openOriginals();

  await createBundle();

  expect(requests).toEqual([{ includedGpsFileIds: [] }]);
});

test("a bundle includes a checked file with a GPS position", async () => {
  const { requests } = await openOriginals();

  await pressControl("checkbox", /home\.jpg/);
  await createBundle();

  expect(requests).toEqual([{ includedGpsFileIds: [GPS_ORIGINAL.id] }]);
});

test("unchecking a file withdraws the bundle that holds it", async () => {
  await openOriginals();
  await pressControl("checkbox", /home\.jpg/);
  await createBundle();

  await pressControl("checkbox", /home\.jpg/);

  await waitFor(() =>
    expect(
      screen.queryByRole("button", { name: "Share ZIP" }),
    ).not.toBeOnTheScreen(),
  );
});

test("a bundle is not shared if a file is unchecked during its download", async () => {
  const { server, system, files } = await openOriginals();
  let finishDownload: (content: Buffer) => void;
  const download = new Promise((resolve) => (finishDownload = resolve));
  server.setHandler("GET /files/{id}", () => download);
  await pressControl("checkbox", /home\.jpg/);
  await createBundle();
  await pressButton("Share ZIP");

  await pressControl("checkbox", /home\.jpg/);
  await screen.findByRole("button", { name: "Create ZIP" });
  await act(async () => finishDownload(FILE_CONTENT));

  await waitFor(() =>
    expect([...files.contentsByPath.keys()].join()).toContain("export.zip"),
  );
  expect(system.shareFile).not.toHaveBeenCalled();
});
