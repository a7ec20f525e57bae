from dataclasses import dataclass, field

ADMINS = frozenset({"admin"})
APPROVERS = ADMINS | {"approver"}
USERS = APPROVERS | {"technician"}
PUBLIC = USERS | {"anonymous"}
TOP_LEVEL_ADMINS = frozenset({"top_level_admin"})


@dataclass(frozen=True)
class Entry:
    """A valid request to one route, about rows of the `business_unit` fixture.

    In any string, `{name_id}` is replaced by the id of the pytest fixture `name`, and `{name}` by its value.
    """

    # The method and the path template, as in the OpenAPI document.
    route: str
    allowed_callers: frozenset
    params: dict | None = None
    json: dict | None = None
    form: dict | None = None
    files: dict | None = None
    # Values for path parameters that do not have the name of a fixture.
    path_params: dict = field(default_factory=dict)
    # Fixtures that the request needs but does not refer to.
    fixtures: tuple = ()
    # The error code for an allowed caller, when the request passes authorization and is then refused.
    error_code: str | None = None


class ScopedEntry(Entry):
    """The request refers to a row of the business unit, so a sibling business unit gets 404."""


class OwnedEntry(Entry):
    """The request changes a shared row that the business unit owns, so a sibling business unit gets 403."""


@dataclass(frozen=True, kw_only=True)
class FilteredEntry(Entry):
    """The response contains `scoped_text` for an allowed caller, and not for a sibling business unit."""

    scoped_text: str


class UnscopedEntry(Entry):
    """The route uses only public data, shared data or the caller's own rows."""
