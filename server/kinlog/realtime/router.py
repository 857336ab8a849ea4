import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool

from kinlog.auth.sessions import AuthenticatedUser, authenticate_token
from kinlog.core.database import DATABASE_OUTAGE_ERRORS
from kinlog.core.errors import ApiError, ErrorCode
from kinlog.dependencies import RuntimeDependency
from kinlog.realtime.connection import Connection, receive_data
from kinlog.realtime.frames import ErrorFrame
from kinlog.realtime.parsing import AUTH_FRAME_ADAPTER, parse_frame
from kinlog.runtime import Runtime

AUTH_FRAME_TIMEOUT_SECONDS = 10

router = APIRouter(tags=["realtime"])


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        user = await run_in_threadpool(authenticate_socket, runtime, token)
        await Connection(websocket, runtime, user).exchange_frames()
    except* WebSocketDisconnect:
        pass
    except* ApiError as error_group:
        await close_with_error(websocket, next(e for e in error_group.exceptions if isinstance(e, ApiError)))
    except* DATABASE_OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTH_FRAME_TIMEOUT_SECONDS):
            return parse_frame(AUTH_FRAME_ADAPTER, await receive_data(websocket)).token
    except TimeoutError:
        # Not `unauthenticated`, which would sign out a client whose only fault is a slow network.
        raise ApiError(
            ErrorCode.INVALID_FRAME, f"no auth frame within timeout_seconds={AUTH_FRAME_TIMEOUT_SECONDS}"
        ) from None


def authenticate_socket(runtime: Runtime, token: str) -> AuthenticatedUser:
    with runtime.session_factory() as session:
        return authenticate_token(session, runtime.settings, token)


async def close_with_error(websocket: WebSocket, error: ApiError) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.send_text(ErrorFrame(code=error.code, detail=error.detail).model_dump_json())
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
