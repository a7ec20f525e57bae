"""Creation and removal of the databases that development, tests and benchmarks use."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.settings import DATABASE_URL, REDIS_URL
from partrun.core.migration import migrate_database

EMPTY_TEMPLATE_NAME = "template0"
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
# The default strategy writes the whole template to the write-ahead log.
COPY_DATABASE = sql.SQL("CREATE DATABASE {} TEMPLATE {} STRATEGY FILE_COPY")


def _execute_database_command(command: sql.SQL, database_url: str, *identifiers: str) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres").render_as_string(
        hide_password=False
    )
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(command.format(*map(sql.Identifier, [str(url.database), *identifiers])))


def create_database_if_missing(database_url: str, *, template_name: str = EMPTY_TEMPLATE_NAME) -> None:
    command = CREATE_DATABASE if template_name == EMPTY_TEMPLATE_NAME else COPY_DATABASE
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_database_command(command, database_url, template_name)


def drop_database(database_url: str) -> None:
    _execute_database_command(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"), database_url)


def delete_redis_namespace(namespace: str) -> None:
    with suppress(RedisError), Redis.from_url(REDIS_URL, socket_timeout=5) as redis_client:
        for key in redis_client.scan_iter(f"{namespace}:*"):
            redis_client.delete(key)


@contextmanager
def create_temporary_database(name_prefix: str, *, template_name: str = EMPTY_TEMPLATE_NAME) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the dev PostgreSQL server, and drop it on exit."""
    url = make_url(DATABASE_URL).set(database=f"{name_prefix}_{uuid4().hex[:8]}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url, template_name=template_name)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
        delete_redis_namespace(str(url.database))
