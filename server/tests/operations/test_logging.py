import json
import logging
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from kinlog.core.logging import JsonFormatter

PRIVATE_TEXT = "Arrived at 18:40"


@pytest.fixture
def read_log_entry(caplog):
    """Return a function that formats the last record of a logger as production does."""
    caplog.set_level(logging.INFO, "kinlog")

    def format_last_record(logger_name):
        records = [record for record in caplog.records if record.name == logger_name]
        return json.loads(JsonFormatter().format(records[-1]))

    return format_last_record


@pytest.mark.parametrize(("path", "expected_route"), [("/files", "/files/{id}"), ("/unknown", None)])
def test_access_log_has_the_route_and_not_the_url(anonymous_client, read_log_entry, path, expected_route):
    secret = str(uuid4())

    anonymous_client.get(f"{path}/{secret}?code={secret}")

    entry = read_log_entry("kinlog.middleware")
    assert entry["route"] == expected_route
    assert secret not in str(entry)


def test_access_log_has_the_method_route_and_status(anonymous_client, read_log_entry):
    anonymous_client.get("/account/sessions")

    entry = read_log_entry("kinlog.middleware")

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/account/sessions", 401)


def test_database_error_is_logged_without_the_rejected_value(session, read_log_entry):
    with pytest.raises(DataError, match=PRIVATE_TEXT) as error_info:
        session.execute(text("SELECT CAST(:value AS integer)"), {"value": PRIVATE_TEXT})

    logging.getLogger("kinlog.test").error("Query failed", exc_info=error_info.value)

    entry = read_log_entry("kinlog.test")
    assert entry["exception"]["type"] == "DataError"
    assert PRIVATE_TEXT not in str(entry)


def test_library_message_is_logged_without_its_arguments(read_log_entry):
    logging.getLogger("library").error("Task raised %r", ValueError(PRIVATE_TEXT))

    assert read_log_entry("library")["message"] == "Task raised %r"
