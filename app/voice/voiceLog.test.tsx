import { act, screen, waitFor } from "@testing-library/react-native";

import { FAKE_AUDIO_CONTENT } from "@/dev/fakes/recorder";
import { MAX_RECORDING_DURATION_MS } from "@/domain/voice/recording";
import { AppError } from "@/services/api/errors";
import { listDrafts } from "@/services/database/queries/drafts";
import { attachments } from "@/services/database/schema/attachments";
import { incidents } from "@/services/database/schema/incidents";
import { storeStartedRecording } from "@/services/voice/startedRecordings";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { createCategory } from "@/test-utils/incidentRecords";
import { receiveVoiceCall } from "@/test-utils/incomingCalls";
import { pressButton, renderSignedInApp } from "@/test-utils/renderApp";

const TRANSCRIPT = "Yesterday at four he did not show up.";
const AUDIO_BUTTON_NAME = /^Open Voice log .*\.aac$/;

async function openVoiceLog(adapters = createFakeAdapters()) {
  let categoryId = "";
  adapters.server.setHandler("POST /voice", () => ({
    id: "job",
    state: "processing",
  }));
  adapters.server.setHandler("GET /voice/{id}", () => ({
    state: "done",
    transcript: TRANSCRIPT,
    fields: {
      categoryId,
      date: "2026-03-09",
      time: "16:00",
      severity: 3,
      contactIds: [],
      childIds: [],
      location: null,
    },
  }));
  const app = await renderSignedInApp({
    adapters,
    seedRecords(context) {
      categoryId = createCategory(context, "Missed visit");
    },
  });
  await pressButton("Voice log");
  return app;
}

async function openVoiceLogWithoutPermission() {
  const adapters = createFakeAdapters();
  adapters.recorder.isPermissionGranted = false;
  await openVoiceLog(adapters);
  await screen.findByText("Microphone access is off");
  return adapters;
}

async function startRecording() {
  await pressButton("Start recording");
  await screen.findByRole("button", { name: "Stop recording" });
}

async function recordNote() {
  await startRecording();
  await pressButton("Stop recording");
}

function findAudioAttachment() {
  return screen.findByRole("button", { name: AUDIO_BUTTON_NAME });
}

function createPendingResponse() {
  return new Promise(() => {});
}

test("the timer shows the recorded duration", async () => {
  await openVoiceLog();

  await startRecording();

  expect(await screen.findByText("0:20")).toBeVisible();
});

test("a recording opens the editor as an AI draft", async () => {
  await openVoiceLog();

  await recordNote();

  expect(await screen.findByText("AI draft")).toBeVisible();
  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeVisible();
});

test("an AI draft creates no incident before the user saves", async () => {
  const { database } = await openVoiceLog();

  await recordNote();
  await findAudioAttachment();

  expect(database.select().from(incidents).all()).toEqual([]);
});

test("a saved AI draft has the recorded audio attached", async () => {
  const { database, files } = await openVoiceLog();
  await recordNote();
  await findAudioAttachment();

  await pressButton("Save");
  await screen.findByText("History");

  const [{ localPath }] = database.select().from(attachments).all();
  expect(files.contentsByPath.get(localPath!)).toEqual(FAKE_AUDIO_CONTENT);
});

test("recording stops at the duration limit", async () => {
  const { adapters } = await openVoiceLog();
  await startRecording();

  adapters.recorder.status.durationMs = MAX_RECORDING_DURATION_MS;

  expect(await findAudioAttachment()).toBeVisible();
});

