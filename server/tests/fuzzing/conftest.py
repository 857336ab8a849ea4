from dataclasses import replace

import pytest

from dev.app import RATE_LIMIT_MULTIPLIER
from kinlog.rate_limits.service import RateLimiter
from tests.account.owner_data import create_owner_data


@pytest.fixture
def runtime(runtime):
    return replace(runtime, rate_limiter=RateLimiter(RATE_LIMIT_MULTIPLIER))


@pytest.fixture
def owner_data(runtime, owner_client, non_member_client, conversation_id, create_signed_in_client):
    # A second sign-in creates the notice that create_owner_data reads.
    create_signed_in_client("owner@example.com")
    return create_owner_data(runtime, owner_client, non_member_client, conversation_id)
