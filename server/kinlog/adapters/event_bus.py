from typing import Protocol


class EventBus(Protocol): ...  # SCAFFOLD


class RedisEventBus:
    def __init__(self, redis_url: str) -> None: ...  # SCAFFOLD
