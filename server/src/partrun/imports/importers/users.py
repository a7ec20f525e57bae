from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from partrun.administration.updates import lock_organization
from partrun.core.bulk import get_table, insert_records, update_records
from partrun.core.models import JsonObject
from partrun.imports.importers.changes import Importer, ImportTarget, RowChange, compare_values, select_values
from partrun.imports.importers.lookups import OrganizationDirectory
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.imports.reading.refusals import RefusalCause, RowError
from partrun.imports.reading.rows import ParsedRow, require_values
from partrun.organization.models import BusinessUnit, Role, User
from partrun.organization.sessions import USER_PROFILE_QUERY

PLAIN_VALUE_NAMES = ("email", "full_name", "employee_id", "role", "language")
# Values that are ORM objects: stored by id, and shown by name.
REFERENCE_NAMES = ("business_unit", "home_store")


def _join_name(values: JsonObject) -> str:
    """Add the first and last name to full_name unless it has them: beside "Prénom", "Nom" is a last name."""
    full_name: str = values.get("full_name", "")
    first_name, last_name = (
        "" if f" {name} " in f" {full_name} " else name
        for name in (values.get("first_name", ""), values.get("last_name", ""))
    )
    return " ".join(filter(None, (first_name, full_name, last_name)))


def _create_record(user_id: UUID, values: JsonObject) -> JsonObject:
    reference_ids = {f"{name}_id": values[name].id for name in REFERENCE_NAMES if name in values}
    return select_values(values, PLAIN_VALUE_NAMES) | reference_ids | {"id": user_id}


def _get_display_values(values: JsonObject) -> JsonObject:
    return values | {name: values[name].name for name in REFERENCE_NAMES if values.get(name)}


class UserImporter(Importer):
    """Creates accounts without a password, and sends no email."""

    def __init__(self, db_session: Session, target: ImportTarget) -> None:
        self._db_session = db_session
        self._admin = target.user
        self._directory = OrganizationDirectory(db_session, target.user)
        self._users: dict[str, User] = {}
        self._new_users: list[JsonObject] = []
        self._user_updates: list[JsonObject] = []

    def load_batch(self, rows: Sequence[ParsedRow]) -> None:
        statement = USER_PROFILE_QUERY.where(User.email.in_([row.values["email"] for row in rows]))
        self._users = {user.email: user for user in self._db_session.scalars(statement)}
        self._new_users, self._user_updates = [], []

    def plan_row(self, row: ParsedRow) -> RowChange:
        user = self._users.get(row.values["email"])
        return self._plan_update(user, row.values) if user else self._plan_creation(row.values)

    def write_batch(self) -> None:
        lock_organization(self._db_session, self._admin)
        insert_records(self._db_session, get_table(User), self._new_users)
        update_records(self._db_session, get_table(User), self._user_updates)

    def finish_writing(self) -> None:
        """A users file has no deferred writes."""

    def _resolve_values(self, row_values: JsonObject, business_unit: BusinessUnit) -> JsonObject:
        values = select_values(row_values, PLAIN_VALUE_NAMES)
        if full_name := _join_name(row_values):
            if "full_name" not in row_values:
                require_values(row_values, [[ImportField.FIRST_NAME], [ImportField.LAST_NAME]])
            values["full_name"] = full_name
        if "business_unit" in row_values:
            business_unit = self._directory.resolve_business_unit(row_values["business_unit"])
        if "home_store" in row_values:
            values["home_store"] = self._directory.resolve_store(
                row_values, ImportField.HOME_STORE, business_unit.id
            )
        return values | {"business_unit": business_unit}

    def _plan_creation(self, row_values: JsonObject) -> RowChange:
        require_values(row_values, IMPORT_FORMATS[ImportKind.USERS].required_groups)
        defaults = {"role": Role.TECHNICIAN, "language": self._admin.language}
        values = defaults | self._resolve_values(row_values, self._admin.business_unit)
        self._new_users.append(_create_record(uuid4(), values))
        return RowChange(_get_display_values(values))

    def _plan_update(self, user: User, row_values: JsonObject) -> RowChange:
        if user.business_unit_id not in self._directory.business_units:
            raise RowError(RefusalCause.OUT_OF_SCOPE, ImportField.EMAIL, user.email)
        values = self._resolve_values(row_values, user.business_unit)
        current_values = {name: getattr(user, name) for name in values}
        new_values = compare_values(values, current_values).new_values
        # The importing administrator stays one, so a top-level business unit keeps an administrator.
        if user.id == self._admin.id and new_values.keys() & {"role", "business_unit"}:
            raise RowError(RefusalCause.OWN_ACCOUNT, ImportField.EMAIL, user.email)
        # The home store must be in the user's business unit.
        if "business_unit" in new_values and user.home_store:
            require_values(values, [[ImportField.HOME_STORE]])
        if new_values:
            self._user_updates.append(_create_record(user.id, new_values))
        return RowChange(_get_display_values(new_values), _get_display_values(current_values))
