from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.auth.sessions import AuthenticatedUser
from kinlog.core.schemas import ApiModel
from kinlog.runtime import Runtime


@dataclass(frozen=True)
class FrameContext:
    """What a frame handler receives. The handler commits `session`; an ApiError becomes an error frame."""

    runtime: Runtime
    session: Session
    user: AuthenticatedUser
    connection_id: UUID
    current_time: datetime
    # Sends to this connection without the event bus.
    send_reply: Callable[[ApiModel], None]


FrameHandlers = dict[type[ApiModel], Callable[[FrameContext, Any], None]]
