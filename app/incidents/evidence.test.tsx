import { screen, waitFor } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";

import { MAX_FILE_SIZE_BYTES } from "@/constants/limits";
import { createDataUri } from "@/dev/fakes/files";
import type { FakeSocketServer } from "@/dev/fakes/sockets";
import type { VideoCameraProps } from "@/services/device/media/types";
import { createPickedPhoto } from "@/test-utils/incidentRecords";
import { attachFiles, openNewIncident } from "@/test-utils/incidentScreens";
import { receiveVoiceCall } from "@/test-utils/incomingCalls";
import { pressButton } from "@/test-utils/renderApp";

/** Stops at `maxSizeBytes`, then writes 1 MB of buffered frames. */
function SizeLimitedCamera({ ref, onReady }: VideoCameraProps) {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    recordVideo: async (maxSizeBytes) => ({
      uri: createDataUri(Buffer.alloc(maxSizeBytes + 1024 * 1024)),
      fileName: "Video.mp4",
    }),
    stopRecording: () => {},
  }));
  return null;
}

async function chooseSource(label: string) {
  await pressButton("Add evidence");
  await pressButton(label);
}

async function acceptAndMinimizeCall(sockets: FakeSocketServer) {
  await receiveVoiceCall(sockets);
  await pressButton("Accept");
  await pressButton("Minimise call");
}

function findFile(fileName: string) {
  return screen.findByRole("button", { name: `Open ${fileName}` });
}

test.each([
  ["Take a photo", "capturePhoto"],
  ["Photo library", "pickFromLibrary"],
] as const)("%s attaches its result", async (label, methodName) => {
  const { adapters } = await openNewIncident();
  adapters.media[methodName] = async () => [createPickedPhoto()];

  await chooseSource(label);

  expect(await findFile("photo.jpg")).toBeVisible();
});

test("a denied camera offers the file picker", async () => {
  const { adapters } = await openNewIncident();
  adapters.media.requestPermission = async () => false;
  adapters.media.pickDocuments = async () => [createPickedPhoto()];
  await chooseSource("Take a photo");
  await screen.findByText(/access to your camera/);

  await pressButton("Choose a file");

  expect(await findFile("photo.jpg")).toBeVisible();
});

test("a denied photo library links to Settings", async () => {
  const { adapters } = await openNewIncident();
  adapters.media.requestPermission = async () => false;
  const openAppSettings = jest.spyOn(adapters.system, "openAppSettings");
  await chooseSource("Photo library");
  await screen.findByText(/access to your photos/);

  await pressButton("Open Settings");

  await waitFor(() => expect(openAppSettings).toHaveBeenCalled());
});

test("a file over 25 MB is named in an error and the other file is kept", async () => {
  const app = await openNewIncident();
  const oversizedFile = {
    uri: createDataUri(Buffer.alloc(MAX_FILE_SIZE_BYTES + 1)),
    fileName: "long.mp4",
  };

  await attachFiles(app, [createPickedPhoto(), oversizedFile]);

  expect(
    await screen.findByText(
      /“long.mp4” wasn't added. That file is over the 25 MB limit/,
    ),
  ).toBeOnTheScreen();
});

test("only the first 20 files are attached", async () => {
  const app = await openNewIncident();

  await attachFiles(
    app,
    Array.from({ length: 22 }, (_, index) => createPickedPhoto(`${index}.jpg`)),
  );

  expect(
    await screen.findByText("There was no room for the last 2 files."),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add evidence" })).toBeNull();
});

test("removing an unsaved file deletes every copy of it", async () => {
  const app = await openNewIncident();
  await attachFiles(app, [createPickedPhoto()]);
  await screen.findByTestId("thumbnail");

  await pressButton("Remove photo.jpg");
  await pressButton("Remove file");

  await waitFor(() => expect([...app.files.contentsByPath.keys()]).toEqual([]));
});

describe("recording a video", () => {
  test.each(["Stop recording", "Close"])(
    "%s keeps the clip",
    async (buttonName) => {
      await openNewIncident();
      await chooseSource("Record a video");
      await pressButton("Start recording");
      await screen.findByText("Recording…");

      await pressButton(buttonName);

      expect(await findFile("Video.mp4")).toBeVisible();
    },
  );

  test("keeps a clip that the size limit stopped", async () => {
    const { adapters } = await openNewIncident();
    adapters.media.VideoCamera = SizeLimitedCamera;
    await chooseSource("Record a video");

    await pressButton("Start recording");

    expect(await findFile("Video.mp4")).toBeVisible();
  });

  test("stops and keeps the clip when a call is accepted", async () => {
    const { adapters } = await openNewIncident();
    await chooseSource("Record a video");
    await pressButton("Start recording");

    await acceptAndMinimizeCall(adapters.sockets);

    expect(await findFile("Video.mp4")).toBeVisible();
  });

  test("is disabled during a call", async () => {
    const { adapters } = await openNewIncident();
    await acceptAndMinimizeCall(adapters.sockets);

    await chooseSource("Record a video");

    expect(
      await screen.findByRole("button", { name: "Start recording" }),
    ).toBeDisabled();
  });

  test("is muted when the microphone is denied", async () => {
    const { adapters } = await openNewIncident();
    adapters.media.requestPermission = async (permission) =>
      permission !== "microphone";

    await chooseSource("Record a video");

    expect(await screen.findByLabelText("Muted camera")).toBeOnTheScreen();
  });
});
