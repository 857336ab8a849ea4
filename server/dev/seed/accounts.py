from sqlalchemy import select

from dev.seed.calendar import seed_calendar
from dev.seed.conversation import seed_conversation
from dev.seed.records import seed_records
from kinlog.auth.service import create_account
from kinlog.models.accounts import User
from kinlog.runtime import Runtime

TEST_LOGINS = {"maya@example.com": "Maya Reyes", "daniel@example.com": "Daniel Reyes"}


def seed_database(runtime: Runtime) -> None:
    """Create the test logins and their sample data, unless the database already has an account."""
    with runtime.session_factory.begin() as session:
        if session.scalar(select(User.id).limit(1)):
            return
        users = []
        for email, display_name in TEST_LOGINS.items():
            user = create_account(session, email, runtime.clock.get_current_time())
            user.display_name = display_name
            users.append(user)
    owner, coparent = users
    seed_records(runtime, owner)
    seed_calendar(runtime, owner)
    seed_conversation(runtime, owner, coparent)
