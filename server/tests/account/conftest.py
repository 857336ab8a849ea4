import pytest


@pytest.fixture
def second_device_client(owner_client, create_signed_in_client):
    return create_signed_in_client("owner@example.com")
