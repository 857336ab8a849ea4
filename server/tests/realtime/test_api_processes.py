import json

from tests.conversations.builders import build_send_frame, list_messages
from tests.realtime.frames import send_until_acknowledged, wait_for_frame


def test_message_crosses_processes(conversation_id, sender, recipient):
    message = send_until_acknowledged(sender, build_send_frame(conversation_id))

    assert wait_for_frame(recipient, "message.new")["message"] == message


def test_killing_a_process_loses_and_duplicates_nothing(
    conversation_id, sender, recipient, api_processes, connect_to_process, owner_client, coparent_client
):
    bodies = [f"Message {index}" for index in range(60)]
    frames = [build_send_frame(conversation_id, body) for body in bodies]
    for frame in frames[:40]:
        sender.send(json.dumps(frame))
    wait_for_frame(recipient, "message.new")

    api_processes[0].process.kill()
    reconnected_sender = connect_to_process(api_processes[1], owner_client)
    for frame in frames:
        send_until_acknowledged(reconnected_sender, frame)

    assert [message["body"] for message in list_messages(coparent_client, conversation_id)] == bodies


def test_heartbeat_reveals_a_message_sent_while_redis_is_down(conversation_id, sender, recipient, redis_process):
    redis_process.kill()
    redis_process.wait()
    send_until_acknowledged(sender, build_send_frame(conversation_id))

    recipient.send(json.dumps({"type": "ping"}))

    assert wait_for_frame(recipient, "pong")["lastSequenceNumbers"] == {conversation_id: 1}


def test_redis_restart_causes_a_resync_and_then_live_delivery(
    conversation_id, sender, recipient, redis_process, start_redis
):
    send_until_acknowledged(sender, build_send_frame(conversation_id))
    wait_for_frame(recipient, "message.new")
    redis_process.kill()
    redis_process.wait()

    start_redis()

    wait_for_frame(recipient, "resync")
    message = send_until_acknowledged(sender, build_send_frame(conversation_id))
    assert wait_for_frame(recipient, "message.new")["message"] == message
