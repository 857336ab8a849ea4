"""Every frame of /ws, and the handler of each frame that a client sends after `auth`."""

from kinlog.calls.frames import ClientCallFrame, ServerCallFrame
from kinlog.conversations import socket_handlers as conversation_handlers
from kinlog.conversations.frames import ConversationClientFrame, ConversationServerFrame
from kinlog.realtime.context import FrameHandlers
from kinlog.realtime.frames import AuthOkFrame, ErrorFrame, PingFrame, PongFrame, ResyncFrame, SessionNewFrame

ClientFrame = PingFrame | ConversationClientFrame | ClientCallFrame
ServerFrame = (
    AuthOkFrame | PongFrame | ResyncFrame | SessionNewFrame | ErrorFrame | ConversationServerFrame | ServerCallFrame
)

FRAME_HANDLERS: FrameHandlers = {
    **conversation_handlers.FRAME_HANDLERS,
}
