"""The commands that `npm run dev`, the end-to-end tests and `npm run generate:api` call."""

import json
import logging
import shutil
import warnings

import psycopg
import redis
import typer
import uvicorn
from celery.exceptions import SecurityWarning
from sqlalchemy import make_url

from dev import settings
from dev.app import create_dev_app, create_dev_runtime
from dev.databases import create_database_if_missing, delete_redis_namespace, drop_database
from dev.mock_supplier.app import create_mock_supplier_app
from dev.mock_work_orders import create_mock_work_order_app
from dev.seed.steps import seed_database_if_empty
from dev.seed.suppliers import connect_mock_suppliers
from partrun.api import create_api
from partrun.app import serve_app
from partrun.core.migration import migrate_database
from partrun.worker import run_worker

cli = typer.Typer(pretty_exceptions_enable=False)


@cli.callback()
def set_log_level() -> None:
    logging.getLogger("partrun").setLevel(settings.LOG_LEVEL)


@cli.command("drop")
def drop_data() -> None:
    """Delete the dev database, its Redis keys and its files."""
    dev_settings = settings.create_dev_settings()
    drop_database(settings.DATABASE_URL)
    delete_redis_namespace(dev_settings.redis_namespace)
    shutil.rmtree(dev_settings.data_directory, ignore_errors=True)


@cli.command("prepare")
def prepare_database(reset: bool = False, seed: bool = True) -> None:
    """Create, migrate and seed the dev database. --reset drops it first, and --no-seed leaves it empty."""
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
    except redis.RedisError:
        raise SystemExit("Cannot connect to Redis: start it, or set PARTRUN_REDIS_URL.") from None
    try:
        if reset:
            drop_data()
        create_database_if_missing(settings.DATABASE_URL)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(settings.DATABASE_URL)}: start it, or set "
            f"PARTRUN_DATABASE_URL to a role with CREATEDB ({str(error).splitlines()[0]})."
        ) from None
    migrate_database(settings.DATABASE_URL)
    if not seed:
        return
    runtime = create_dev_runtime()
    seed_database_if_empty(runtime)
    with runtime.session_factory.begin() as db_session:
        connect_mock_suppliers(db_session, runtime.settings)


@cli.command("api")
def serve_api() -> None:
    serve_app(create_dev_app(), host=settings.BIND_HOST, port=settings.API_PORT)


@cli.command("worker")
def start_worker() -> None:
    # Celery warns about running as root, which is usual in a development container.
    warnings.simplefilter("ignore", SecurityWarning)
    run_worker(create_dev_runtime())


@cli.command("work-orders")
def serve_mock_work_orders() -> None:
    uvicorn.run(create_mock_work_order_app(), port=settings.WORK_ORDER_PORT, log_level="warning")


@cli.command("supplier")
def serve_mock_supplier() -> None:
    app = create_mock_supplier_app()
    uvicorn.run(app, host=settings.BIND_HOST, port=settings.SUPPLIER_PORT, log_level="warning")


@cli.command("openapi")
def print_openapi_document() -> None:
    print(json.dumps(create_api().openapi(), indent=2))


cli()
