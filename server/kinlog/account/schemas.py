from datetime import datetime
from uuid import UUID

from kinlog.auth.schemas import NormalizedCode
from kinlog.core.schemas import ApiModel, Email
from kinlog.models.accounts import AccountNoticeKind


class SessionResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    is_current: bool


class AccountNoticeResponse(ApiModel):
    id: UUID
    kind: AccountNoticeKind
    device_name: str
    created_at: datetime


class EmailChangeRequest(ApiModel):
    email: Email
    code: NormalizedCode


class AccountDeletionRequest(ApiModel):
    code: NormalizedCode


class AccountDeletionResponse(ApiModel):
    erases_at: datetime
