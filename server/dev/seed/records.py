from kinlog.models.accounts import User
from kinlog.runtime import Runtime


def seed_records(runtime: Runtime, owner: User) -> None: ...  # SCAFFOLD
