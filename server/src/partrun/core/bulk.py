"""Statements over many rows, which are sent to PostgreSQL as one parameter."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    SQLColumnExpression,
    Table,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    cast,
    column,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.orm import Session

from partrun.core.models import Base, JsonObject


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def is_any_of(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Match as IN does, with one prepared statement for any number of `ids`."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def create_record_set(table: Table, records: Sequence[JsonObject], names: Iterable[str]) -> TableValuedAlias:
    """Return `records` as a FROM clause with `table`'s column types. An absent key is NULL."""
    document = cast(literal(to_json(records).decode(), Text), JSON)
    columns = [column(name, table.c[name].type) for name in names]
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def _list_keys(records: Sequence[JsonObject]) -> list[str]:
    return sorted(set().union(*records))


def insert_records(db_session: Session, table: Table, records: Sequence[JsonObject]) -> None:
    """Insert `records`. A column gets its default only if no record has its key."""
    if records:
        names = _list_keys(records)
        db_session.execute(insert(table).from_select(names, select(create_record_set(table, records, names))))


def update_records(db_session: Session, table: Table, records: Sequence[JsonObject]) -> None:
    """Update the row with each record's id. An absent key or a None keeps the column's value."""
    if records:
        names = _list_keys(records)
        changes = create_record_set(table, records, names)
        values = {name: func.coalesce(changes.c[name], table.c[name]) for name in names if name != "id"}
        db_session.execute(update(table).where(table.c.id == changes.c.id).values(values))
