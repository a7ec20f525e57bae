"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.orm import Session

from partrun.core.errors import InvalidRequestError
from partrun.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    """A page of database rows. `Page[Schema].from_row` converts it to a response."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: str | None = None


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=4000)] = None,
) -> PageRequest:
    return PageRequest(limit=limit, cursor=cursor)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


@cache
def _get_tuple_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    tuple_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(tuple_type)


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        return _get_tuple_adapter(tuple(value_types)).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor value of this list") from None


def paginate_rows(
    db_session: Session,
    statement: Select[ItemT],
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    page: PageRequest,
    descending: bool = False,
) -> RowPage[ItemT]:
    """Return one page of `statement`. `sort_columns` must be non-null and unique in combination."""
    sort_key = tuple_(*sort_columns)
    if page.cursor:
        last_key = decode_cursor(page.cursor, [column.type.python_type for column in sort_key.clauses])
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db_session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(page.limit + 1)
    ).all()

    next_cursor = encode_cursor(rows[page.limit - 1][1:]) if len(rows) > page.limit else None
    return RowPage(items=[row[0] for row in rows[: page.limit]], next_cursor=next_cursor)
