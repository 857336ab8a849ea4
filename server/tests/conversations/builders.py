import json
from uuid import uuid4


def create_invite(inviter_client, email):
    return inviter_client.post("/invites", json={"email": email}).raise_for_status().json()


def start_conversation(inviter_client, invitee_client):
    """Return the ID of a new conversation."""
    invite = create_invite(inviter_client, invitee_client.get("/me").json()["email"])
    return invitee_client.post("/invites/accept", json={"code": invite["code"]}).raise_for_status().json()["id"]


def list_messages(client, conversation_id, since=0):
    response = client.get(f"/conversations/{conversation_id}/messages", params={"since": since})
    return response.raise_for_status().json()["messages"]


def upload_conversation_file(client, conversation_id, content=b"Swim at 4", file_name="schedule.txt"):
    return client.post(f"/conversations/{conversation_id}/files", files={"file": (file_name, content)})


def build_send_frame(conversation_id, body="Pickup is at 5", **fields):
    return {
        "type": "message.send",
        "conversationId": conversation_id,
        "clientMessageId": str(uuid4()),
        "body": body,
        **fields,
    }


def build_read_frame(conversation_id, sequence_number):
    return {"type": "message.read", "conversationId": conversation_id, "sequenceNumber": sequence_number}


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    def send_frame(self, frame):
        self.websocket.send_text(json.dumps(frame))

    def receive_frame(self):
        return self.websocket.receive_json()

    def drain_frames(self):
        """Return the frames that precede the answer to a ping, so that a missing frame fails instead of blocking."""
        self.send_frame({"type": "ping"})
        frames = []
        while (frame := self.receive_frame())["type"] != "pong":
            frames.append(frame)
        return frames

    def exchange_frame(self, frame):
        """Send `frame`, wait until its handler has returned, and return the frames received."""
        self.send_frame(frame)
        return self.drain_frames()

    def send_message(self, conversation_id, body="Pickup is at 5", **fields):
        """Return the acknowledged message."""
        return self.exchange_frame(build_send_frame(conversation_id, body, **fields))[-1]["message"]
