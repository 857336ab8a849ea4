import type { StructuringResult } from "@/domain/voice/incidentPrefill";
import type { PendingRecording } from "@/domain/voice/recording";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import {
  AppError,
  type AppErrorCode,
  hasErrorCode,
} from "@/services/api/errors";
import { getVoiceJob } from "@/services/api/generated";
import { uploadFile } from "@/services/files/transfers";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type { VoiceJobResponse } from "@/types/api";

const POLL_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_FAILURE_COUNT = 20;
const PROCESSING_TIMEOUT_MS = 3 * 60 * 1000;

// The general message for most codes asks for a retry, which the editor does not offer.
const FAILURE_REASONS: Partial<Record<AppErrorCode, string>> = {
  network_error: "Kinlog couldn't connect to make a draft.",
  rate_limited:
    "You've made a lot of voice logs in a short time, so there's no draft for this one.",
  no_speech: getErrorCodeMessage("no_speech"),
  audio_unreadable: getErrorCodeMessage("audio_unreadable"),
  audio_too_long: getErrorCodeMessage("audio_too_long"),
};
const DEFAULT_FAILURE_REASON = "We couldn't make a draft from your recording.";
const TIMEOUT_REASON = "Making the draft took too long.";

type StructuringOptions = {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onUploadProgress: (fraction: number) => void;
};

function describeFailure(reason = DEFAULT_FAILURE_REASON): string {
  return `${reason} The audio is attached, and you can fill in the details.`;
}

/** Returns the last known job, which is still processing after a timeout or an abort. */
async function waitForJob(
  { api }: Workspace,
  createdJob: VoiceJobResponse,
  signal: AbortSignal,
): Promise<VoiceJobResponse> {
  let job = createdJob;
  let failureCount = 0;
  const deadlineMs = Date.now() + PROCESSING_TIMEOUT_MS;
  while (
    job.state === "processing" &&
    !signal.aborted &&
    Date.now() < deadlineMs
  ) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      job = (
        await getVoiceJob({
          client: api.client,
          path: { job_id: job.id },
          signal,
        })
      ).data;
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const isTransient = hasErrorCode(
        error,
        "network_error",
        "service_unavailable",
      );
      if (!isTransient || failureCount > MAX_CONSECUTIVE_FAILURE_COUNT)
        throw error;
    }
  }
  return job;
}

/** Never rejects: every failure resolves to a result with `errorMessage`. */
export async function structureRecording(
  workspace: Workspace,
  { file, recordedAt, timeZone }: PendingRecording,
  { signal, onUploadProgress }: StructuringOptions,
): Promise<StructuringResult> {
  try {
    const createdJob = await uploadFile<VoiceJobResponse>(workspace, {
      method: "POST",
      urlPath: "/voice",
      path: file.localPath,
      multipart: {
        fieldName: "audio",
        mime: file.mime,
        fields: { recordedAt, timeZone },
      },
      onProgress: onUploadProgress,
      signal,
    });
    onUploadProgress(1);
    const { state, transcript, fields, error } = await waitForJob(
      workspace,
      createdJob,
      signal,
    );
    if (state === "done") return { transcript, fields };
    return {
      transcript,
      errorMessage: describeFailure(
        error ? FAILURE_REASONS[error] : TIMEOUT_REASON,
      ),
    };
  } catch (error) {
    if (error instanceof AppError)
      return { errorMessage: describeFailure(FAILURE_REASONS[error.code]) };
    logError("structureRecording", error);
    return { errorMessage: describeFailure() };
  }
}
