"""Creates and migrates the databases of the dev server, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_DATABASE_URL = "postgresql://localhost/kinlog_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True)


def create_database_if_absent(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the dev PostgreSQL server, and drop it on exit."""
    url = make_url(get_dev_database_url()).set(database=f"kinlog_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
