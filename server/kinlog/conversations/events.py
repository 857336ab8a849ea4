"""Publishes committed changes to both members."""

from kinlog.adapters.event_bus import EventBus
from kinlog.conversations.frames import ConversationNewFrame, MessageNewFrame
from kinlog.conversations.schemas import MessageResponse
from kinlog.models.conversations import Conversation, Message
from kinlog.realtime.events import publish_frame


def build_message_frame(message: Message) -> MessageNewFrame:
    return MessageNewFrame(message=MessageResponse.model_validate(message))


def publish_message(event_bus: EventBus, conversation: Conversation, message: Message) -> None:
    publish_frame(event_bus, conversation.member_ids, build_message_frame(message))


def publish_new_conversation(event_bus: EventBus, conversation: Conversation) -> None:
    publish_frame(event_bus, conversation.member_ids, ConversationNewFrame(conversation_id=conversation.id))
