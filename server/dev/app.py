"""Builds the API with the dev adapters. PostgreSQL, PDF rendering and speech recognition stay real."""

import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import conversation_controls, speech, sync_controls
from dev.event_bus import InProcessEventBus
from dev.ice_policy import DirectConnectionPolicy
from dev.mail import RecordingMailer
from kinlog.adapters.event_bus import RedisEventBus
from kinlog.adapters.ice_policy import RelayOnlyPolicy
from kinlog.adapters.job_queue import JobQueue
from kinlog.adapters.storage import FileStorage
from kinlog.core.database import create_database_engine, create_session_factory
from kinlog.core.settings import Settings
from kinlog.main import create_app
from kinlog.rate_limits.service import RateLimiter
from kinlog.runtime import Runtime

DEV_SECRET_KEY = "dev-secret-key-for-local-use-only"
RATE_LIMIT_MULTIPLIER = 1000
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_runtime(settings: Settings, mailer: RecordingMailer, job_queue: JobQueue) -> Runtime:
    redis_url = os.environ.get("REDIS_URL")
    return Runtime(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage=FileStorage(settings.storage_directory),
        mailer=mailer,
        event_bus=RedisEventBus(redis_url) if redis_url else InProcessEventBus(),
        job_queue=job_queue,
        speech_recognizer=speech.create_dev_recognizer(settings),
        ice_policy=RelayOnlyPolicy(settings) if settings.turn_url else DirectConnectionPolicy(),
        rate_limiter=RateLimiter(RATE_LIMIT_MULTIPLIER),
    )


def create_dev_app(runtime: Runtime, mailer: RecordingMailer) -> FastAPI:
    app = create_app(runtime)
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    app.add_api_route("/dev/emails", mailer.list_emails, include_in_schema=False)
    app.include_router(sync_controls.router, include_in_schema=False)
    app.include_router(conversation_controls.router, include_in_schema=False)
    return app
