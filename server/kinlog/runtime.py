from dataclasses import dataclass, field

from kinlog.adapters.event_bus import EventBus, RedisEventBus
from kinlog.adapters.ice_policy import IcePolicy, RelayOnlyPolicy
from kinlog.adapters.job_queue import CeleryJobQueue, JobQueue
from kinlog.adapters.mail import Mailer, SmtpMailer
from kinlog.adapters.speech import MoonshineRecognizer, SpeechRecognizer
from kinlog.adapters.storage import FileStorage
from kinlog.core.clock import Clock
from kinlog.core.database import SessionFactory, create_database_engine, create_session_factory
from kinlog.core.settings import ProductionSettings, Settings
from kinlog.rate_limits.service import RateLimiter


@dataclass(frozen=True)
class Runtime:
    """The settings and adapters that an entry point passes to routes and tasks."""

    settings: Settings
    session_factory: SessionFactory
    storage: FileStorage
    mailer: Mailer
    event_bus: EventBus
    job_queue: JobQueue
    speech_recognizer: SpeechRecognizer
    ice_policy: IcePolicy
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)
    clock: Clock = field(default_factory=Clock)


def create_production_runtime(settings: ProductionSettings) -> Runtime:
    return Runtime(
        settings=settings,
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        storage=FileStorage(settings.storage_directory),
        mailer=SmtpMailer(settings.smtp_url.get_secret_value(), settings.mail_from),
        event_bus=RedisEventBus(settings.redis_url),
        job_queue=CeleryJobQueue(settings.redis_url),
        speech_recognizer=MoonshineRecognizer(settings.speech_model_directory),
        ice_policy=RelayOnlyPolicy(settings),
    )
