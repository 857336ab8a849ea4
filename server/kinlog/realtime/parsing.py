import json
from contextlib import suppress
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError

from kinlog.core.errors import ApiError, ContentTooLargeError, ErrorCode
from kinlog.core.schemas import ApiModel
from kinlog.realtime.frames import AuthFrame, ErrorFrame
from kinlog.realtime.protocol import ClientFrame

# A 10,000-character body takes up to 120,000 bytes when every character is an escaped surrogate pair.
MAX_FRAME_SIZE_BYTES = 128 * 1024

AUTH_FRAME_ADAPTER = TypeAdapter(AuthFrame)
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(Annotated[ClientFrame, Field(discriminator="type")])

FrameT = TypeVar("FrameT")


class CorrelationIds(ApiModel):
    client_message_id: UUID | None = None
    call_id: UUID | None = None


def decode_frame(data: str | bytes) -> object:
    if isinstance(data, bytes):
        raise ApiError(ErrorCode.INVALID_FRAME, "frame is binary, expected JSON text")
    if len(data.encode()) > MAX_FRAME_SIZE_BYTES:
        raise ContentTooLargeError(ErrorCode.REQUEST_TOO_LARGE, f"frame exceeds max_size_bytes={MAX_FRAME_SIZE_BYTES}")
    try:
        # Pydantic's JSON parser rejects a lone surrogate, which StorableText replaces to keep the rest of the text.
        return json.loads(data)
    except (ValueError, RecursionError):
        raise ApiError(ErrorCode.INVALID_FRAME, "frame is not valid JSON") from None


def parse_frame(adapter: TypeAdapter[FrameT], data: str | bytes) -> FrameT:
    try:
        return adapter.validate_python(decode_frame(data))
    except ValidationError as error:
        detail = "; ".join(f"{issue['loc']!a}: {issue['type']}" for issue in error.errors())
        raise ApiError(ErrorCode.INVALID_FRAME, detail) from None


def build_error_frame(error: ApiError, rejected_data: str | bytes) -> ErrorFrame:
    ids = CorrelationIds()
    with suppress(ApiError, ValidationError):
        ids = CorrelationIds.model_validate(decode_frame(rejected_data))
    return ErrorFrame(
        code=error.code, detail=error.detail, client_message_id=ids.client_message_id, call_id=ids.call_id
    )
