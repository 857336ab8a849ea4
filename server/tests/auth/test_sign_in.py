from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from kinlog.models.accounts import EmailCode
from kinlog.models.incidents import Category

EMAIL = "name@example.com"
OTHER_REQUESTER_ID = str(uuid4())


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/request-code", json={"email": email, **fields})


def verify_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


@pytest.fixture
def code(anonymous_client, read_emailed_code):
    request_code(anonymous_client)
    return read_emailed_code(EMAIL)


def test_first_sign_in_creates_the_default_categories(anonymous_client, code, session):
    verify_code(anonymous_client, code)

    names = session.scalars(select(Category.name).order_by(Category.created_at)).all()
    assert names == ["Late handover", "Missed visit", "Communication", "Safety concern", "Health", "School", "Other"]


def test_email_case_and_surrounding_spaces_are_ignored(anonymous_client, code):
    response = verify_code(anonymous_client, code, email=" Name@Example.COM ")

    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_separator_in_a_pasted_code_is_ignored(anonymous_client, code, separator):
    assert verify_code(anonymous_client, f"{code[:4]}{separator}{code[4:]}").status_code == 200


def test_code_is_stored_hashed(code, session):
    assert code not in session.scalars(select(EmailCode.code_hash)).one()


def test_code_is_single_use(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_invalid"


def test_code_expires_after_ten_minutes(anonymous_client, code, runtime):
    runtime.clock.advance_time(timedelta(minutes=10))

    assert verify_code(anonymous_client, code).json()["code"] == "code_invalid"


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, code, failed_attempt_count, expected_status):
    for _ in range(failed_attempt_count):
        verify_code(anonymous_client, "incorrect")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_parallel_failed_attempts_all_count(anonymous_client, code):
    with ThreadPoolExecutor(max_workers=5) as executor:
        list(executor.map(lambda _: verify_code(anonymous_client, "incorrect"), range(5)))

    assert verify_code(anonymous_client, code).json()["code"] == "code_invalid"


def test_another_requester_cannot_replace_the_code(anonymous_client, code):
    request_code(anonymous_client, requesterId=OTHER_REQUESTER_ID)

    assert verify_code(anonymous_client, code).status_code == 200


def test_another_requester_cannot_use_up_the_attempts(anonymous_client, code):
    for _ in range(5):
        verify_code(anonymous_client, "incorrect", requesterId=OTHER_REQUESTER_ID)

    assert verify_code(anonymous_client, code).status_code == 200


def test_another_requester_cannot_use_the_code(anonymous_client, code):
    assert verify_code(anonymous_client, code, requesterId=OTHER_REQUESTER_ID).json()["code"] == "code_invalid"


def test_parallel_first_sign_ins_open_one_account(anonymous_client, read_emailed_code):
    requests = []
    for requester_id in (str(uuid4()) for _ in range(4)):
        request_code(anonymous_client, requesterId=requester_id)
        requests.append({"requesterId": requester_id, "code": read_emailed_code(EMAIL)})

    with ThreadPoolExecutor(max_workers=4) as executor:
        responses = executor.map(lambda fields: verify_code(anonymous_client, **fields), requests)

    assert len({response.json()["user"]["id"] for response in responses}) == 1


def test_known_and_unknown_emails_get_the_same_response(anonymous_client, owner_client):
    known_response = request_code(anonymous_client, "owner@example.com")
    unknown_response = request_code(anonymous_client, "unknown@example.com")

    assert (known_response.status_code, known_response.content) == (204, b"")
    assert (unknown_response.status_code, unknown_response.content) == (204, b"")


def test_code_requests_are_limited_per_email_and_client_address(anonymous_client):
    statuses = [request_code(anonymous_client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_one_client_address_cannot_block_another(create_client, anonymous_client):
    for _ in range(30):
        request_code(anonymous_client)

    assert request_code(create_client(client=("other-client", 1))).status_code == 204


def test_code_requests_are_limited_per_email(create_client):
    statuses = [request_code(create_client(client=(f"client-{index}", 1))).status_code for index in range(26)]

    assert statuses == [204] * 25 + [429]


def test_code_request_limit_starts_again_after_its_window(anonymous_client, runtime):
    for _ in range(6):
        request_code(anonymous_client)
    runtime.clock.advance_time(timedelta(minutes=15))

    statuses = [request_code(anonymous_client).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_code_requests_are_limited_per_client_address(anonymous_client):
    statuses = [request_code(anonymous_client, f"user{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_sign_out_revokes_the_token(owner_client):
    owner_client.post("/auth/sign-out")

    assert owner_client.get("/me").status_code == 401


def test_modified_token_is_rejected(owner_client):
    response = owner_client.get("/me", headers={"Authorization": f"Bearer x{owner_client.token}"})

    assert response.status_code == 401
