import hashlib
from uuid import UUID

from dev.seed.records import seed_records
from dev.seed.sample_incidents import SAMPLE_INCIDENTS
from kinlog.models.accounts import User
from tests.sync.builders import pull_records


def test_seed_creates_incidents_with_downloadable_files(owner_client, runtime, session):
    seed_records(runtime, session.get_one(User, UUID(owner_client.user_id)))

    assert len(pull_records(owner_client, "incident")) == len(SAMPLE_INCIDENTS)
    attachment = pull_records(owner_client, "attachment")[-1]
    assert hashlib.sha256(owner_client.get(f"/files/{attachment['id']}").content).hexdigest() == attachment["sha256"]
