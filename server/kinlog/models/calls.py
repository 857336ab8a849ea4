from enum import StrEnum, auto


class CallMode(StrEnum):
    VOICE = auto()
    VIDEO = auto()


class CallState(StrEnum):
    RINGING = auto()
    ACTIVE = auto()
    ENDED = auto()
    MISSED = auto()
    FAILED = auto()


class CallEndReason(StrEnum):
    COMPLETED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    # A device of the callee confirmed that it rang.
    NOT_ANSWERED = auto()
    # No device of the callee rang.
    UNREACHABLE = auto()
    CONNECTION_FAILED = auto()
    CONNECTION_LOST = auto()
