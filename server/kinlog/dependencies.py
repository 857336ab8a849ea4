"""FastAPI dependencies that routers share."""

from collections.abc import Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from kinlog.auth.sessions import AuthenticatedUser, authenticate_token
from kinlog.core.errors import ErrorCode, UnauthenticatedError
from kinlog.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def open_session(runtime: RuntimeDependency) -> Iterator[Session]:
    """The route commits. Anything that it leaves uncommitted is rolled back."""
    with runtime.session_factory() as session:
        yield session


def get_current_user(runtime: RuntimeDependency, credentials: BearerCredentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "Authorization header has no bearer token")
    # A separate session returns its connection before a route streams a slow upload.
    with runtime.session_factory() as session:
        return authenticate_token(session, runtime.settings, credentials.credentials)


async def get_current_time(runtime: RuntimeDependency) -> datetime:
    return runtime.clock.get_current_time()


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
ClientAddress = Annotated[str, Depends(get_client_address)]
