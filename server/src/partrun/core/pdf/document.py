"""The content of a table document. Every string is plain text, and is never parsed as markup."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime

from partrun.core.models import get_current_time


@dataclass(frozen=True)
class Column:
    title: str
    # The column's width, relative to the other columns of its table.
    weight: float = 1
    align_right: bool = False


@dataclass(frozen=True)
class Table:
    columns: Sequence[Column]
    rows: Sequence[Sequence[str]]
    heading: str = ""


@dataclass(frozen=True)
class LabeledText:
    label: str
    text: str


@dataclass(frozen=True)
class TableDocument:
    title: str
    tables: Sequence[Table]
    subtitle: str = ""
    header_blocks: Sequence[LabeledText] = ()
    totals: Sequence[LabeledText] = ()
    created_at: datetime = field(default_factory=get_current_time)
