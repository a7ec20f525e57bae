from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from partrun.administration.business_unit_queries import IS_IN_USE
from partrun.administration.errors import (
    BusinessUnitCycleError,
    BusinessUnitInUseError,
    DuplicateBusinessUnitCodeError,
    OwnBusinessUnitDeactivationError,
    TargetBusinessUnitInactiveError,
)
from partrun.administration.schemas import BusinessUnitCreateRequest, BusinessUnitUpdateRequest
from partrun.administration.updates import apply_changes, lock_organization
from partrun.organization.business_units import get_visible_business_unit
from partrun.organization.models import BusinessUnit, User
from partrun.organization.scope import select_subtree_ids


def create_business_unit(
    db_session: Session, body: BusinessUnitCreateRequest, *, admin: User
) -> BusinessUnit:
    lock_organization(db_session, admin)
    require_active_business_unit(db_session, body.parent_id, admin=admin)
    require_unique_code(db_session, body.code)
    business_unit = BusinessUnit(**body.model_dump(by_alias=False))
    db_session.add(business_unit)
    db_session.flush()
    return business_unit


def update_business_unit(
    db_session: Session, changes: BusinessUnitUpdateRequest, *, business_unit_id: UUID, admin: User
) -> None:
    lock_organization(db_session, admin)
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=admin)

    if changes.code and changes.code != business_unit.code:
        require_not_in_use(db_session, business_unit)
        require_unique_code(db_session, changes.code)
    if changes.currency and changes.currency != business_unit.currency:
        require_not_in_use(db_session, business_unit)
    if changes.parent_id and changes.parent_id != business_unit.parent_id:
        require_active_business_unit(db_session, changes.parent_id, admin=admin)
        require_no_cycle(db_session, business_unit, parent_id=changes.parent_id)
    elif changes.active and not business_unit.active and business_unit.parent_id:
        require_active_business_unit(db_session, business_unit.parent_id, admin=admin)
    if changes.active is False:
        deactivate_subtree(db_session, business_unit, admin=admin)

    apply_changes(business_unit, changes)
    db_session.flush()


def deactivate_subtree(db_session: Session, business_unit: BusinessUnit, *, admin: User) -> None:
    if business_unit.id == admin.business_unit_id:
        raise OwnBusinessUnitDeactivationError(f"business_unit_id={business_unit.id} is the caller's own")
    is_in_subtree = BusinessUnit.id.in_(select_subtree_ids(business_unit.id))
    db_session.execute(update(BusinessUnit).where(is_in_subtree).values(active=False))


def require_active_business_unit(db_session: Session, business_unit_id: UUID, *, admin: User) -> None:
    business_unit = get_visible_business_unit(db_session, business_unit_id=business_unit_id, user=admin)
    if not business_unit.active:
        raise TargetBusinessUnitInactiveError(
            f"business_unit_id={business_unit_id} is inactive", business_unit_name=business_unit.name
        )


def require_unique_code(db_session: Session, code: str) -> None:
    if db_session.scalar(select(exists().where(BusinessUnit.code == code))):
        raise DuplicateBusinessUnitCodeError(f"code={code} already exists", business_unit_code=code)


def require_not_in_use(db_session: Session, business_unit: BusinessUnit) -> None:
    # FOR UPDATE waits for transactions that add an order or stock, which lock the row FOR KEY SHARE.
    db_session.refresh(business_unit, with_for_update=True)
    if db_session.scalar(select(BusinessUnit.id).where(BusinessUnit.id == business_unit.id, IS_IN_USE)):
        raise BusinessUnitInUseError(
            f"business_unit_id={business_unit.id} has orders or stock, so code and currency are immutable"
        )


def require_no_cycle(db_session: Session, business_unit: BusinessUnit, *, parent_id: UUID) -> None:
    if parent_id in db_session.scalars(select_subtree_ids(business_unit.id)).all():
        raise BusinessUnitCycleError(
            f"parent_id={parent_id} is in the subtree of business_unit_id={business_unit.id}"
        )
