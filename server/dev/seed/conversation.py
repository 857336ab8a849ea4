from kinlog.models.accounts import User
from kinlog.runtime import Runtime


def seed_conversation(runtime: Runtime, owner: User, coparent: User) -> None: ...  # SCAFFOLD
