from typing import Annotated

from fastapi import APIRouter, Query

from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.organization import profile, stores
from partrun.organization.dependencies import CurrentUser
from partrun.organization.schemas import ProfileResponse, ProfileUpdateRequest, StoreFilters, StoreResponse

router = APIRouter(tags=["organization"])


@router.get("/me")
def get_profile(user: CurrentUser) -> ProfileResponse:
    return ProfileResponse.from_row(user)


@router.patch("/me")
def update_profile(
    body: ProfileUpdateRequest, db_session: DatabaseSession, user: CurrentUser
) -> ProfileResponse:
    profile.update_profile(db_session, user=user, changes=body)
    return ProfileResponse.from_row(user)


@router.get("/stores")
def list_stores(
    filters: Annotated[StoreFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    user: CurrentUser,
) -> Page[StoreResponse]:
    store_page = stores.list_stores(db_session, user=user, filters=filters, page=page)
    return Page[StoreResponse].from_row(store_page)
