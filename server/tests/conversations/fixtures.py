"""A pytest plugin with conversations and sockets, for the tests of every feature."""

from contextlib import ExitStack
from uuid import UUID, uuid4

import pytest

from kinlog.conversations.messages import UserContent, append_message
from kinlog.conversations.service import get_conversation
from kinlog.models.accounts import User
from tests.conversations.builders import SocketClient, start_conversation


@pytest.fixture
def conversation_id(owner_client, coparent_client):
    return start_conversation(owner_client, coparent_client)


@pytest.fixture
def open_socket(create_client):
    """Return a function that opens an authenticated socket. Depending on `create_client` closes sockets first."""
    with ExitStack() as exit_stack:

        def open_authenticated_socket(client):
            socket = SocketClient(exit_stack.enter_context(client.websocket_connect("/ws")))
            socket.send_frame({"type": "auth", "token": client.token})
            assert socket.receive_frame() == {"type": "auth.ok"}
            return socket

        yield open_authenticated_socket


@pytest.fixture
def owner_socket(open_socket, owner_client, conversation_id):
    return open_socket(owner_client)


@pytest.fixture
def coparent_socket(open_socket, coparent_client, conversation_id):
    return open_socket(coparent_client)


@pytest.fixture
def store_message(runtime):
    """Return a function that appends a body or any MessageContent without a socket, and returns the row."""

    def append_content(conversation_id, sender_client, content, sent_at=None):
        sender_id = UUID(sender_client.user_id)
        content = UserContent(uuid4(), content) if type(content) is str else content
        with runtime.session_factory.begin() as session:
            conversation = get_conversation(session, sender_id, UUID(conversation_id), lock=True)
            return append_message(
                session, conversation, sender_id, content, sent_at or runtime.clock.get_current_time()
            )

    return append_content


@pytest.fixture
def mark_user_erased(runtime):
    def blank_user_row(client):
        with runtime.session_factory.begin() as session:
            user = session.get_one(User, UUID(client.user_id))
            user.email, user.display_name, user.erased_at = None, "", runtime.clock.get_current_time()

    return blank_user_row


@pytest.fixture
def set_user_email(session_factory):
    def update_email(client, email):
        with session_factory.begin() as session:
            session.get_one(User, UUID(client.user_id)).email = email

    return update_email


@pytest.fixture
def start_other_conversations(create_signed_in_client):
    """Return a function that gives `client` conversations with `count` new users."""
    return lambda client, count: [
        start_conversation(client, create_signed_in_client(f"{uuid4().hex}@example.com")) for _ in range(count)
    ]
