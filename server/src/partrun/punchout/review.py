"""The review of a returned cart, in a number of queries that is independent of its line count."""

from collections import Counter, defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.core.money import round_total
from partrun.organization.models import User
from partrun.punchout.matching import find_matching_items
from partrun.punchout.models import PunchoutSession
from partrun.punchout.replacements import build_review_options
from partrun.punchout.schemas import PunchoutLineDetails, PunchoutReview, PunchoutSummary, ReviewLine
from partrun.stock.schemas import SourcedItem
from partrun.stock.sourcing import attach_sources


def _deduct_allocations(item: SourcedItem, qty_by_store_id: Counter[UUID]) -> SourcedItem:
    if not qty_by_store_id:
        return item
    remaining_item = item.model_copy(deep=True)
    for source in remaining_item.sources:
        if source.stock:
            source.stock.available_qty -= qty_by_store_id[source.stock.store.id]
    return remaining_item


def _create_review_lines(db_session: Session, session: PunchoutSession, user: User) -> list[ReviewLine]:
    if not session.lines:
        return []
    matches = find_matching_items(db_session, session.lines, currency=session.currency)
    matched_items = list({item for items in matches.values() for item in items})
    sourced_items = {item.id: item for item in attach_sources(db_session, matched_items, user=user)}

    # Stock that one line preselects is unavailable to a later line of the same item.
    allocations: defaultdict[UUID, Counter[UUID]] = defaultdict(Counter)
    review_lines = []
    for quote in session.lines:
        items = [sourced_items[item.id] for item in matches[quote.id]]
        remaining_items = [_deduct_allocations(item, allocations[item.id]) for item in items]
        options = build_review_options(quote, remaining_items, user.home_store_id)
        for line in options[0].lines if options else []:
            if line.item_id and line.source_store_id:
                allocations[line.item_id][line.source_store_id] += line.qty
        details = PunchoutLineDetails.model_validate(quote)
        review_lines.append(ReviewLine(**dict(details), matched_items=items, options=options))
    return review_lines


def create_review(db_session: Session, session: PunchoutSession, user: User) -> PunchoutReview:
    lines = _create_review_lines(db_session, session, user)
    total = round_total(sum((line.options[0].total for line in lines if line.options), Decimal(0)))
    summary = PunchoutSummary.model_validate(session)
    summary.status = session.current_status
    return PunchoutReview(
        **dict(summary), lines=lines, total=total, amount_saved=session.supplier_total - total
    )


def update_line_quantity(session: PunchoutSession, *, line_id: UUID, qty: int) -> None:
    line = next((line for line in session.lines if line.id == line_id), None)
    if line is None:
        raise NotFoundError(f"line_id={line_id} not found in punchout_id={session.id}")
    line.qty = Decimal(qty)
