"""`partrun import` and `partrun validate-import`."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from pathlib import Path
from typing import Annotated

import typer
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.orm import Session

from partrun.core.errors import ApiError
from partrun.core.models import JsonObject
from partrun.core.money import serialize_money
from partrun.core.runtime import create_runtime
from partrun.core.settings import load_settings
from partrun.imports.importers.changes import ImportTarget
from partrun.imports.importers.lookups import OrganizationDirectory
from partrun.imports.messages import describe_refusal
from partrun.imports.pipeline import RowResult, import_table, is_store_required, resolve_target
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.imports.reading.item_names import add_default_name
from partrun.imports.reading.mapping import ColumnMapping, list_ignored_headers, resolve_mapping
from partrun.imports.reading.rows import parse_rows
from partrun.imports.reading.tables import Table, open_table
from partrun.imports.reading.vocabulary import normalize_term
from partrun.imports.schemas import ImportCounts
from partrun.organization.models import Language, Role, Store, User
from partrun.organization.sessions import USER_PROFILE_QUERY

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")]
ColumnOptions = Annotated[
    list[str] | None,
    typer.Option(
        "--column",
        metavar="FIELD=HEADER",
        help="Read FIELD from the column HEADER. FIELD= ignores the field.",
    ),
]
SheetOption = Annotated[
    str | None, typer.Option("--sheet", help="The sheet to read. Default: the best match.")
]


def _parse_column_options(kind: ImportKind, options: list[str] | None) -> dict[ImportField, str]:
    fields = {normalize_term(field): field for field in IMPORT_FORMATS[kind].field_types}
    custom_headers = {}
    for option in options or []:
        name, separator, header = option.partition("=")
        if not separator or normalize_term(name) not in fields:
            message = f"{option!r} is not FIELD=HEADER with one of the fields {', '.join(fields.values())}"
            raise typer.BadParameter(message, param_hint="--column")
        custom_headers[fields[normalize_term(name)]] = header
    return custom_headers


@contextmanager
def _open_mapped_table(
    kind: ImportKind, file: Path, column_options: list[str] | None, sheet_name: str | None
) -> Iterator[tuple[Table, ColumnMapping]]:
    custom_headers = _parse_column_options(kind, column_options)
    with open_table(file, kind, sheet_name=sheet_name, custom_headers=custom_headers.values()) as table:
        yield table, resolve_mapping(table, custom_headers)


def _serialize_values(values: JsonObject) -> JsonObject:
    return {
        to_camel(name): serialize_money(value) if isinstance(value, Decimal) else value
        for name, value in values.items()
    }


def validate_file(
    kind: ImportKind, file: FileArgument, column_options: ColumnOptions = None, sheet_name: SheetOption = None
) -> None:
    """Print a file's valid rows and its errors as JSON, without a database. Exits with 1 on any error."""
    rows: list[JsonObject] = []
    errors: list[JsonObject] = []
    try:
        with _open_mapped_table(kind, file, column_options, sheet_name) as (table, mapping):
            for row in parse_rows(table, mapping):
                if not row.refusals:
                    rows.append(_serialize_values(add_default_name(row.values)))
                for refusal in row.refusals:
                    message = describe_refusal(refusal, Language.ENGLISH)
                    errors.append({"rowNumber": row.number, **refusal.model_dump(), "message": message})
    except ApiError as error:
        rows = []
        errors = [{"rowNumber": error.details.get("row_number"), "cause": error.code, "message": str(error)}]
    typer.echo(to_json({"rows": rows, "errors": errors}, indent=2))
    if errors:
        raise typer.Exit(1)


def _get_admin(db_session: Session, email: str | None) -> User:
    statement = USER_PROFILE_QUERY.where(
        User.role == Role.ADMIN, User.active, User.business_unit.has(active=True)
    )
    condition = User.email == email.lower() if email else User.business_unit.has(parent_id=None)
    admins = db_session.scalars(statement.where(condition).limit(2)).all()
    if len(admins) != 1:
        raise typer.BadParameter("Give the email address of an active administrator", param_hint="--user")
    return admins[0]


def _get_store(db_session: Session, admin: User, store_name: str | None, site_name: str | None) -> Store:
    if store_name is None and admin.home_store:
        return admin.home_store
    stores = OrganizationDirectory(db_session, admin).find_stores(store_name or "", site_name=site_name)
    if len(stores) != 1:
        message = f"The file's stock needs one active store, and {len(stores)} match --store and --site"
        raise typer.BadParameter(message, param_hint="--store")
    return stores[0]


def _import_with_progress(
    db_session: Session, table: Table, mapping: ColumnMapping, target: ImportTarget, *, dry_run: bool
) -> ImportCounts:
    with typer.progressbar(length=table.estimated_row_count, label="Rows", file=sys.stderr) as progress_bar:

        def report_batch(results: list[RowResult]) -> None:
            for result in results:
                for refusal in result.row.refusals:
                    typer.echo(
                        f"Row {result.row.number}: {describe_refusal(refusal, Language.ENGLISH)}", err=True
                    )
            progress_bar.update(len(results))

        return import_table(db_session, table, mapping, target, dry_run=dry_run, on_batch=report_batch)


def import_file(
    kind: ImportKind,
    file: FileArgument,
    column_options: ColumnOptions = None,
    sheet_name: SheetOption = None,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report the result and write nothing.")] = False,
    skip_refused: Annotated[
        bool, typer.Option("--skip-refused", help="Import the other rows when some are refused.")
    ] = False,
    email: Annotated[
        str | None,
        typer.Option("--user", help="The importing administrator's email. Default: the only top-level one."),
    ] = None,
    store_name: Annotated[
        str | None,
        typer.Option("--store", help="The store of the quantities. Default: the user's home store."),
    ] = None,
    site_name: Annotated[str | None, typer.Option("--site", help="The site of --store.")] = None,
    currency: Annotated[
        str | None, typer.Option(help="The catalog. Default: that of the store or the user.")
    ] = None,
) -> None:
    """Import a file in one transaction. Exits with 1, having written nothing, when it fails."""
    runtime = create_runtime(load_settings())
    try:
        with (
            _open_mapped_table(kind, file, column_options, sheet_name) as (table, mapping),
            runtime.session_factory.begin() as db_session,
        ):
            if ignored_headers := list_ignored_headers(table, mapping):
                typer.echo(f"Ignored columns (map them with --column): {', '.join(ignored_headers)}")
            admin = _get_admin(db_session, email)
            store_id = None
            if store_name or is_store_required(kind, mapping):
                store = _get_store(db_session, admin, store_name, site_name)
                store_id = store.id
                typer.echo(f"Store: {store.name}, {store.site.name}")
            target = resolve_target(
                db_session,
                kind,
                mapping,
                user=admin,
                currency=currency and currency.upper(),
                store_id=store_id,
            )
            counts = _import_with_progress(db_session, table, mapping, target, dry_run=dry_run)
            if counts.refused and not skip_refused and not dry_run:
                raise SystemExit("Nothing was imported. Correct the refused rows, or pass --skip-refused.")
    except ApiError as error:
        raise SystemExit(f"Nothing was imported. {error}") from None

    summary = ", ".join(f"{name.replace('_', ' ')}: {count}" for name, count in counts)
    typer.echo(f"{'Dry run' if dry_run else 'Imported'} ({summary})")
    if counts.refused and not skip_refused:
        raise typer.Exit(1)
