"""`partrun create-admin`: the first business unit and administrator of an installation."""

from collections.abc import Callable
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import inspect, select
from typing_extensions import TypeForm

from partrun.administration.regions import CountryCode, CurrencyCode, TimeZoneName
from partrun.administration.schemas import BusinessUnitCode
from partrun.auth.errors import AccountExistsError
from partrun.auth.invitations import insert_user
from partrun.auth.passwords import hash_password
from partrun.auth.schemas import NewPassword
from partrun.core.runtime import create_runtime
from partrun.core.schemas import Email, Name
from partrun.core.settings import load_settings
from partrun.organization.models import BusinessUnit, Language, Role, User
from partrun.organization.schemas import EmployeeId


def _create_validator(value_type: TypeForm[str]) -> Callable[[str], str]:
    """Return an option callback that applies the API's rules for `value_type`."""

    def validate_value(value: str) -> str:
        try:
            return TypeAdapter[str](value_type).validate_python(value)
        except ValidationError as error:
            raise typer.BadParameter(error.errors()[0]["msg"]) from None

    return validate_value


def _create_option(prompt: str, value_type: TypeForm[str]) -> object:
    return typer.Option(prompt=prompt, help=prompt, callback=_create_validator(value_type))


PASSWORD_OPTION = typer.Option(
    prompt=True,
    hide_input=True,
    confirmation_prompt=True,
    envvar="PARTRUN_ADMIN_PASSWORD",
    callback=_create_validator(NewPassword),
)


def create_admin(
    email: Annotated[str, _create_option("Email", Email)],
    full_name: Annotated[str, _create_option("Full name", Name)],
    employee_id: Annotated[str, _create_option("Employee ID", EmployeeId)],
    password: Annotated[str, PASSWORD_OPTION],
    business_unit_name: Annotated[str, _create_option("Business unit name", Name)],
    business_unit_code: Annotated[str, _create_option("Business unit code, such as RIV", BusinessUnitCode)],
    country: Annotated[str, _create_option("Country, such as US", CountryCode)],
    currency: Annotated[str, _create_option("Currency, such as USD", CurrencyCode)],
    time_zone: Annotated[str, _create_option("Time zone, such as America/Chicago", TimeZoneName)],
    language: Language = Language.ENGLISH,
) -> None:
    """Create a top-level business unit and its administrator. Omitted options are prompted for."""
    runtime = create_runtime(load_settings())
    business_unit = BusinessUnit(
        code=business_unit_code,
        name=business_unit_name,
        country=country,
        currency=currency,
        time_zone=time_zone,
    )
    admin = User(
        email=email,
        full_name=full_name,
        employee_id=employee_id,
        password_hash=hash_password(runtime.settings, password),
        role=Role.ADMIN,
        language=language,
        business_unit=business_unit,
    )
    with runtime.session_factory.begin() as db_session:
        if not inspect(db_session.connection()).has_table(User.__tablename__):
            raise SystemExit(
                "PARTRUN_DATABASE_URL names a database without tables. Run `partrun migrate` first."
            )
        if db_session.scalar(select(BusinessUnit.id).where(BusinessUnit.code == business_unit_code)):
            raise typer.BadParameter("A business unit has this code", param_hint="--business-unit-code")
        try:
            insert_user(db_session, admin)
        except AccountExistsError as error:
            raise typer.BadParameter(str(error), param_hint="--email") from None
    typer.echo(f"Created {business_unit_name}. Sign in to the app as {email}.")
