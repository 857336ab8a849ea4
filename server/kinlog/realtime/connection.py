"""One authenticated socket: a reader that handles frames in order, and a writer that drains a bounded queue."""

import asyncio
import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import uuid4

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool

from kinlog.auth.sessions import AuthenticatedUser, TokenClaims, authenticate_claims
from kinlog.calls.socket_handlers import CALL_TICK_SECONDS, CallSocketHandler
from kinlog.conversations.socket_handlers import FRAME_HANDLERS
from kinlog.core.database import DATABASE_OUTAGE_ERRORS
from kinlog.core.errors import ApiError, ErrorCode, UnauthenticatedError, UnavailableError
from kinlog.core.schemas import ApiModel
from kinlog.rate_limits.service import RateLimit
from kinlog.realtime.context import FrameContext
from kinlog.realtime.events import SOCKET_EVENT_ADAPTER, FrameEvent, RevocationEvent, SocketEvent
from kinlog.realtime.frames import AuthOkFrame, ResyncFrame
from kinlog.realtime.parsing import CLIENT_FRAME_ADAPTER, build_error_frame, parse_frame
from kinlog.runtime import Runtime

FRAMES_PER_CONNECTION = RateLimit("frames_per_connection", max_count=600, window=timedelta(minutes=1))
MAX_QUEUED_EVENT_COUNT = 1000
# Bounds how long a revoked session receives frames when its RevocationEvent is lost.
IDLE_AUTHENTICATION_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


async def receive_data(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    data: str | bytes = message["bytes"] if message.get("text") is None else message["text"]
    return data


class Connection:
    def __init__(self, websocket: WebSocket, runtime: Runtime, user: AuthenticatedUser) -> None:
        self._id = uuid4()
        self._websocket = websocket
        self._runtime = runtime
        self._user = user
        self._claims = TokenClaims(session_id=user.session_id, user_id=user.id)
        self._event_loop = asyncio.get_running_loop()
        self._events: asyncio.Queue[SocketEvent] = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        self._has_dropped_events = False
        self._frame_count = 0
        self._frame_count_expires_at = runtime.clock.get_current_time()
        self._calls = CallSocketHandler()
        self._frame_handlers = FRAME_HANDLERS | self._calls.frame_handlers
        self._handler_lock = asyncio.Lock()

    async def exchange_frames(self) -> None:
        """Run until the client disconnects or its session is revoked, and raise the cause in an ExceptionGroup."""
        # Subscribing before auth.ok leaves no gap between the client's catch-up fetch and live events.
        unsubscribe = await run_in_threadpool(self._runtime.event_bus.add_subscriber, self._user.id, self)
        try:
            await self._run_call_hook(self._calls.handle_open)
            await self._websocket.send_text(AuthOkFrame().model_dump_json())
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(self._write_frames)
                task_group.start_soon(self._read_frames)
                task_group.start_soon(self._run_call_ticks)
        finally:
            unsubscribe()
            with anyio.CancelScope(shield=True):
                await self._run_call_hook(self._calls.handle_close)

    def handle_event(self, payload: str) -> None:
        event = SOCKET_EVENT_ADAPTER.validate_json(payload)
        if isinstance(event, RevocationEvent) or event.is_addressed_to(self._user.session_id, self._id):
            self._event_loop.call_soon_threadsafe(self._enqueue_event, event)

    def handle_lost_events(self) -> None:
        self._event_loop.call_soon_threadsafe(self._enqueue_event, RevocationEvent())
        self._send_frame(ResyncFrame())

    def _send_frame(self, frame: ApiModel) -> None:
        self._event_loop.call_soon_threadsafe(self._enqueue_event, FrameEvent(frame_json=frame.model_dump_json()))

    def _enqueue_event(self, event: SocketEvent) -> None:
        # A dropped event can be a revocation, so later events are dropped too until the queue has drained.
        if self._has_dropped_events or self._events.full():
            self._has_dropped_events = True
        else:
            self._events.put_nowait(event)

    async def _write_frames(self) -> None:
        while True:
            event = await self._events.get()
            if isinstance(event, RevocationEvent):
                await run_in_threadpool(self._check_session)
            else:
                await self._websocket.send_text(event.frame_json)
            if self._has_dropped_events and self._events.empty():
                self._has_dropped_events = False
                self.handle_lost_events()

    async def _read_frames(self) -> None:
        while True:
            try:
                async with asyncio.timeout(IDLE_AUTHENTICATION_INTERVAL_SECONDS):
                    data = await receive_data(self._websocket)
            except TimeoutError:
                self._enqueue_event(RevocationEvent())
                continue
            try:
                async with self._handler_lock:
                    await run_in_threadpool(self._handle_frame, data)
            except UnauthenticatedError:
                raise
            except ApiError as error:
                self._send_frame(build_error_frame(error, data))

    async def _run_call_ticks(self) -> None:
        while True:
            await asyncio.sleep(CALL_TICK_SECONDS)
            if self._calls.call_id:
                await self._run_call_hook(self._calls.handle_tick)

    async def _run_call_hook(self, hook: Callable[[FrameContext], None]) -> None:
        def run_with_context() -> None:
            with self._runtime.session_factory() as session:
                current_time = self._runtime.clock.get_current_time()
                hook(FrameContext(self._runtime, session, self._user, self._id, current_time, self._send_frame))

        try:
            async with self._handler_lock:
                await run_in_threadpool(run_with_context)
        except DATABASE_OUTAGE_ERRORS as error:
            logger.error("Database unavailable in %s: %s", hook.__name__, type(error).__name__)

    def _check_session(self) -> None:
        with self._runtime.session_factory() as session:
            authenticate_claims(session, self._claims)

    def _handle_frame(self, data: str | bytes) -> None:
        current_time = self._runtime.clock.get_current_time()
        try:
            with self._runtime.session_factory() as session:
                user = authenticate_claims(session, self._claims)
                self._enforce_frame_limit(current_time)
                frame = parse_frame(CLIENT_FRAME_ADAPTER, data)
                context = FrameContext(self._runtime, session, user, self._id, current_time, self._send_frame)
                self._frame_handlers[type(frame)](context, frame)
        except DATABASE_OUTAGE_ERRORS as error:
            logger.error("Database unavailable: %s", type(error).__name__)
            raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable") from None

    def _enforce_frame_limit(self, current_time: datetime) -> None:
        if current_time >= self._frame_count_expires_at:
            self._frame_count = 0
            self._frame_count_expires_at = current_time + FRAMES_PER_CONNECTION.window
        self._frame_count += 1
        self._runtime.rate_limiter.check_count(FRAMES_PER_CONNECTION, self._frame_count)
