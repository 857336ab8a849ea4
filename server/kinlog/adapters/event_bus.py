"""Delivers events to a user's sockets in every API process, at most once. PostgreSQL holds the durable copy."""

import json
import logging
import time
from collections.abc import Callable, Iterable
from threading import Event, Lock, Thread
from typing import Protocol
from uuid import UUID

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

CHANNEL_NAME = "kinlog.events"
REDIS_TIMEOUT_SECONDS = 2
HEALTH_CHECK_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)

Unsubscribe = Callable[[], None]


class Subscriber(Protocol):
    """Both methods are called from any thread and must not block."""

    def handle_event(self, payload: str) -> None: ...

    def handle_lost_events(self) -> None: ...


class EventBus(Protocol):
    def publish_event(self, user_ids: Iterable[UUID], payload: str) -> None: ...

    def add_subscriber(self, user_id: UUID, subscriber: Subscriber) -> Unsubscribe: ...


class SubscriberRegistry:
    """The subscribers of one process."""

    def __init__(self) -> None:
        self._subscribers_by_user_id: dict[UUID, set[Subscriber]] = {}
        self._lock = Lock()

    def add_subscriber(self, user_id: UUID, subscriber: Subscriber) -> Unsubscribe:
        with self._lock:
            self._subscribers_by_user_id.setdefault(user_id, set()).add(subscriber)
        return lambda: self._remove_subscriber(user_id, subscriber)

    def deliver_event(self, user_ids: Iterable[UUID], payload: str) -> None:
        with self._lock:
            for user_id in user_ids:
                for subscriber in self._subscribers_by_user_id.get(user_id, ()):
                    subscriber.handle_event(payload)

    def report_lost_events(self) -> None:
        with self._lock:
            for subscribers in self._subscribers_by_user_id.values():
                for subscriber in subscribers:
                    subscriber.handle_lost_events()

    def _remove_subscriber(self, user_id: UUID, subscriber: Subscriber) -> None:
        with self._lock:
            self._subscribers_by_user_id[user_id].remove(subscriber)
            if not self._subscribers_by_user_id[user_id]:
                del self._subscribers_by_user_id[user_id]


class RedisEventBus:
    """One pub/sub channel. A process listens from its first subscriber on, so workers only publish."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            # One retry replaces a pooled connection that a Redis restart closed.
            retry=Retry(NoBackoff(), retries=1),
        )
        self._registry = SubscriberRegistry()
        self._listener = Thread(target=self._run_listener, name="event-bus-listener", daemon=True)
        self._listener_lock = Lock()
        self._is_subscribed = Event()

    def publish_event(self, user_ids: Iterable[UUID], payload: str) -> None:
        envelope = {"user_ids": [str(user_id) for user_id in user_ids], "payload": payload}
        try:
            self._redis.publish(CHANNEL_NAME, json.dumps(envelope))
        except RedisError as error:
            # The change is committed, and clients fetch it after their next heartbeat.
            logger.warning("Event was not published: %s", type(error).__name__)

    def add_subscriber(self, user_id: UUID, subscriber: Subscriber) -> Unsubscribe:
        with self._listener_lock:
            if self._listener.ident is None:
                self._listener.start()
                self._is_subscribed.wait(REDIS_TIMEOUT_SECONDS)
        return self._registry.add_subscriber(user_id, subscriber)

    def _run_listener(self) -> None:
        while True:
            try:
                self._receive_events()
            except Exception as error:
                # This thread serves every socket of the process, so no error may end it.
                if self._is_subscribed.is_set():
                    logger.warning("Event subscription was interrupted: %s", type(error).__name__)
                self._is_subscribed.clear()
                time.sleep(RECONNECT_DELAY_SECONDS)

    def _receive_events(self) -> None:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(CHANNEL_NAME)
            while True:
                match subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    # Redis also confirms the subscriptions that redis-py renews after a silent reconnect.
                    case {"type": "subscribe"}:
                        self._registry.report_lost_events()
                        self._is_subscribed.set()
                    case {"type": "message", "data": data}:
                        envelope = json.loads(data)
                        self._registry.deliver_event(map(UUID, envelope["user_ids"]), envelope["payload"])
