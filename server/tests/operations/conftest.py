import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd requires this name)
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def smtp_server():
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=find_free_port(), auth_require_tls=False, ready_timeout=60
    )
    controller.start()
    yield controller
    controller.stop()
