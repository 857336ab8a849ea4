import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { AppError } from "@/services/api/errors";
import { PENDING_RECORDING } from "@/test-utils/voiceRecords";

import { structureRecording } from "./structureRecording";

const PROCESSING_JOB = { id: "job", state: "processing" };

afterEach(() => jest.useRealTimers());

async function runStructuring(
  handlePoll: () => unknown,
  { signal } = new AbortController(),
) {
  const server = new InMemoryApi();
  server.setHandler("POST /voice", () => PROCESSING_JOB);
  server.setHandler("GET /voice/{id}", handlePoll);
  const workspace = await createFakeWorkspace(server);
  await workspace.files.writeText(PENDING_RECORDING.file.localPath, "audio");
  jest.useFakeTimers();
  const result = structureRecording(workspace, PENDING_RECORDING, {
    signal,
    onUploadProgress: () => {},
  });
  await jest.runAllTimersAsync();
  return result;
}

test("a job that never finishes times out", async () => {
  const { errorMessage } = await runStructuring(() => PROCESSING_JOB);

  expect(errorMessage).toMatch(/took too long/);
});

test("a failed job reports its cause", async () => {
  const { errorMessage } = await runStructuring(() => ({
    state: "failed",
    error: "no_speech",
  }));

  expect(errorMessage).toMatch(/couldn't hear any speech/);
});

test("polling continues after a transient failure", async () => {
  const handlePoll = jest
    .fn()
    .mockRejectedValueOnce(
      new AppError("service_unavailable", "database is unavailable"),
    )
    .mockResolvedValue({ state: "done", transcript: "He was late." });

  expect(await runStructuring(handlePoll)).toEqual({
    transcript: "He was late.",
  });
});

test("polling continues on a connection that fails intermittently", async () => {
  let pollCount = 0;

  const result = await runStructuring(() => {
    pollCount += 1;
    if (pollCount % 2 === 1)
      throw new AppError("network_error", "connection reset");
    return pollCount < 100
      ? PROCESSING_JOB
      : { state: "done", transcript: "He was late." };
  });

  expect(result).toEqual({ transcript: "He was late." });
});

test("polling ends after an abort", async () => {
  const abortController = new AbortController();
  const handlePoll = jest.fn(() => {
    abortController.abort();
    return PROCESSING_JOB;
  });

  await runStructuring(handlePoll, abortController);

  expect(handlePoll).toHaveBeenCalledTimes(1);
});
