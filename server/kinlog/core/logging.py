"""One JSON object a line on stderr. Log IDs and counts, never content, codes, tokens or addresses."""

import json
import logging
import traceback
from datetime import UTC, datetime

SERVER_LOGGER_NAMES = ["uvicorn", "uvicorn.error", "celery"]
# uvicorn.access logs paths, which can hold a code. The others quote the file that they parse.
SILENCED_LOGGER_NAMES = ["uvicorn.access", "python_multipart", "pypdf", "PIL", "libav", "fontTools"]


def format_message(record: logging.LogRecord) -> str:
    """Omit a library's message arguments, which can hold a URL, a client address or an exception's text."""
    if record.name.startswith("kinlog."):
        return record.getMessage()
    return record.msg.partition("\n")[0] if isinstance(record.msg, str) else type(record.msg).__name__


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the exception's text: database and validation errors quote the rejected value."""
    cause = error.__cause__ or error.__context__
    nested_errors = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    return {
        "type": type(error).__name__,
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)
        ],
        "cause_type": type(cause).__name__ if cause else None,
        "nested": [describe_exception(nested_error) for nested_error in nested_errors],
    }


class JsonFormatter(logging.Formatter):
    """Adds the keys that a caller passes as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("kinlog").setLevel(logging.INFO)
    for name in SERVER_LOGGER_NAMES:
        server_logger = logging.getLogger(name)
        server_logger.handlers = []
        server_logger.propagate = True
        server_logger.setLevel(logging.WARNING)
    for name in SILENCED_LOGGER_NAMES:
        silenced_logger = logging.getLogger(name)
        silenced_logger.handlers = [logging.NullHandler()]
        silenced_logger.propagate = False
