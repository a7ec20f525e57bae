from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from partrun.core.errors import NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.favorites.errors import FavoriteNameTakenError
from partrun.favorites.models import FavoriteOrder
from partrun.favorites.price_list import PriceList, load_price_list
from partrun.favorites.repricing import build_priced_line, load_sourced_items, sum_line_totals
from partrun.favorites.schemas import FavoriteCreateRequest, FavoriteResponse, SavedLine
from partrun.organization.models import User


def get_saved_lines(favorite: FavoriteOrder) -> list[SavedLine]:
    return [SavedLine.model_validate(line) for line in favorite.lines]


def get_own_favorite(db_session: Session, *, favorite_id: UUID, user: User) -> FavoriteOrder:
    favorite = db_session.get(FavoriteOrder, favorite_id)
    if favorite is None or favorite.user_id != user.id:
        raise NotFoundError(f"favorite_id={favorite_id} not found")
    return favorite


def list_favorites(db_session: Session, *, user: User, page: PageRequest) -> RowPage[FavoriteOrder]:
    return paginate_rows(
        db_session,
        select(FavoriteOrder).where(FavoriteOrder.user_id == user.id),
        sort_columns=[FavoriteOrder.created_at, FavoriteOrder.id],
        page=page,
        descending=True,
    )


def save_favorite(db_session: Session, favorite: FavoriteOrder, *, name: str) -> None:
    favorite.name = name
    db_session.add(favorite)
    try:
        db_session.flush()
    except IntegrityError:
        raise FavoriteNameTakenError(f"The user has a favorite with name={name!r}", name=name) from None


def create_favorite(db_session: Session, request: FavoriteCreateRequest, *, user: User) -> FavoriteOrder:
    """Store the lines with the prices that the user saw, against which a reorder reports changes."""
    prices = load_price_list(db_session, request.lines, user)
    items = load_sourced_items(db_session, prices, user)
    favorite = FavoriteOrder(user_id=user.id, lines=[])
    for line_index, line_request in enumerate(request.lines):
        offer = prices.find_offer(line_request)
        if offer is None:
            raise NotFoundError(f"The item or quote at line_index={line_index} was not found")
        line = build_priced_line(offer, items)
        if line.source == line_request.source:
            line.po_unit_price = line_request.po_unit_price
        favorite.lines.append(SavedLine.model_validate(line).model_dump(mode="json"))
    save_favorite(db_session, favorite, name=request.name)
    return favorite


def _create_favorite_response(
    favorite: FavoriteOrder, lines: Sequence[SavedLine], prices: PriceList, user: User
) -> FavoriteResponse:
    offers = [offer for offer in map(prices.find_offer, lines) if offer and not offer.unavailable_reason]
    thumbnail_urls = (offer.item.thumbnail_url for offer in offers if offer.item)
    return FavoriteResponse(
        id=favorite.id,
        name=favorite.name,
        line_count=len(lines),
        first_line_description=lines[0].description,
        total=sum_line_totals(offers),
        currency=user.business_unit.currency,
        thumbnail_url=next(filter(None, thumbnail_urls), None),
        created_at=favorite.created_at,
    )


def create_favorite_responses(
    db_session: Session, favorites: Sequence[FavoriteOrder], user: User
) -> list[FavoriteResponse]:
    saved_lines = {favorite: get_saved_lines(favorite) for favorite in favorites}
    prices = load_price_list(db_session, [line for lines in saved_lines.values() for line in lines], user)
    return [
        _create_favorite_response(favorite, lines, prices, user) for favorite, lines in saved_lines.items()
    ]
