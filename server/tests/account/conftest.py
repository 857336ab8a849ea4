import pytest

from tests.account import builders
from tests.account.owner_data import NEW_EMAIL, PRIVATE_MARKER, create_owner_data


@pytest.fixture
def second_device_client(owner_client, create_signed_in_client):
    return create_signed_in_client("owner@example.com")


@pytest.fixture
def third_user_client(create_signed_in_client):
    return create_signed_in_client("third-user@example.com", PRIVATE_MARKER)


@pytest.fixture
def request_deletion(read_emailed_code):
    return lambda client: builders.request_deletion(client, read_emailed_code)


@pytest.fixture
def changed_email(owner_client, conversation_id, read_emailed_code):
    """The owner's address after a change that follows the start of the shared conversation."""
    builders.change_email(owner_client, NEW_EMAIL, read_emailed_code)
    return NEW_EMAIL


@pytest.fixture
def owner_data(
    runtime, owner_client, third_user_client, conversation_id, changed_email, create_signed_in_client, store_message
):
    create_signed_in_client(changed_email)
    data = create_owner_data(runtime, owner_client, third_user_client, conversation_id)
    store_message(data.shared_conversation_id, owner_client, "Pickup is at 5")
    store_message(data.private_conversation_id, owner_client, PRIVATE_MARKER)
    return data
