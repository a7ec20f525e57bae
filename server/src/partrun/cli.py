"""The `partrun` command. A subcommand that needs settings loads them itself."""

import typer
from sqlalchemy.exc import OperationalError

from partrun.administration.create_admin import create_admin
from partrun.app import create_app, serve_app
from partrun.core.logs import configure_logging
from partrun.core.migration import migrate_database
from partrun.core.runtime import create_runtime
from partrun.core.settings import load_settings
from partrun.imports.commands import import_file, validate_file
from partrun.punchout.check_cart import check_cart
from partrun.worker import run_worker

cli = typer.Typer(help="Partrun server commands.", no_args_is_help=True, pretty_exceptions_enable=False)
cli.command("check-cart")(check_cart)
cli.command("create-admin")(create_admin)
cli.command("import")(import_file)
cli.command("validate-import")(validate_file)


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    try:
        migrate_database(load_settings().database_url)
    except OperationalError as error:
        raise SystemExit(f"Cannot migrate the database at PARTRUN_DATABASE_URL: {error.orig}") from None
    typer.echo("The database schema is up to date.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    configure_logging()
    serve_app(create_app(create_runtime(load_settings())), host=host, port=port)


@cli.command("worker")
def start_worker() -> None:
    """Run background tasks, including the periodic ones."""
    configure_logging()
    run_worker(create_runtime(load_settings()))
