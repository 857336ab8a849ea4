"""Maps exceptions to `{code, detail}` responses."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from kinlog.core.database import DATABASE_OUTAGE_ERRORS
from kinlog.core.errors import ApiError, ErrorCode, is_storage_full_error

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}

logger = logging.getLogger(__name__)


def build_error_response(status_code: int, code: ErrorCode, detail: str) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(f"{issue['loc']!a}: {issue['msg']!a}" for issue in error.errors())
        return build_error_response(422, ErrorCode.INVALID_REQUEST, detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return build_error_response(400, ErrorCode.INVALID_REQUEST, "client disconnected during the request body")

    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error).__name__)
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)

    @app.exception_handler(OSError)
    async def handle_full_storage(_request: Request, error: OSError) -> JSONResponse:
        if not is_storage_full_error(error):
            raise error
        logger.error("STORAGE_DIRECTORY has no free space")
        return build_error_response(507, ErrorCode.STORAGE_FULL, "storage volume has no free space")

    # Starlette raises the exception again after this response, so uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(500, ErrorCode.SERVICE_UNAVAILABLE, "unhandled server error")
