"""Route dependencies that authenticate the caller and check their role."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from partrun.core.database import DatabaseSession
from partrun.core.errors import ForbiddenError
from partrun.core.runtime import CurrentRuntime
from partrun.organization.errors import UnauthenticatedError
from partrun.organization.models import Role, User
from partrun.organization.sessions import decode_session_token, get_session_user

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_id(credentials: BearerCredentials, runtime: CurrentRuntime) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return decode_session_token(runtime.settings, credentials.credentials)


CurrentSessionId = Annotated[UUID, Depends(get_session_id)]


def get_current_user(session_id: CurrentSessionId, db_session: DatabaseSession) -> User:
    return get_session_user(db_session, session_id)


def get_detached_user(session_id: CurrentSessionId, runtime: CurrentRuntime) -> User:
    with runtime.session_factory.begin() as db_session:
        return get_session_user(db_session, session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
# For code that awaits an external system: the user is loaded without keeping a connection.
DetachedUser = Annotated[User, Depends(get_detached_user)]


async def get_current_approver(user: CurrentUser) -> User:
    if not user.can_approve:
        raise ForbiddenError(f"role={user.role} is not approver or admin")
    return user


async def get_current_admin(user: CurrentUser) -> User:
    if user.role != Role.ADMIN:
        raise ForbiddenError(f"role={user.role} is not admin")
    return user


CurrentApprover = Annotated[User, Depends(get_current_approver)]
CurrentAdmin = Annotated[User, Depends(get_current_admin)]
