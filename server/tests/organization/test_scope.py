import pytest
from sqlalchemy import select

from partrun.organization.approvers import select_approvers
from partrun.organization.models import BusinessUnit, Role
from partrun.organization.scope import can_see_business_unit, is_in_scope
from tests.factories import create_business_unit, create_user


@pytest.fixture
def business_units(db_session):
    units = {"ROOT": create_business_unit(db_session, code="ROOT")}
    for code, parent_code in [("EAST", "ROOT"), ("WEST", "ROOT"), ("EAST1", "EAST")]:
        units[code] = create_business_unit(db_session, code=code, parent_id=units[parent_code].id)
    return units


@pytest.mark.parametrize(
    ("role", "code", "expected_codes"),
    [
        (Role.TECHNICIAN, "EAST", {"EAST"}),
        (Role.APPROVER, "EAST", {"EAST"}),
        (Role.ADMIN, "EAST", {"EAST", "EAST1"}),
        (Role.ADMIN, "ROOT", {"ROOT", "EAST", "WEST", "EAST1"}),
    ],
)
def test_scope_depends_on_role(db_session, business_units, role, code, expected_codes):
    user = create_user(db_session, business_units[code], role=role)

    codes = db_session.scalars(select(BusinessUnit.code).where(is_in_scope(BusinessUnit.id, user)))

    assert set(codes) == expected_codes


@pytest.mark.parametrize(
    ("role", "expected_codes"), [(Role.APPROVER, {"EAST"}), (Role.ADMIN, {"EAST", "EAST1"})]
)
def test_single_business_unit_check_follows_the_scope(db_session, business_units, role, expected_codes):
    user = create_user(db_session, business_units["EAST"], role=role)

    codes = {
        code for code, unit in business_units.items() if can_see_business_unit(db_session, unit.id, user)
    }

    assert codes == expected_codes


def test_approvers_are_own_approvers_and_admins_of_ancestors(db_session, business_units):
    for code, business_unit in business_units.items():
        for role in Role:
            create_user(db_session, business_unit, role=role, full_name=f"{code} {role}")

    approvers = db_session.scalars(select_approvers(business_units["EAST"].id))

    assert {user.full_name for user in approvers} == {"EAST approver", "EAST admin", "ROOT admin"}
