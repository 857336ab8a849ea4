import json

from websockets.sync.client import ClientConnection

RECEIVE_TIMEOUT_SECONDS = 60


def receive_frame(websocket: ClientConnection):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def send_until_acknowledged(websocket, frame):
    websocket.send(json.dumps(frame))
    while (message := receive_frame(websocket).get("message", {})).get("clientMessageId") != frame["clientMessageId"]:
        pass
    return message
