"""Plain ASGI middleware, because BaseHTTPMiddleware adds a task and a queue to every streamed file."""

import logging
import time
from dataclasses import dataclass

from fastapi import FastAPI
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Fits a 25 MB multipart upload, and 500 mutations with 10,000 characters of 6 bytes each.
MAX_REQUEST_SIZE_BYTES = 32 * 1024 * 1024
DEFAULT_RESPONSE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}

logger = logging.getLogger(__name__)


def check_request_size(size_bytes: int) -> None:
    if size_bytes > MAX_REQUEST_SIZE_BYTES:
        # FastAPI turns any other exception that occurs while it reads a body into a 400.
        raise HTTPException(413, f"request body exceeds max_size_bytes={MAX_REQUEST_SIZE_BYTES}")


@dataclass
class RequestSizeMiddleware:
    """Starlette's own limit answers in plain text, which a client cannot map to an error code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_size_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_size_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size_bytes
            check_request_size(declared_size_bytes)
            message = await receive()
            received_size_bytes += len(message.get("body", b""))
            check_request_size(received_size_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class ResponseHeaderMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_RESPONSE_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


@dataclass
class AccessLogMiddleware:
    """Logs the route's template, because a path or a query can hold a code."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000),
            }
            logger.info("Request handled", extra={"fields": fields})


def add_middleware(app: FastAPI) -> None:
    app.add_middleware(RequestSizeMiddleware)
    app.add_middleware(ResponseHeaderMiddleware)
    app.add_middleware(AccessLogMiddleware)
