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


def reconcile_name(values: JsonObject, item: JsonObject) -> JsonObject:
    """Return the values that update `item`. A description never replaces a name that was given as one."""
    if "name" in values or "description" not in values:
        return values
    has_default_name = item["name"] == derive_name(item["description"])
    if has_default_name:
        return add_default_name(values)
    # A description that only repeats the name must not replace the item's own description.
    if item["name"] == derive_name(values["description"]):
        return values | {"description": item["description"]}
    return values
