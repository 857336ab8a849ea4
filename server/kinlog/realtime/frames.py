"""Frames of the connection itself. Each feature declares its own in its package."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from kinlog.core.errors import ErrorCode
from kinlog.core.schemas import ApiModel, ShortText


class Frame(ApiModel):
    # `type` has a default, and must still be required in openapi.json to discriminate the generated unions.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class AuthFrame(Frame):
    type: Literal["auth"]
    token: ShortText


class AuthOkFrame(Frame):
    type: Literal["auth.ok"] = "auth.ok"


class PingFrame(Frame):
    type: Literal["ping"] = "ping"


class PongFrame(Frame):
    """`last_sequence_numbers` is keyed by conversation ID, and lets the client detect a lost event."""

    type: Literal["pong"] = "pong"
    last_sequence_numbers: dict[UUID, int]


class ResyncFrame(Frame):
    """Events may have been lost, so the client must fetch what it fetches after a reconnect."""

    type: Literal["resync"] = "resync"


class SessionNewFrame(Frame):
    type: Literal["session.new"] = "session.new"


class ErrorFrame(Frame):
    """The IDs repeat those of the rejected frame."""

    type: Literal["error"] = "error"
    code: ErrorCode
    detail: str
    client_message_id: UUID | None = None
    call_id: UUID | None = None
