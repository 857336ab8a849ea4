import { AppError, type AppErrorCode } from "./errors";

const UNKNOWN_ERROR_MESSAGE = "Something went wrong. Please try again.";

const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  network_error:
    "Kinlog couldn't connect. Check your connection and try again.",
  invalid_request: "Some details weren't accepted. Check them and try again.",
  not_found: "That isn't available.",
  unauthenticated: "Please sign in again.",
  rate_limited:
    "That's too many attempts for now. Wait a few minutes and try again.",
  request_too_large: "That's too much to send at once.",
  service_unavailable:
    "Kinlog isn't available right now. Please try again shortly.",
  mail_unavailable:
    "We couldn't send the email. Check the address and try again.",

  code_invalid:
    "That code is wrong or has expired. Check it, or ask for a new one.",
  account_erased: "This account has been deleted.",
  session_too_new:
    "For your safety, do this on the phone where you created the account, or after 7 days signed in on this one.",

  invalid_fields:
    "Some details weren't accepted. Open the record and check them.",
  unknown_reference: "This refers to something that isn't backed up yet.",
  occurred_at_in_future:
    "The time is in the future. Check it, and your phone's clock.",
  record_purged: "This record was permanently deleted.",
  too_many_attachments: "An incident can have up to 20 files.",

  file_too_large: "That file is over the 25 MB limit.",
  file_unreadable: "That file couldn't be read. It may be damaged.",
  file_has_location:
    "This file may show where a photo was taken, and Kinlog can't remove that. Send the photos on their own instead.",
  hash_mismatch: "The file didn't arrive intact. Please try again.",
  storage_quota_exceeded:
    "Your account's storage is full. The file stays on this phone.",
  storage_full: "Kinlog can't store files right now. Please try again later.",

  invite_not_found: "We don't recognise that code. Check it and try again.",
  invite_email_mismatch:
    "This invite is for a different email address. Sign in with the address it was made for.",
  invite_expired: "This invite has expired. Ask for a new one.",
  invite_revoked: "This invite was cancelled. Ask for a new one.",
  invite_used: "This invite has already been used.",
  invite_self: "You can't start a conversation with yourself.",
  conversation_exists: "You already have a conversation with this person.",
  conversation_limit: "Each account can have up to 3 open conversations.",
  conversation_closed: "This conversation is closed.",
  closed_by_other_member:
    "Only the parent who closed this conversation can reopen it.",
  invalid_frame: "That couldn't be sent. Check it and try again.",

  no_matching_records: "Nothing matches. Try other dates or fewer filters.",
  report_too_large: "That's too much for one PDF. Choose a shorter period.",
  job_failed: "That couldn't be finished. Please try again.",

  audio_unreadable: "The recording couldn't be read.",
  audio_too_long: "The recording is longer than 5 minutes.",
  no_speech: "We couldn't hear any speech in the recording.",

  calls_unavailable: "Calls aren't available on this Kinlog server.",
  calls_disabled: "Calls are turned off in this conversation.",
  call_in_progress: "You're already in a call.",
  call_state_conflict: "That call has ended or was answered on another phone.",
};

export function getErrorCodeMessage(code: AppErrorCode): string {
  // A newer server can send a code that this release does not have.
  return ERROR_MESSAGES[code] ?? UNKNOWN_ERROR_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError
    ? getErrorCodeMessage(error.code)
    : UNKNOWN_ERROR_MESSAGE;
}
