from datetime import datetime
from uuid import UUID

from kinlog.auth.schemas import NormalizedCode
from kinlog.core.schemas import ApiModel, Email
from kinlog.models.invites import InviteStatus


class InviteRequest(ApiModel):
    email: Email


class InviteCodeRequest(ApiModel):
    code: NormalizedCode


class InviteResponse(ApiModel):
    id: UUID
    email: str
    code: str
    status: InviteStatus
    expires_at: datetime
    page_url: str


class InvitePreview(ApiModel):
    inviter_name: str
    inviter_email: str
