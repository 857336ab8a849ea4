import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createHash } from "node:crypto";
import { Dimensions } from "react-native";

import { createDataUri } from "@/dev/fakes/files";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import {
  attachFiles,
  openNewIncident,
  openOnlyIncident,
} from "@/test-utils/incidentScreens";
import { receiveVoiceCall } from "@/test-utils/incomingCalls";
import { pressButton } from "@/test-utils/renderApp";
import type { PickedFile } from "@/types/files";

const PDF_CONTENT = "%PDF-1.7";
const PDF_SHA256 = createHash("sha256").update(PDF_CONTENT).digest("hex");
const PDF_FILE = { uri: createDataUri(PDF_CONTENT), fileName: "Order.pdf" };
const AUDIO_FILE = {
  uri: createDataUri("RIFF\0\0\0\0WAVEfmt "),
  fileName: "Voicemail.wav",
};

async function openViewer(files: PickedFile[]) {
  const app = await openNewIncident();
  await attachFiles(app, files);
  await pressButton(`Open ${files[0].fileName}`);
  return app;
}

async function openRemotePdf(servedContent: string) {
  const adapters = createFakeAdapters();
  const { syncStore } = adapters.server;
  await openOnlyIncident({
    adapters,
    seedRecords(context) {
      syncStore.putRecord("attachment", "remote", {
        ownerType: "incident",
        ownerId: createIncident(context),
        kind: "document",
        fileName: "Order.pdf",
        mime: "application/pdf",
        sizeBytes: PDF_CONTENT.length,
        sha256: PDF_SHA256,
      });
      syncStore.storeFile("remote", Buffer.from(servedContent));
    },
  });
  await pressButton("Open Order.pdf");
}

test.each([
  ["photo.jpg", createPickedPhoto()],
  ["PDF preview", PDF_FILE],
  ["Player", AUDIO_FILE],
])("the viewer renders the view labelled %j", async (label, file) => {
  await openViewer([file]);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("an incoming call pauses the player", async () => {
  const { adapters } = await openViewer([AUDIO_FILE]);
  await screen.findByLabelText("Player");

  await receiveVoiceCall(adapters.sockets);

  expect(
    screen.getByLabelText("Paused player", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("the preview type comes from the content, not the extension", async () => {
  await openViewer([{ ...PDF_FILE, fileName: "scan.JPEG" }]);

  expect(await screen.findByLabelText("PDF preview")).toBeOnTheScreen();
});

test("a swipe shows the next file's full SHA-256", async () => {
  await openViewer([createPickedPhoto(), PDF_FILE]);
  const { width, height } = Dimensions.get("window");

  fireEvent.scroll(await screen.findByTestId("file-pager"), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height },
      layoutMeasurement: { width, height },
    },
  });

  expect(await screen.findByText(PDF_SHA256)).toBeVisible();
});

test("a file without a preview opens in another app", async () => {
  const { adapters } = await openViewer([
    { uri: createDataUri("Plain text"), fileName: "chat.txt" },
  ]);
  const shareFile = jest.spyOn(adapters.system, "shareFile");

  await pressButton("Open in another app");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "chat.txt" }),
    ),
  );
});

test("sharing an original photo warns about its location", async () => {
  await openViewer([createPickedPhoto()]);

  await pressButton("Share");

  expect(
    await screen.findByText(/can reveal where it was taken/),
  ).toBeOnTheScreen();
});

test("another device's file is downloaded on demand", async () => {
  await openRemotePdf(PDF_CONTENT);

  expect(await screen.findByLabelText("PDF preview")).toBeOnTheScreen();
});

test("a download with the wrong hash is not shown", async () => {
  await openRemotePdf("%PDF-1.4");

  expect(await screen.findByText(/didn't arrive intact/)).toBeVisible();
});
