"""Names for the items of a file without a name column, which many lists head "Description"."""

from partrun.catalog_admin.schemas import MAX_ITEM_TEXT_LENGTH, normalize_line
from partrun.core.models import JsonObject


def derive_name(description: str) -> str:
    name = normalize_line(description)
    return name if len(name) <= MAX_ITEM_TEXT_LENGTH else f"{name[: MAX_ITEM_TEXT_LENGTH - 1]}…"


def add_default_name(values: JsonObject) -> JsonObject:
    """Return `values` with a name derived from the description, unless they have a name."""
    if "name" in values or "description" not in values:
        return values
    return values | {"name": derive_name(values["description"])}
