from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from partrun.catalog.models import Item, Supplier
from partrun.catalog_admin.prices import ItemPrices
from partrun.core.bulk import get_table, insert_records, update_records
from partrun.core.localization import load_messages
from partrun.core.models import JsonObject
from partrun.imports.importers.changes import Importer, ImportTarget, RowChange, compare_values, select_values
from partrun.imports.importers.levels import LevelPlanner
from partrun.imports.importers.lookups import load_items
from partrun.imports.messages import MESSAGES
from partrun.imports.reading.fields import (
    IMPORT_FORMATS,
    ITEM_FIELD_TYPES,
    LEVEL_FIELD_TYPES,
    ImportField,
    ImportKind,
)
from partrun.imports.reading.item_names import add_default_name, reconcile_name
from partrun.imports.reading.refusals import RefusalCause, RowError
from partrun.imports.reading.rows import ParsedRow, require_currency, require_values, resolve_row_prices
from partrun.organization.scope import select_subtree_ids
from partrun.search.indexing import index_items
from partrun.stock.models import StockKey

# The app translates this value for each user.
DEFAULT_UNIT_OF_MEASURE = "each"
ITEM_VALUE_NAMES = [field.attribute_name for field in ITEM_FIELD_TYPES]
LEVEL_VALUE_NAMES = [field.attribute_name for field in LEVEL_FIELD_TYPES]


class ItemImporter(Importer):
    def __init__(self, db_session: Session, target: ImportTarget) -> None:
        self._db_session = db_session
        self._target = target
        self._level_planner = LevelPlanner(db_session, target.user)
        self._editable_owner_ids = set(db_session.scalars(select_subtree_ids(target.user.business_unit_id)))
        # Of two suppliers with one name, the active one comes last and is kept.
        suppliers = db_session.scalars(
            select(Supplier).where(Supplier.currency == target.currency).order_by(Supplier.active)
        )
        self._supplier_ids = {supplier.name.casefold(): supplier.id for supplier in suppliers}
        messages = load_messages(MESSAGES, target.user.language)
        self._new_item_defaults = {
            "owner_business_unit_id": target.user.business_unit_id,
            "currency": target.currency,
            "description": "",
            "category": messages["default_category"],
            "item_type": messages["default_item_type"],
            "unit_of_measure": DEFAULT_UNIT_OF_MEASURE,
            "archived": False,
        }
        self._items: dict[str, JsonObject] = {}
        self._new_suppliers: list[JsonObject] = []
        self._new_items: list[JsonObject] = []
        self._item_updates: list[JsonObject] = []

    def load_batch(self, rows: Sequence[ParsedRow]) -> None:
        self._items = load_items(self._db_session, self._target.currency, (row.values["sku"] for row in rows))
        if store_id := self._target.store_id:
            self._level_planner.load_batch(StockKey(item["id"], store_id) for item in self._items.values())
        self._new_suppliers, self._new_items, self._item_updates = [], [], []

    def plan_row(self, row: ParsedRow) -> RowChange:
        require_currency(row.values, self._target.currency)
        self._require_usable_supplier(row.values.get("supplier"))
        item = self._items.get(row.values["sku"])
        if item is None:
            return self._plan_creation(add_default_name(row.values))
        return self._plan_update(item, reconcile_name(row.values, item))

    def write_batch(self) -> None:
        insert_records(self._db_session, get_table(Supplier), self._new_suppliers)
        insert_records(self._db_session, get_table(Item), self._new_items)
        update_records(self._db_session, get_table(Item), self._item_updates)
        self._level_planner.write_batch()
        index_items(self._db_session, [item["id"] for item in self._new_items + self._item_updates])

    def finish_writing(self) -> None:
        self._level_planner.finish_writing()

    def _plan_creation(self, values: JsonObject) -> RowChange:
        require_values(values, IMPORT_FORMATS[ImportKind.ITEMS].required_groups)
        item_values = select_values(values, ITEM_VALUE_NAMES) | resolve_row_prices(values)._asdict()
        item = self._new_item_defaults | item_values | {"id": uuid4()}
        self._plan_level(item, values)
        self._new_items.append(self._link_supplier(item))
        return RowChange(values)

    def _plan_update(self, item: JsonObject, values: JsonObject) -> RowChange:
        prices = resolve_row_prices(values, ItemPrices(**select_values(item, ItemPrices._fields)))
        item_values = select_values(values, ITEM_VALUE_NAMES) | prices._asdict()
        # The SKU and the supplier name are references, so a difference in case is not a change.
        del item_values["sku"]
        if item["supplier"] and item["supplier"].casefold() == values.get("supplier", "").casefold():
            del item_values["supplier"]

        item_change = compare_values(item_values, item)
        if item_change.new_values and item["owner_business_unit_id"] not in self._editable_owner_ids:
            raise RowError(RefusalCause.OUT_OF_SCOPE, ImportField.SKU, values["sku"])
        level_change = self._plan_level(item | item_values, values)
        if item_change.new_values:
            self._item_updates.append(self._link_supplier(item_change.new_values | {"id": item["id"]}))
        return RowChange(
            new_values=item_change.new_values | level_change.new_values,
            old_values=(item_change.old_values or {}) | (level_change.old_values or {}),
        )

    def _plan_level(self, item: JsonObject, values: JsonObject) -> RowChange:
        level_values = select_values(values, LEVEL_VALUE_NAMES)
        if not level_values or self._target.store_id is None:
            return RowChange({}, {})
        return self._level_planner.plan_level(item, self._target.store_id, level_values)

    def _require_usable_supplier(self, name: str | None) -> None:
        can_create_suppliers = self._target.user.business_unit.parent_id is None
        if name and name.casefold() not in self._supplier_ids and not can_create_suppliers:
            raise RowError(RefusalCause.NOT_FOUND, ImportField.SUPPLIER, name)

    def _link_supplier(self, record: JsonObject) -> JsonObject:
        """Replace the record's supplier name with supplier_id."""
        if name := record.pop("supplier", None):
            record["supplier_id"] = self._supplier_ids.get(name.casefold()) or self._plan_supplier(name)
        return record

    def _plan_supplier(self, name: str) -> UUID:
        supplier_id = self._supplier_ids[name.casefold()] = uuid4()
        self._new_suppliers.append({"id": supplier_id, "name": name, "currency": self._target.currency})
        self.new_supplier_count += 1
        return supplier_id
