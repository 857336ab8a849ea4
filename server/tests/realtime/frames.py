import json

from websockets.sync.client import ClientConnection

RECEIVE_TIMEOUT_SECONDS = 60


def receive_frame(websocket: ClientConnection):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def wait_for_frame(websocket, frame_type):
    """Skip other frames, such as the `resync` of a process that was slow to subscribe to Redis."""
    while (frame := receive_frame(websocket))["type"] != frame_type:
        pass
    return frame


def send_until_acknowledged(websocket, frame):
    websocket.send(json.dumps(frame))
    while True:
        message = wait_for_frame(websocket, "message.new")["message"]
        if message["clientMessageId"] == frame["clientMessageId"]:
            return message
