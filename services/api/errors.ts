import type { ErrorCode, ErrorResponse } from "@/types/api";

export type AppErrorCode = ErrorCode | "network_error";

/** An expected failure, reported by the server or detected on the device. */
export class AppError extends Error {
  name = "AppError";

  constructor(
    readonly code: AppErrorCode,
    detail: string,
  ) {
    super(detail);
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return (
    typeof body === "object" &&
    body !== null &&
    "code" in body &&
    "detail" in body
  );
}

/** A body without an error code comes from a proxy or from an unhandled server error. */
export function createResponseError(status: number, body: unknown): AppError {
  return isErrorResponse(body)
    ? new AppError(body.code, body.detail)
    : new AppError(
        "service_unavailable",
        `response has status=${status} and no error code`,
      );
}

export function hasErrorCode(
  error: unknown,
  ...codes: AppErrorCode[]
): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
