"""The stock level changes of an items or stock file."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from partrun.core.bulk import create_record_set
from partrun.core.models import JsonObject
from partrun.imports.errors import ImportPreviewOutdatedError
from partrun.imports.importers.changes import RowChange, compare_values
from partrun.imports.reading.fields import ImportField
from partrun.imports.reading.refusals import RefusalCause, RowError
from partrun.imports.reading.rows import require_limits_within_max
from partrun.organization.models import User
from partrun.stock.bulk_counts import LEVELS, apply_level_changes, stage_level_changes
from partrun.stock.errors import InsufficientStockError
from partrun.stock.models import StockKey

NEW_LEVEL_DEFAULTS = {"bin": "", "on_hand": 0, "min": 0, "max": 0, "reorder_point": 0}


class LevelPlanner:
    def __init__(self, db_session: Session, user: User) -> None:
        self._db_session = db_session
        self._user = user
        self._levels: dict[StockKey, JsonObject] = {}
        self._changes: list[JsonObject] = []

    def load_batch(self, keys: Iterable[StockKey]) -> None:
        requested = create_record_set(LEVELS, [key._asdict() for key in keys], StockKey._fields)
        level = (
            select(LEVELS)
            .where(LEVELS.c.item_id == requested.c.item_id, LEVELS.c.store_id == requested.c.store_id)
            .limit(1)
            .lateral()
        )
        rows = self._db_session.execute(select(level).select_from(requested.join(level, true())))
        self._levels = {StockKey(row.item_id, row.store_id): row._asdict() for row in rows}
        self._changes = []

    def plan_level(self, item: JsonObject, store_id: UUID, values: JsonObject) -> RowChange:
        key = StockKey(item["id"], store_id)
        level = self._levels.get(key)
        if level is None:
            item_defaults = {
                "unit_cost": item["unit_price"],
                "lead_time_days": item.get("lead_time_days") or 0,
            }
            self._changes.append(key._asdict() | NEW_LEVEL_DEFAULTS | item_defaults | values)
            return RowChange(values)

        if values.get("on_hand", level["on_hand"]) < level["reserved"]:
            raise RowError(
                RefusalCause.BELOW_RESERVED,
                ImportField.ON_HAND,
                values["on_hand"],
                expected=level["reserved"],
            )
        if level["on_hand"]:
            # The cost of stock on hand is the ledger's moving average.
            values = values | {"unit_cost": level["unit_cost"]}
        change = compare_values(values, level)
        if change.new_values:
            require_limits_within_max(level | values)
            self._changes.append(key._asdict() | change.new_values)
        return change

    def write_batch(self) -> None:
        stage_level_changes(self._db_session, self._changes)

    def finish_writing(self) -> None:
        try:
            apply_level_changes(self._db_session, user=self._user)
        except InsufficientStockError as error:
            raise ImportPreviewOutdatedError(f"Stock was reserved during the import: {error}") from None
