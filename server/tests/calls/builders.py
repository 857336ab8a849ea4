from uuid import UUID, uuid4

from kinlog.models.calls import Call
from tests.conversations.builders import list_messages


def build_invite_frame(conversation_id, **fields):
    return {"type": "call.invite", "callId": str(uuid4()), "conversationId": conversation_id, "mode": "voice", **fields}


def place_call(socket, conversation_id, **fields):
    """Return the ID of the new call."""
    frame = build_invite_frame(conversation_id, **fields)
    assert list_error_codes(socket.exchange_frame(frame)) == []
    return frame["callId"]


def send_call_frame(socket, name, call_id, **fields):
    """Return the frames that the sender received."""
    return socket.exchange_frame({"type": f"call.{name}", "callId": call_id, **fields})


def list_types(frames):
    return [frame["type"] for frame in frames]


def list_error_codes(frames):
    return [frame["code"] for frame in frames if frame["type"] == "error"]


def list_call_logs(client, conversation_id):
    return [message for message in list_messages(client, conversation_id) if message["type"] == "call_log"]


def list_end_reasons(client, conversation_id):
    return [call_log["callEndReason"] for call_log in list_call_logs(client, conversation_id)]


def load_call(runtime, call_id):
    with runtime.session_factory() as session:
        return session.get_one(Call, UUID(call_id))
