"""Every frame of /ws that follows `auth`."""

from kinlog.calls.frames import ClientCallFrame, ServerCallFrame
from kinlog.conversations.frames import ConversationClientFrame, ConversationServerFrame
from kinlog.realtime.frames import AuthOkFrame, ErrorFrame, PingFrame, PongFrame, ResyncFrame, SessionNewFrame

ClientFrame = PingFrame | ConversationClientFrame | ClientCallFrame
ServerFrame = (
    AuthOkFrame | PongFrame | ResyncFrame | SessionNewFrame | ErrorFrame | ConversationServerFrame | ServerCallFrame
)
