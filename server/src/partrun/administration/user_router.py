from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from partrun.administration import users
from partrun.administration.schemas import (
    AdminUserFilters,
    AdminUserResponse,
    UserInviteRequest,
    UserUpdateRequest,
)
from partrun.core.database import DatabaseSession
from partrun.core.pagination import Page, RequestedPage
from partrun.core.runtime import CurrentRuntime
from partrun.organization.dependencies import CurrentAdmin

router = APIRouter()


@router.get("/admin/users")
def list_users(
    filters: Annotated[AdminUserFilters, Query()],
    page: RequestedPage,
    db_session: DatabaseSession,
    admin: CurrentAdmin,
) -> Page[AdminUserResponse]:
    user_page = users.list_users(db_session, admin=admin, filters=filters, page=page)
    return Page[AdminUserResponse].model_validate(user_page)


@router.post("/admin/users", status_code=HTTPStatus.CREATED)
def invite_user(
    body: UserInviteRequest, runtime: CurrentRuntime, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminUserResponse:
    return AdminUserResponse.model_validate(
        users.invite_user(db_session, runtime.settings, body, admin=admin)
    )


@router.get("/admin/users/{user_id}")
def get_user(user_id: UUID, db_session: DatabaseSession, admin: CurrentAdmin) -> AdminUserResponse:
    return AdminUserResponse.model_validate(users.get_visible_user(db_session, user_id=user_id, admin=admin))


@router.patch("/admin/users/{user_id}")
def update_user(
    user_id: UUID, body: UserUpdateRequest, db_session: DatabaseSession, admin: CurrentAdmin
) -> AdminUserResponse:
    return AdminUserResponse.model_validate(users.update_user(db_session, body, user_id=user_id, admin=admin))


@router.post("/admin/users/{user_id}/invitation", status_code=HTTPStatus.NO_CONTENT)
def resend_invitation(
    user_id: UUID, runtime: CurrentRuntime, db_session: DatabaseSession, admin: CurrentAdmin
) -> None:
    users.resend_invitation(db_session, runtime.settings, user_id=user_id, admin=admin)
