import { act, screen, waitFor } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { pressButton, renderSignedInApp } from "@/test-utils/renderApp";
import { buildExport, createReportAdapters } from "@/test-utils/reportJobs";
import type { ExportResponse } from "@/types/api";

function createExportAdapters(exports: ExportResponse[]) {
  const adapters = createReportAdapters();
  adapters.server.setHandler("GET /exports", () => [...exports]);
  adapters.server.setHandler("POST /exports", () => {
    exports.unshift(buildExport());
    return exports[0];
  });
  return adapters;
}

async function openDataExport(
  adapters: ReturnType<typeof createReportAdapters>,
) {
  await renderSignedInApp({ adapters });
  await pressButton("Settings");
  await pressButton(/Export all data/);
}

test("a new export can be shared", async () => {
  const adapters = createExportAdapters([]);
  await openDataExport(adapters);

  await pressButton("Create ZIP");
  await pressButton("Share ZIP");

  await waitFor(() =>
    expect(adapters.system.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: "Kinlog export.zip",
        mime: "application/zip",
      }),
    ),
  );
});

test("a download that ends in the background does not open the share sheet", async () => {
  const adapters = createExportAdapters([buildExport({ sizeBytes: 3 })]);
  let finishDownload: (content: Buffer) => void;
  const download = new Promise((resolve) => (finishDownload = resolve));
  adapters.server.setHandler("GET /files/{id}", () => download);
  await openDataExport(adapters);
  await pressButton("Share ZIP");
  await screen.findByText("Downloading…");

  await act(async () => adapters.security.setForeground(false));
  await act(async () => finishDownload(Buffer.from("zip")));

  await waitFor(() =>
    expect(
      screen.queryByText("Downloading…", { includeHiddenElements: true }),
    ).toBeNull(),
  );
  expect(adapters.system.shareFile).not.toHaveBeenCalled();
});

test("an export that was left running shows its progress", async () => {
  await openDataExport(
    createExportAdapters([
      buildExport({ state: "processing", progress: 0.25 }),
    ]),
  );

  expect(await screen.findByText("25%")).toBeVisible();
});

test("a failed export can be retried", async () => {
  await openDataExport(
    createExportAdapters([
      buildExport({ state: "failed", errorCode: "job_failed" }),
    ]),
  );

  await pressButton("Try again");

  expect(await screen.findByText("Your export is ready")).toBeVisible();
});

test("being offline shows the banner instead of an error", async () => {
  const adapters = createReportAdapters();
  adapters.system.setOnline(false);
  adapters.server.setHandler("GET /exports", () => {
    throw new AppError("network_error", "device is offline");
  });

  await openDataExport(adapters);

  expect(
    await screen.findByText("This will load when you're connected again."),
  ).toBeVisible();
});