test("an offline recording opens the editor with the audio, under the offline banner", async () => {
  const adapters = createFakeAdapters();
  adapters.system.setOnline(false);
  await openVoiceLog(adapters);

  await recordNote();

  expect(await findAudioAttachment()).toBeVisible();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test("a failed upload opens the editor with the audio and the error", async () => {
  const { adapters } = await openVoiceLog();
  adapters.server.setHandler("POST /voice", () => {
    throw new AppError("network_error", "connection reset");
  });

  await recordNote();

  expect(await findAudioAttachment()).toBeVisible();
  expect(screen.getByText(/couldn't connect to make a draft/)).toBeVisible();
});

test("structuring can be skipped", async () => {
  const { adapters } = await openVoiceLog();
  adapters.server.setHandler("GET /voice/{id}", createPendingResponse);
  await recordNote();
  await screen.findByText("Structuring…");

  await pressButton("Fill it in myself");

  expect(await findAudioAttachment()).toBeVisible();
});

test("a draft does not replace a screen that opened during structuring", async () => {
  const { adapters, database } = await openVoiceLog();
  const job = { id: "job", state: "processing", transcript: TRANSCRIPT };
  adapters.server.setHandler("GET /voice/{id}", () => ({ ...job }));
  await recordNote();
  await screen.findByText("Structuring…");
  await act(async () => adapters.links.openUrl("kinlog://invite/ABCD2345"));

  job.state = "done";
  await waitFor(() => expect(listDrafts(database)).toHaveLength(1));
  await screen.findByDisplayValue(TRANSCRIPT, { includeHiddenElements: true });

  expect(screen.getByDisplayValue(/ABCD/)).toBeVisible();
});

test("a recording survives a restart during its upload", async () => {
  const { adapters } = await openVoiceLog();
  adapters.server.setHandler("POST /voice", createPendingResponse);
  await recordNote();
  await screen.findByText(/Uploading/);

  await screen.unmountAsync();
  await renderSignedInApp({ adapters });

  expect(await screen.findByText("1 unfinished voice log")).toBeVisible();
});

test("a recording that a phone call interrupts can still become a draft", async () => {
  const { adapters } = await openVoiceLog();
  await startRecording();

  adapters.recorder.status.isInterrupted = true;
  await pressButton("Make draft");

  expect(await findAudioAttachment()).toBeVisible();
});

test("an incoming Kinlog call stops the recording before it is answered", async () => {
  const { adapters } = await openVoiceLog();
  await startRecording();

  await receiveVoiceCall(adapters.sockets);

  await waitFor(() => expect(adapters.recorder.isMicrophoneOpen).toBe(false));
});

test("backgrounding the app stops and keeps the recording", async () => {
  const { adapters } = await openVoiceLog();
  await startRecording();

  await act(async () => adapters.security.setForeground(false));
  await act(async () => adapters.security.setForeground(true));

  expect(await screen.findByText(/What you said has been kept/)).toBeVisible();
});

test("leaving the screen stops and keeps the recording", async () => {
  const { adapters } = await openVoiceLog();
  await startRecording();

  await pressButton("Back");

  expect(await screen.findByText("1 unfinished voice log")).toBeVisible();
  expect(adapters.recorder.isMicrophoneOpen).toBe(false);
});

test("deleting a pending recording deletes its file", async () => {
  const { adapters, files } = await openVoiceLog();
  await startRecording();
  adapters.recorder.status.isInterrupted = true;

  await pressButton("Delete recording");
  await pressButton("Delete");

  await waitFor(() =>
    expect(screen.queryByText("Unfinished voice log")).toBeNull(),
  );
  expect(files.contentsByPath.size).toBe(0);
});

test("a failed save of the recording can be retried", async () => {
  const { files } = await openVoiceLog();
  jest.spyOn(files, "copyFromUri").mockRejectedValueOnce(new Error("ENOSPC"));
  await recordNote();

  await pressButton("Try again");

  expect(await findAudioAttachment()).toBeVisible();
});

test("a recording that a crash interrupted is offered at the next launch", async () => {
  const adapters = createFakeAdapters();
  const { filePath } = await adapters.recorder.startRecording();

  await renderSignedInApp({
    adapters,
    seedRecords: ({ transaction, currentTime }) =>
      storeStartedRecording(transaction, filePath, currentTime),
  });

  expect(await screen.findByText("1 unfinished voice log")).toBeVisible();
});

test("a denied microphone permission disables recording", async () => {
  await openVoiceLogWithoutPermission();

  expect(
    screen.getByRole("button", { name: "Start recording" }),
  ).toBeDisabled();
});

test("a permission granted in the system settings enables recording", async () => {
  const adapters = await openVoiceLogWithoutPermission();

  await act(async () => adapters.security.setForeground(false));
  adapters.recorder.isPermissionGranted = true;
  await act(async () => adapters.security.setForeground(true));

  expect(
    await screen.findByRole("button", {
      name: "Start recording",
      disabled: false,
    }),
  ).toBeVisible();
});
