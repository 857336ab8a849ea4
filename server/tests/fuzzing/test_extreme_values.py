import json
from uuid import uuid4

import pytest

from dev.mutations import build_mutation
from tests.account.owner_data import VOICE_UPLOAD
from tests.account.route_cases import build_route_cases
from tests.conversations.builders import build_read_frame, build_send_frame
from tests.fuzzing.values import EXTREME_VALUES, generate_variants
from tests.sync.builders import create_incident, pull_changes, pull_records

ENTITY_TYPES = ["attachment", "calendar_event", "category", "child", "contact", "document", "incident", "key_info"]
RELAY_CANDIDATE = "candidate:1 1 udp 1 192.0.2.1 50000 typ relay raddr 0.0.0.0 rport 0"


def send_json(client, method, path, document):
    # httpx2's own encoder rejects NaN and lone surrogates.
    return client.request(method, path, content=json.dumps(document), headers={"Content-Type": "application/json"})


def list_field_names(api, entity_type):
    schema_name = f"{entity_type.title().replace('_', '')}Fields"
    return api.openapi()["components"]["schemas"][schema_name]["properties"]


def test_request_body_causes_no_server_error(owner_client, owner_data):
    for case in build_route_cases(owner_data):
        if "json" in case.request_options:
            method, path = case.route.replace("{id}", case.path_parameter).split()
            for body in generate_variants(case.request_options["json"]):
                assert send_json(owner_client, method, path, body).status_code < 500


@pytest.mark.parametrize(
    ("path", "field_name"),
    [("/voice", "recordedAt"), ("/voice", "timeZone"), ("/conversations/{id}/files", "fileName")],
)
def test_multipart_field_causes_no_server_error(owner_client, conversation_id, path, field_name):
    files = VOICE_UPLOAD["files"] | {"file": ("a.txt", b"a")}

    for value in EXTREME_VALUES:
        fields = VOICE_UPLOAD["data"] | {field_name: str(value).encode(errors="surrogatepass")}
        assert owner_client.post(path.format(id=conversation_id), files=files, data=fields).status_code < 500


@pytest.mark.parametrize("since", [-1, 2**31, 2**63, "%00"])
@pytest.mark.parametrize("path", ["/sync/pull", "/conversations/{id}/messages", "/conversations/{id}/reads"])
def test_cursor_causes_no_server_error(owner_client, conversation_id, path, since):
    assert owner_client.get(f"{path.format(id=conversation_id)}?since={since}").status_code < 500


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
def test_mutation_fails_neither_its_batch_nor_a_later_pull(api, owner_client, owner_data, entity_type):
    record = pull_records(owner_client, entity_type)[0]
    fields = {name: record[name] for name in list_field_names(api, entity_type)}
    mutation = build_mutation(entity_type, record["id"], **fields) | {"dependsOn": [], "appliedAt": None}
    del mutation["mutationId"]

    for variant in generate_variants(mutation):
        mutations = [variant | {"mutationId": str(uuid4())} if isinstance(variant, dict) else variant]
        assert send_json(owner_client, "POST", "/sync/push", {"mutations": mutations}).status_code == 200

    assert record["id"] in {change["record"]["id"] for change in pull_changes(owner_client)}


@pytest.mark.parametrize("path", ["/reports", "/exports"])
def test_accepted_job_finishes(owner_client, run_pending_jobs, path):
    create_incident(owner_client)
    options = {"from": "1900-01-01", "to": "2200-12-31"} if path == "/reports" else {}

    for body in generate_variants(options | {"timeZone": "Pacific/Kiritimati", "locale": "en-GB"}):
        response = send_json(owner_client, "POST", path, body)
        run_pending_jobs()
        assert response.is_client_error or owner_client.get(f"{path}/{response.json()['id']}").json()["state"] == "done"


def test_socket_answers_after_any_frame(owner_socket, coparent_socket, conversation_id):
    call = {"callId": str(uuid4())}
    invite = {"type": "call.invite", **call, "conversationId": conversation_id, "mode": "video"}
    candidate = {"candidate": RELAY_CANDIDATE, "sdpMid": "0", "sdpMLineIndex": 0}
    coparent_socket.send_message(conversation_id)
    owner_socket.exchange_frame(invite)
    coparent_socket.exchange_frame({"type": "call.accept", **call})
    frames = [
        build_send_frame(conversation_id, attachmentId=None),
        build_read_frame(conversation_id, 1),
        invite,
        {"type": "call.signal", **call, "description": {"type": "offer", "sdp": "v=0\r\n"}},
        {"type": "call.signal", **call, "candidate": candidate},
        {"type": "call.media", **call, "isMuted": True, "isCameraOn": False},
        {"type": "call.end", **call, "failure": None},
    ]

    for frame in frames:
        for variant in generate_variants(frame):
            owner_socket.exchange_frame(variant)

    assert owner_socket.send_message(conversation_id, "Pickup is at 6")["body"] == "Pickup is at 6"


def test_invalid_auth_frame_gets_an_error_frame(anonymous_client):
    for variant in generate_variants({"type": "auth", "token": "invalid"}):
        with anonymous_client.websocket_connect("/ws") as websocket:
            websocket.send_text(json.dumps(variant))

            assert websocket.receive_json()["type"] == "error"
