from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.favorites import management
from partrun.favorites.repricing import reprice_lines
from partrun.favorites.schemas import (
    FavoriteCreateRequest,
    FavoriteRenameRequest,
    FavoriteResponse,
    ReorderResponse,
    SavedLine,
)
from partrun.orders.queries import list_visible_order_lines
from partrun.organization.dependencies import CurrentUser

router = APIRouter(tags=["favorites"])


@router.get("/favorites")
def list_favorites(
    page: RequestedPage, db_session: DatabaseSession, user: CurrentUser
) -> Page[FavoriteResponse]:
    favorite_page = management.list_favorites(db_session, user=user, page=page)
    responses = management.create_favorite_responses(db_session, favorite_page.items, user)
    return Page[FavoriteResponse](items=responses, next_cursor=favorite_page.next_cursor)


@router.post("/favorites", status_code=HTTPStatus.CREATED)
def create_favorite(
    body: FavoriteCreateRequest, db_session: DatabaseSession, user: CurrentUser
) -> FavoriteResponse:
    favorite = management.create_favorite(db_session, body, user=user)
    return management.create_favorite_responses(db_session, [favorite], user)[0]


@router.patch("/favorites/{favorite_id}")
def rename_favorite(
    favorite_id: UUID, body: FavoriteRenameRequest, db_session: DatabaseSession, user: CurrentUser
) -> FavoriteResponse:
    favorite = management.get_own_favorite(db_session, favorite_id=favorite_id, user=user)
    management.save_favorite(db_session, favorite, name=body.name)
    return management.create_favorite_responses(db_session, [favorite], user)[0]


@router.delete("/favorites/{favorite_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_favorite(favorite_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> None:
    db_session.delete(management.get_own_favorite(db_session, favorite_id=favorite_id, user=user))


@router.get("/favorites/{favorite_id}/reorder")
def reprice_favorite(favorite_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> ReorderResponse:
    favorite = management.get_own_favorite(db_session, favorite_id=favorite_id, user=user)
    return reprice_lines(db_session, management.get_saved_lines(favorite), user)


@router.get("/orders/{order_id}/reorder")
def reprice_order(order_id: UUID, db_session: DatabaseSession, user: CurrentUser) -> ReorderResponse:
    lines = list_visible_order_lines(db_session, order_id=order_id, user=user)
    return reprice_lines(db_session, [SavedLine.from_row(line) for line in lines], user)
