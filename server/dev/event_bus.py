from collections.abc import Iterable
from uuid import UUID

from kinlog.adapters.event_bus import SubscriberRegistry


class InProcessEventBus(SubscriberRegistry):
    def publish_event(self, user_ids: Iterable[UUID], payload: str) -> None:
        self.deliver_event(user_ids, payload)
