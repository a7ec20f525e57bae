from partrun.core.errors import ApiError


class ItemArchivedError(ApiError):
    code = "item_archived"
