from typing import Literal, Self
from uuid import UUID

from pydantic import PositiveInt, model_validator

from kinlog.conversations.schemas import MessageReadResponse, MessageResponse
from kinlog.core.schemas import LongText
from kinlog.realtime.frames import Frame


class MessageSendFrame(Frame):
    type: Literal["message.send"] = "message.send"
    conversation_id: UUID
    client_message_id: UUID
    body: LongText = ""
    attachment_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body.strip() and self.attachment_id is None:
            raise ValueError("body is blank and attachment_id is null")
        return self


class MessageReadRequestFrame(Frame):
    type: Literal["message.read"] = "message.read"
    conversation_id: UUID
    sequence_number: PositiveInt


class MessageNewFrame(Frame):
    type: Literal["message.new"] = "message.new"
    message: MessageResponse


class MessageReadFrame(Frame, MessageReadResponse):
    type: Literal["message.read"] = "message.read"


class ConversationNewFrame(Frame):
    type: Literal["conversation.new"] = "conversation.new"
    conversation_id: UUID


ConversationClientFrame = MessageSendFrame | MessageReadRequestFrame
ConversationServerFrame = MessageNewFrame | MessageReadFrame | ConversationNewFrame
