"""Steps that the update use cases share."""

from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from partrun.core.errors import ForbiddenError
from partrun.core.models import Base
from partrun.core.schemas import ApiModel
from partrun.organization.models import Role, User
from partrun.organization.sessions import USER_PROFILE_QUERY, require_active_user

ORGANIZATION_LOCK_NAME = "organization"


def lock_organization(db_session: Session, admin: User) -> None:
    """Serialize changes to users and to the business unit tree until the transaction ends.

    `admin` is reloaded and authorized again, because the previous lock holder may have changed it.
    """
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(ORGANIZATION_LOCK_NAME))))
    statement = USER_PROFILE_QUERY.where(User.id == admin.id).execution_options(populate_existing=True)
    require_active_user(db_session.scalars(statement).one())
    if admin.role != Role.ADMIN:
        raise ForbiddenError(f"role={admin.role} is not admin")


def apply_changes(row: Base, changes: ApiModel, *, nullable_fields: Collection[str] = ()) -> None:
    """Copy the fields that the request contains to `row`. Null is copied only for `nullable_fields`."""
    for name, value in changes.model_dump(exclude_unset=True, by_alias=False).items():
        if value is not None or name in nullable_fields:
            setattr(row, name, value)
