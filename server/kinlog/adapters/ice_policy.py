from typing import Protocol

from kinlog.core.settings import Settings


class IcePolicy(Protocol): ...  # SCAFFOLD


class RelayOnlyPolicy:
    def __init__(self, settings: Settings) -> None: ...  # SCAFFOLD
