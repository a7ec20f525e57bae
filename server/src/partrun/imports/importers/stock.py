from collections.abc import Sequence
from contextlib import suppress

from sqlalchemy.orm import Session

from partrun.core.models import JsonObject
from partrun.imports.importers.changes import Importer, ImportTarget, RowChange, select_values
from partrun.imports.importers.levels import LevelPlanner
from partrun.imports.importers.lookups import OrganizationDirectory, load_items
from partrun.imports.reading.fields import ImportField
from partrun.imports.reading.refusals import DuplicateDetector, RefusalCause, RowError
from partrun.imports.reading.rows import ParsedRow, require_currency
from partrun.organization.models import Store
from partrun.stock.bulk_counts import VALUE_NAMES
from partrun.stock.models import StockKey


class StockImporter(Importer):
    def __init__(self, db_session: Session, target: ImportTarget) -> None:
        self._db_session = db_session
        self._directory = OrganizationDirectory(db_session, target.user)
        self._default_store = self._directory.stores.get(target.store_id) if target.store_id else None
        self._level_planner = LevelPlanner(db_session, target.user)
        self._duplicate_detector = DuplicateDetector(ImportField.SKU)
        self._items_by_currency: dict[str, dict[str, JsonObject]] = {}

    def load_batch(self, rows: Sequence[ParsedRow]) -> None:
        skus = {row.values["sku"] for row in rows}
        currencies = {business_unit.currency for business_unit in self._directory.business_units.values()}
        self._items_by_currency = {
            currency: load_items(self._db_session, currency, skus) for currency in currencies
        }
        keys = []
        for row in rows:
            # plan_row raises the same error again and reports it.
            with suppress(RowError):
                item, store = self._resolve_level(row.values)
                keys.append(StockKey(item["id"], store.id))
        self._level_planner.load_batch(keys)

    def plan_row(self, row: ParsedRow) -> RowChange:
        item, store = self._resolve_level(row.values)
        self._duplicate_detector.require_unique(item["sku"], row.number, scope=store.id)
        return self._level_planner.plan_level(item, store.id, select_values(row.values, VALUE_NAMES))

    def write_batch(self) -> None:
        self._level_planner.write_batch()

    def finish_writing(self) -> None:
        self._level_planner.finish_writing()

    def _resolve_store(self, values: JsonObject) -> Store:
        code = values.get("business_unit")
        business_unit_id = self._directory.resolve_business_unit(code).id if code else None
        if "store" in values:
            return self._directory.resolve_store(values, ImportField.STORE, business_unit_id)
        # The default store does not apply to a row of another site or business unit.
        store = self._default_store
        if store and store in self._directory.find_stores(
            store.name, site_name=values.get("site"), business_unit_id=business_unit_id
        ):
            return store
        raise RowError(RefusalCause.MISSING_VALUE, ImportField.STORE)

    def _resolve_level(self, values: JsonObject) -> tuple[JsonObject, Store]:
        store = self._resolve_store(values)
        currency = self._directory.get_currency(store)
        require_currency(values, currency)
        item = self._items_by_currency[currency].get(values["sku"])
        if item is None:
            raise RowError(RefusalCause.NOT_FOUND, ImportField.SKU, values["sku"])
        return item, store
