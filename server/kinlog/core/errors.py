import errno
from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    UNAUTHENTICATED = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()

    CODE_INVALID = auto()
    ACCOUNT_ERASED = auto()
    SESSION_TOO_NEW = auto()

    INVALID_FIELDS = auto()
    UNKNOWN_REFERENCE = auto()
    OCCURRED_AT_IN_FUTURE = auto()
    RECORD_PURGED = auto()
    TOO_MANY_ATTACHMENTS = auto()

    FILE_TOO_LARGE = auto()
    FILE_UNREADABLE = auto()
    FILE_HAS_LOCATION = auto()
    HASH_MISMATCH = auto()
    STORAGE_QUOTA_EXCEEDED = auto()
    STORAGE_FULL = auto()

    INVITE_NOT_FOUND = auto()
    INVITE_EMAIL_MISMATCH = auto()
    INVITE_EXPIRED = auto()
    INVITE_REVOKED = auto()
    INVITE_USED = auto()
    INVITE_SELF = auto()
    CONVERSATION_EXISTS = auto()
    CONVERSATION_LIMIT = auto()
    CONVERSATION_CLOSED = auto()
    CLOSED_BY_OTHER_MEMBER = auto()
    INVALID_FRAME = auto()

    NO_MATCHING_RECORDS = auto()
    REPORT_TOO_LARGE = auto()
    JOB_FAILED = auto()

    AUDIO_UNREADABLE = auto()
    AUDIO_TOO_LONG = auto()
    NO_SPEECH = auto()

    CALLS_UNAVAILABLE = auto()
    CALLS_DISABLED = auto()
    CALL_IN_PROGRESS = auto()
    CALL_STATE_CONFLICT = auto()


class ApiError(Exception):
    """An expected failure. `detail` is for developers and never holds user content."""

    status_code = 400

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, detail)


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidRequestError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def is_storage_full_error(error: Exception) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)
