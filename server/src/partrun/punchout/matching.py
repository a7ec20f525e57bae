"""Lookup of stored quotes, and of the catalog items that they match."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from partrun.catalog.models import Item, Supplier
from partrun.organization.models import User
from partrun.organization.scope import is_in_scope
from partrun.punchout.models import PunchoutLine, PunchoutSession


def get_visible_quotes(
    db_session: Session, *, line_ids: Collection[UUID], user: User
) -> dict[UUID, PunchoutLine]:
    """Return the visible quotes by id. An approver also sees those in scope, to copy another's order."""
    if not line_ids:
        return {}
    is_visible = User.id == user.id
    if user.can_approve:
        is_visible |= is_in_scope(User.business_unit_id, user)
    statement = (
        select(PunchoutLine)
        .join(PunchoutLine.session)
        .join(PunchoutSession.supplier)
        .join(PunchoutSession.user)
        .options(contains_eager(PunchoutLine.session).contains_eager(PunchoutSession.supplier))
        .where(PunchoutLine.id.in_(line_ids), Supplier.currency == user.business_unit.currency, is_visible)
    )
    return {quote.id: quote for quote in db_session.scalars(statement)}


def _get_sku_keys(quote: PunchoutLine) -> list[str]:
    return [number.lower() for number in (quote.buyer_part_no, quote.supplier_part_no) if number]


def find_matching_items(
    db_session: Session, quotes: Collection[PunchoutLine], *, currency: str
) -> dict[UUID, list[Item]]:
    """Return each quote's unarchived items in one query: matches by supplier part number, then by SKU.

    Case is ignored and punctuation is not, because `10-24` and `102-4` are different parts.
    """
    if not quotes:
        return {}
    keys = {key for quote in quotes for key in _get_sku_keys(quote)}
    has_key = func.lower(Item.sku).in_(keys) | func.lower(Item.supplier_part_no).in_(keys)
    items = db_session.scalars(select(Item).where(Item.currency == currency, ~Item.archived, has_key)).all()

    items_by_sku = {item.sku.lower(): item for item in items}
    items_by_supplier_part = defaultdict(list)
    for item in sorted(items, key=lambda item: item.sku):
        if item.supplier_part_no:
            items_by_supplier_part[item.supplier_id, item.supplier_part_no.lower()].append(item)

    matches = {}
    for quote in quotes:
        part_no = (quote.supplier_part_no or "").lower()
        matching_items = [
            *items_by_supplier_part[quote.session.supplier_id, part_no],
            *items_by_supplier_part[None, part_no],
            *(items_by_sku[key] for key in _get_sku_keys(quote) if key in items_by_sku),
        ]
        matches[quote.id] = list(dict.fromkeys(matching_items))
    return matches
