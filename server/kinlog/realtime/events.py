"""Publishes to sockets in any API process. Call these functions after the commit."""

from collections.abc import Iterable
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from kinlog.adapters.event_bus import EventBus
from kinlog.core.schemas import ApiModel


class FrameEvent(BaseModel):
    kind: Literal["frame"] = "frame"
    frame_json: str
    only_id: UUID | None = None
    except_id: UUID | None = None

    def is_addressed_to(self, session_id: UUID, connection_id: UUID) -> bool:
        socket_ids = (session_id, connection_id)
        return self.except_id not in socket_ids and (self.only_id is None or self.only_id in socket_ids)


class RevocationEvent(BaseModel):
    kind: Literal["revocation"] = "revocation"


SocketEvent = FrameEvent | RevocationEvent
SOCKET_EVENT_ADAPTER: TypeAdapter[SocketEvent] = TypeAdapter(Annotated[SocketEvent, Field(discriminator="kind")])


def publish_frame(
    event_bus: EventBus,
    user_ids: Iterable[UUID],
    frame: ApiModel,
    *,
    only_id: UUID | None = None,
    except_id: UUID | None = None,
) -> None:
    """Send `frame` to the sockets of `user_ids`. `only_id` and `except_id` are session IDs or connection IDs."""
    event = FrameEvent(frame_json=frame.model_dump_json(), only_id=only_id, except_id=except_id)
    event_bus.publish_event(user_ids, event.model_dump_json())


def close_revoked_sockets(event_bus: EventBus, user_id: UUID) -> None:
    """Make each socket of `user_id` authenticate its token again, and close if that fails."""
    event_bus.publish_event([user_id], RevocationEvent().model_dump_json())
