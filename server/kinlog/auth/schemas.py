import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinlog.core.schemas import ApiModel, Email, Name, ShortText
from kinlog.models.accounts import UserRole


def normalize_code(code: str) -> str:
    """Remove the separators, letter case and character width that typing or pasting adds."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", code)).upper()


NormalizedCode = Annotated[ShortText, AfterValidator(normalize_code)]


class CodeRequest(ApiModel):
    email: Email


class SignInCodeRequest(CodeRequest):
    requester_id: UUID = Field(
        default=UUID(int=0),
        description="A random ID, the same in both requests. Only its holder can use, replace or invalidate the code.",
    )


class VerifyRequest(SignInCodeRequest):
    code: NormalizedCode
    device_name: Name = "Unknown device"
    previous_token: ShortText | None = Field(
        default=None, description="A revoked token for this email whose records are still on the device."
    )


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: UserRole
    email_notifications_enabled: bool
    created_at: datetime


class SignInResponse(ApiModel):
    token: str
    user: UserResponse


class ProfileUpdate(ApiModel):
    display_name: Name | None = None
    email_notifications_enabled: bool | None = None
