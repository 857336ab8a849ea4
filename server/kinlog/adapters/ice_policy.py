import base64
import hmac
from datetime import datetime, timedelta
from typing import Literal, Protocol
from uuid import UUID

from kinlog.core.errors import ErrorCode, UnavailableError
from kinlog.core.schemas import ApiModel
from kinlog.core.settings import Settings

CREDENTIAL_LIFETIME = timedelta(minutes=10)


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(ApiModel):
    """A subset of WebRTC's RTCConfiguration."""

    ice_servers: list[IceServer]
    ice_transport_policy: Literal["all", "relay"]


class IcePolicy(Protocol):
    is_available: bool
    is_relay_only: bool

    def create_configuration(self, call_id: UUID, current_time: datetime) -> IceConfiguration: ...


class CallsUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CALLS_UNAVAILABLE, "TURN_URL or TURN_SECRET is not set")


class RelayOnlyPolicy:
    """Issues credentials in the format of coturn's `use-auth-secret`. TURN_URL is a comma-separated list."""

    is_relay_only = True

    def __init__(self, settings: Settings) -> None:
        self._urls = [url.strip() for url in (settings.turn_url or "").split(",") if url.strip()]
        self._secret = settings.turn_secret.get_secret_value() if settings.turn_secret else ""
        self.is_available = bool(self._urls and self._secret)

    def create_configuration(self, call_id: UUID, current_time: datetime) -> IceConfiguration:
        if not self.is_available:
            raise CallsUnavailableError
        expires_at = current_time + CREDENTIAL_LIFETIME
        username = f"{int(expires_at.timestamp())}:{call_id}"
        credential = base64.b64encode(hmac.digest(self._secret.encode(), username.encode(), "sha1")).decode()
        return IceConfiguration(
            ice_servers=[IceServer(urls=self._urls, username=username, credential=credential)],
            ice_transport_policy="relay",
        )
