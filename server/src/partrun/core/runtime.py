from dataclasses import dataclass, field
from typing import Annotated

import psycopg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine, create_engine, event, make_url
from sqlalchemy.orm import Session, sessionmaker

from partrun.core.outbound import OutboundClient
from partrun.core.settings import Settings

# Connections for transactions that open and close within one thread, outside the request semaphore.
OVERFLOW_CONNECTION_COUNT = 5


@dataclass(frozen=True)
class Runtime:
    """The process-wide dependencies of routes, background tasks and commands.

    Frequent reads also use `session_factory.begin()`, which commits. A rollback makes psycopg discard
    the connection's prepared statements.
    """

    settings: Settings
    session_factory: sessionmaker[Session]
    outbound_client: OutboundClient = field(default_factory=OutboundClient)


def _configure_raw_cursors(connection: psycopg.Connection, _pool_entry: object) -> None:
    """Use PostgreSQL's own placeholders, so that psycopg does not parse a long statement per execution."""
    connection.cursor_factory = psycopg.RawCursor
    connection.server_cursor_factory = psycopg.RawServerCursor


def create_database_engine(database_url: str, *, pool_size: int = 1) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        paramstyle="numeric_dollar",
        pool_size=pool_size,
        max_overflow=OVERFLOW_CONNECTION_COUNT,
        pool_pre_ping=True,
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )
    event.listen(engine, "connect", _configure_raw_cursors)
    return engine


def create_runtime(settings: Settings) -> Runtime:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    return Runtime(settings=settings, session_factory=sessionmaker(engine, expire_on_commit=False))


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
