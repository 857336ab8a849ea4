from datetime import timedelta

import pytest
from sqlalchemy import func, select

from kinlog.account.tasks import delete_expired_codes_and_counters
from kinlog.models.accounts import EmailCode
from kinlog.models.rate_limits import RateLimitCounter


@pytest.mark.parametrize(
    ("model", "age_minutes", "expected_row_count"),
    [(EmailCode, 9, 1), (EmailCode, 10, 0), (RateLimitCounter, 14, 3), (RateLimitCounter, 15, 0)],
)
def test_cleanup_deletes_only_expired_rows(anonymous_client, runtime, session, model, age_minutes, expected_row_count):
    anonymous_client.post("/auth/request-code", json={"email": "name@example.com"})
    runtime.clock.advance_time(timedelta(minutes=age_minutes))

    delete_expired_codes_and_counters(runtime)

    assert session.scalar(select(func.count()).select_from(model)) == expected_row_count
