"""The interface between the pipeline and the importer of each kind."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple, Protocol
from uuid import UUID

from partrun.core.models import JsonObject
from partrun.imports.reading.rows import ParsedRow
from partrun.organization.models import User


@dataclass(frozen=True)
class ImportTarget:
    user: User
    # The catalog of an items file.
    currency: str
    # The store of an items file's quantities, and of stock rows that name none.
    store_id: UUID | None


class RowChange(NamedTuple):
    """Field values by attribute name. old_values is None for a new record."""

    new_values: JsonObject
    old_values: JsonObject | None = None


def compare_values(values: JsonObject, current_values: JsonObject) -> RowChange:
    new_values = {name: value for name, value in values.items() if value != current_values[name]}
    return RowChange(new_values, {name: current_values[name] for name in new_values})


def select_values(values: JsonObject, names: Sequence[str]) -> JsonObject:
    return {name: values[name] for name in names if name in values}


class Importer(Protocol):
    new_supplier_count: int = 0

    def load_batch(self, rows: Sequence[ParsedRow]) -> None:
        """Load the records that `rows` refer to, and discard the previous batch's pending writes."""

    def plan_row(self, row: ParsedRow) -> RowChange:
        """Add the row's pending writes, or raise RowError and add none."""

    def write_batch(self) -> None:
        """Execute the batch's pending writes."""

    def finish_writing(self) -> None:
        """Execute the writes that are deferred until after the last batch."""
