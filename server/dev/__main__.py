"""Starts the dev server: `python -m dev`."""

import argparse
import logging
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn
from pydantic import SecretStr

from dev import databases
from dev.app import DEV_SECRET_KEY, create_dev_app, create_dev_runtime
from dev.job_queue import InProcessJobQueue
from dev.mail import PrintingMailer, RecordingMailer
from dev.seed.accounts import TEST_LOGINS, seed_database
from kinlog.core.logging import configure_logging
from kinlog.core.settings import Settings

# Exceeds the clients' idle timeouts, so that none reuses a connection while the server is closing it.
KEEP_ALIVE_TIMEOUT_SECONDS = 360


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use an empty database and storage directory, delete both on exit, and print no emails",
    )
    parser.add_argument("--access-log", action="store_true", help="log every request, as production does")
    return parser.parse_args()


def prepare_settings(arguments: argparse.Namespace, exit_stack: ExitStack) -> Settings:
    if arguments.temporary:
        database_url = exit_stack.enter_context(databases.create_temporary_database())
        storage_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
    else:
        database_url = databases.get_dev_database_url()
        storage_directory = databases.SERVER_DIRECTORY / ".storage"
        databases.create_database_if_absent(database_url)
    databases.migrate_database(database_url)
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(DEV_SECRET_KEY),
        storage_directory=storage_directory,
        public_url=f"http://{arguments.host}:{arguments.port}",
    )


def run_server(arguments: argparse.Namespace, settings: Settings) -> None:
    mailer = RecordingMailer() if arguments.temporary else PrintingMailer()
    job_queue = InProcessJobQueue()
    runtime = create_dev_runtime(settings, mailer, job_queue)
    if not arguments.temporary:
        seed_database(runtime)
        print(f"API: {settings.public_url}")
        print(f"Test logins: {', '.join(TEST_LOGINS)}. Sign-in codes are printed here.", flush=True)
    configure_logging()
    logging.getLogger("kinlog.middleware").disabled = not arguments.access_log
    with job_queue.run_threads(runtime):
        uvicorn.run(
            create_dev_app(runtime, mailer),
            host=arguments.host,
            port=arguments.port,
            log_config=None,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        )


def main() -> None:
    arguments = parse_arguments()
    # uvicorn raises the signal again after shutdown; SystemExit lets the exit stack unwind.
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    with ExitStack() as exit_stack:
        try:
            settings = prepare_settings(arguments, exit_stack)
        except psycopg.OperationalError as error:
            sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL ({str(error).splitlines()[0]})")
        run_server(arguments, settings)


if __name__ == "__main__":
    main()
