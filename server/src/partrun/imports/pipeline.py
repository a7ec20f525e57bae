"""The import itself, shared by the background task and the command line."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from partrun.catalog_admin.items import resolve_currency
from partrun.core.audit_actor import set_audit_actor
from partrun.imports.errors import ImportStoreRequiredError
from partrun.imports.importers.changes import Importer, ImportTarget, RowChange
from partrun.imports.importers.items import ItemImporter
from partrun.imports.importers.lookups import OrganizationDirectory
from partrun.imports.importers.stock import StockImporter
from partrun.imports.importers.users import UserImporter
from partrun.imports.models import RowAction
from partrun.imports.reading.fields import LEVEL_FIELD_TYPES, ImportField, ImportKind
from partrun.imports.reading.mapping import ColumnMapping
from partrun.imports.reading.refusals import RowError
from partrun.imports.reading.rows import ParsedRow, parse_rows
from partrun.imports.reading.tables import Table
from partrun.imports.schemas import ImportCounts
from partrun.organization.errors import StoreUnavailableError
from partrun.organization.models import User

BATCH_SIZE = 2000
IMPORTERS: dict[ImportKind, Callable[[Session, ImportTarget], Importer]] = {
    ImportKind.ITEMS: ItemImporter,
    ImportKind.STOCK: StockImporter,
    ImportKind.USERS: UserImporter,
}


@dataclass(frozen=True, slots=True)
class RowResult:
    row: ParsedRow
    action: RowAction
    change: RowChange


def is_store_required(kind: ImportKind, mapping: ColumnMapping) -> bool:
    if kind == ImportKind.STOCK:
        return ImportField.STORE not in mapping
    return any(field in mapping for field in LEVEL_FIELD_TYPES)


def resolve_target(
    db_session: Session,
    kind: ImportKind,
    mapping: ColumnMapping,
    *,
    user: User,
    currency: str | None,
    store_id: UUID | None,
) -> ImportTarget:
    """Check the catalog and store against the user's scope. `currency` defaults to the store's."""
    if store_id is None:
        if is_store_required(kind, mapping):
            raise ImportStoreRequiredError("The mapping has stock fields, which require a store")
        return ImportTarget(user, resolve_currency(db_session, currency, user=user), store_id=None)

    directory = OrganizationDirectory(db_session, user)
    store = directory.stores.get(store_id)
    if store is None or currency not in (None, directory.get_currency(store)):
        raise StoreUnavailableError(
            f"store_id={store_id} is not an active store in scope with currency={currency}", store_id=store_id
        )
    return ImportTarget(user, directory.get_currency(store), store_id)


def _plan_row(importer: Importer, row: ParsedRow) -> RowResult:
    if not row.refusals:
        try:
            change = importer.plan_row(row)
        except RowError as error:
            row.refusals.append(error.refusal)
        else:
            if change.old_values is None:
                return RowResult(row, RowAction.CREATED, change)
            return RowResult(row, RowAction.UPDATED if change.new_values else RowAction.UNCHANGED, change)
    return RowResult(row, RowAction.REFUSED, RowChange({}))


def import_table(
    db_session: Session,
    table: Table,
    mapping: ColumnMapping,
    target: ImportTarget,
    *,
    dry_run: bool,
    on_batch: Callable[[list[RowResult]], None],
) -> ImportCounts:
    """Plan every row and, unless `dry_run`, write the accepted ones. The caller commits or rolls back."""
    if not dry_run:
        # Imports write one at a time, so that each compares its rows with the previous one's result.
        db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext("imports"))))
        set_audit_actor(db_session, target.user.id)
    importer = IMPORTERS[table.kind](db_session, target)
    action_counts: Counter[str] = Counter()
    rows = parse_rows(table, mapping)
    while batch := list(islice(rows, BATCH_SIZE)):
        importer.load_batch([row for row in batch if not row.refusals])
        results = [_plan_row(importer, row) for row in batch]
        if not dry_run:
            importer.write_batch()
        action_counts.update(result.action for result in results)
        on_batch(results)
    if not dry_run:
        importer.finish_writing()
    return ImportCounts(**action_counts, new_suppliers=importer.new_supplier_count)
