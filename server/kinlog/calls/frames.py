"""The call frames of /ws. docs/calls.md describes their order."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kinlog.adapters.ice_policy import IceConfiguration
from kinlog.core.schemas import ApiModel
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.realtime.frames import Frame

MAX_SDP_LENGTH = 32_000
MAX_CANDIDATE_LENGTH = 1_000

SdpToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9+/_-]{0,256}$")]
ConnectionFailure = Literal[CallEndReason.CONNECTION_FAILED, CallEndReason.CONNECTION_LOST]


def is_none(value: object) -> bool:
    return value is None


class SessionDescription(ApiModel):
    type: Literal["offer", "answer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class IceCandidate(ApiModel):
    candidate: str = Field(max_length=MAX_CANDIDATE_LENGTH)
    sdp_mid: SdpToken | None = None
    sdp_m_line_index: int | None = Field(default=None, ge=0, le=255)
    username_fragment: SdpToken | None = Field(default=None, exclude_if=is_none)


class CallInviteFrame(Frame):
    type: Literal["call.invite"] = "call.invite"
    call_id: UUID
    conversation_id: UUID
    mode: CallMode


class CallRingingFrame(Frame):
    """A device of the callee reports that it rings. The caller never receives this frame."""

    type: Literal["call.ringing"] = "call.ringing"
    call_id: UUID


class CallAcceptFrame(Frame):
    type: Literal["call.accept"] = "call.accept"
    call_id: UUID


class CallResumeFrame(Frame):
    """Requests the call's current state after the socket or the media connection dropped."""

    type: Literal["call.resume"] = "call.resume"
    call_id: UUID


class CallEndFrame(Frame):
    type: Literal["call.end"] = "call.end"
    call_id: UUID
    failure: ConnectionFailure | None = None


class CallSignalFrame(Frame):
    type: Literal["call.signal"] = "call.signal"
    call_id: UUID
    description: SessionDescription | None = Field(default=None, exclude_if=is_none)
    candidate: IceCandidate | None = Field(default=None, exclude_if=is_none)

    @model_validator(mode="after")
    def require_one_payload(self) -> Self:
        if (self.description is None) == (self.candidate is None):
            raise ValueError("exactly one of description and candidate is required")
        return self


class CallMediaFrame(Frame):
    """Tells the peer that the microphone or camera is off, which its media tracks do not report."""

    type: Literal["call.media"] = "call.media"
    call_id: UUID
    is_muted: bool
    is_camera_on: bool


class CallInvitedFrame(CallInviteFrame):
    caller_name: str


class CallAcceptedFrame(CallAcceptFrame):
    ice_configuration: IceConfiguration


class CallDismissedFrame(Frame):
    """Stops the ringing on the callee's devices after one of them accepted."""

    type: Literal["call.dismiss"] = "call.dismiss"
    call_id: UUID


class CallEndedFrame(Frame):
    type: Literal["call.end"] = "call.end"
    call_id: UUID
    end_reason: CallEndReason


ClientCallFrame = (
    CallInviteFrame
    | CallRingingFrame
    | CallAcceptFrame
    | CallResumeFrame
    | CallEndFrame
    | CallSignalFrame
    | CallMediaFrame
)
ServerCallFrame = (
    CallInvitedFrame | CallAcceptedFrame | CallDismissedFrame | CallEndedFrame | CallSignalFrame | CallMediaFrame
)
