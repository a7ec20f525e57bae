from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from partrun.administration.business_units import require_active_business_unit
from partrun.administration.errors import InvitationNotPendingError, LastAdminError, SelfDeactivationError
from partrun.administration.schemas import AdminUserFilters, UserInviteRequest, UserUpdateRequest
from partrun.administration.updates import apply_changes, lock_organization
from partrun.auth import invitations
from partrun.core.errors import NotFoundError
from partrun.core.pagination import PageRequest, RowPage, paginate_rows
from partrun.core.planner import force_custom_plans
from partrun.core.settings import Settings
from partrun.organization.models import Role, User, UserSession
from partrun.organization.scope import is_in_scope
from partrun.organization.sessions import USER_PROFILE_QUERY
from partrun.organization.stores import get_orderable_store
from partrun.organization.user_search import match_user_search


def list_users(
    db_session: Session, *, admin: User, filters: AdminUserFilters, page: PageRequest
) -> RowPage[User]:
    statement = USER_PROFILE_QUERY.where(is_in_scope(User.business_unit_id, admin))
    if filters.q:
        force_custom_plans(db_session)
        statement = statement.where(match_user_search(filters.q))
    if filters.business_unit_id:
        statement = statement.where(User.business_unit_id == filters.business_unit_id)
    if filters.role:
        statement = statement.where(User.role == filters.role)
    if filters.active is not None:
        statement = statement.where(User.active == filters.active)
    return paginate_rows(db_session, statement, sort_columns=[User.full_name, User.id], page=page)


def get_visible_user(db_session: Session, *, user_id: UUID, admin: User) -> User:
    statement = USER_PROFILE_QUERY.where(User.id == user_id, is_in_scope(User.business_unit_id, admin))
    # populate_existing reloads the relationships of a user whose foreign keys were just changed.
    user = db_session.scalar(statement.execution_options(populate_existing=True))
    if user is None:
        raise NotFoundError(f"user_id={user_id} not found")
    return user


def invite_user(db_session: Session, settings: Settings, body: UserInviteRequest, *, admin: User) -> User:
    lock_organization(db_session, admin)
    require_active_business_unit(db_session, body.business_unit_id, admin=admin)
    user = User(**body.model_dump(by_alias=False))
    user.language = body.language or admin.language
    if body.home_store_id:
        user.home_store = get_orderable_store(db_session, store_id=body.home_store_id, user=user)
    invitations.invite_user(db_session, settings, user, inviter=admin)
    return get_visible_user(db_session, user_id=user.id, admin=admin)


def resend_invitation(db_session: Session, settings: Settings, *, user_id: UUID, admin: User) -> None:
    user = get_visible_user(db_session, user_id=user_id, admin=admin)
    require_pending_invitation(user)
    require_active_business_unit(db_session, user.business_unit_id, admin=admin)
    invitations.send_invitation(db_session, settings, user=user, inviter=admin)


def update_user(db_session: Session, changes: UserUpdateRequest, *, user_id: UUID, admin: User) -> User:
    lock_organization(db_session, admin)
    user = get_visible_user(db_session, user_id=user_id, admin=admin)
    business_unit_id = changes.business_unit_id or user.business_unit_id
    is_moved = business_unit_id != user.business_unit_id
    is_deactivated = changes.active is False

    if is_deactivated and user.id == admin.id:
        raise SelfDeactivationError(f"user_id={user_id} is the caller")
    if is_deactivated or is_moved or changes.role not in (None, Role.ADMIN):
        require_not_last_admin(db_session, user)
    if is_moved:
        require_active_business_unit(db_session, business_unit_id, admin=admin)
        user.home_store_id = None
    if changes.active and not user.active:
        # Tokens outlive a deactivation so that their requests get user_inactive. They must not work again.
        db_session.execute(delete(UserSession).where(UserSession.user_id == user_id))

    previous_home_store_id = user.home_store_id
    apply_changes(user, changes, nullable_fields={"home_store_id"})
    if user.home_store_id and user.home_store_id != previous_home_store_id:
        with db_session.no_autoflush:
            user.home_store = get_orderable_store(db_session, store_id=user.home_store_id, user=user)
    db_session.flush()
    return get_visible_user(db_session, user_id=user_id, admin=admin)


def require_pending_invitation(user: User) -> None:
    if not user.is_invitation_pending:
        raise InvitationNotPendingError(f"user_id={user.id} is deactivated or already has credentials")


def require_not_last_admin(db_session: Session, user: User) -> None:
    is_top_level_admin = user.active and user.role == Role.ADMIN and user.business_unit.parent_id is None
    has_other_admin = exists().where(
        User.business_unit_id == user.business_unit_id,
        User.role == Role.ADMIN,
        User.active,
        User.id != user.id,
    )
    if is_top_level_admin and not db_session.scalar(select(has_other_admin)):
        raise LastAdminError(
            f"user_id={user.id} is the last admin of business_unit_id={user.business_unit_id}",
            business_unit_name=user.business_unit.name,
        )
