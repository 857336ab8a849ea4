from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from dev.mutations import build_mutation
from dev.processes import wait_until
from kinlog.models.accounts import Workspace
from kinlog.sync import service
from kinlog.sync.schemas import PullResponse
from kinlog.sync.versions import lock_workspace
from tests.sync.builders import (
    apply_mutations,
    create_document,
    create_event,
    create_record,
    pull_changes,
    pull_page,
    pull_records,
    update_record,
)


def create_contacts(client, contact_count):
    contacts = apply_mutations(client, [build_mutation("contact", name="Sam") for _ in range(contact_count)])
    return [contact["id"] for contact in contacts]


def count_blocked_transactions(engine):
    query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    with engine.connect() as connection:
        return connection.scalar(text(query))


def test_response_matches_its_schema(owner_client, incident):
    update_record(owner_client, "incident", incident["id"], lat=40.712776, lng=-74.005974)
    create_document(owner_client)
    create_event(owner_client)
    create_contacts(owner_client, 1)
    create_record(owner_client, "child", name="Ava", birthDate="2019-03-14")
    create_record(owner_client, "key_info", label="Allergies", value="Peanuts")

    page = PullResponse.model_validate_json(owner_client.get("/sync/pull").content, extra="forbid")

    assert len({change.entity_type for change in page.changes}) == 9


def test_pull_returns_only_changes_after_the_cursor(owner_client):
    contact_id, _ = create_contacts(owner_client, 2)
    cursor = pull_page(owner_client)["nextCursor"]

    contact = update_record(owner_client, "contact", contact_id, name="Samuel")

    assert pull_changes(owner_client, cursor) == [{"entityType": "contact", "record": contact}]


def test_pages_hold_each_row_once_in_version_order(owner_client):
    contact_ids = create_contacts(owner_client, 500) + create_contacts(owner_client, 500)

    assert len(pull_page(owner_client)["changes"]) == 500
    assert [contact["id"] for contact in pull_records(owner_client, "contact")] == contact_ids


def test_writes_do_not_change_the_pull_of_another_workspace(owner_client, coparent_client):
    page_before = pull_page(coparent_client)

    create_document(owner_client)

    assert pull_page(coparent_client) == page_before


def test_later_push_cannot_commit_ahead_of_an_open_one(owner_client, session, engine, runtime):
    workspace = lock_workspace(session, session.scalars(select(Workspace.id)).one())
    service.push_mutations(
        session, workspace, [build_mutation("contact", name="First")], runtime.clock.get_current_time()
    )

    with ThreadPoolExecutor() as executor:
        later_push = executor.submit(create_record, owner_client, "contact", name="Second")
        wait_until(lambda: later_push.done() or count_blocked_transactions(engine))
        cursor = pull_page(owner_client)["nextCursor"]
        session.commit()

    assert [contact["name"] for contact in pull_records(owner_client, "contact", cursor)] == ["First", "Second"]


def test_transaction_that_starts_first_and_commits_last_is_pulled(owner_client, session, runtime):
    stale_workspace = session.scalars(select(Workspace)).one()
    create_record(owner_client, "contact", name="Started last")
    cursor = pull_page(owner_client)["nextCursor"]

    workspace = lock_workspace(session, stale_workspace.id)
    service.push_mutations(
        session, workspace, [build_mutation("contact", name="Started first")], runtime.clock.get_current_time()
    )
    session.commit()

    assert [contact["name"] for contact in pull_records(owner_client, "contact", cursor)] == ["Started first"]


def test_pull_during_concurrent_pushes_skips_no_row(owner_client):
    cursor = pull_page(owner_client)["nextCursor"]
    changes = []

    with ThreadPoolExecutor(max_workers=8) as executor:
        pushes = [executor.submit(create_contacts, owner_client, 3) for _ in range(80)]
        while not all(push.done() for push in pushes):
            page = pull_page(owner_client, cursor)
            changes += page["changes"]
            cursor = page["nextCursor"]
    changes += pull_changes(owner_client, cursor)

    pushed_ids = [contact_id for push in pushes for contact_id in push.result()]
    assert sorted(change["record"]["id"] for change in changes) == sorted(pushed_ids)
