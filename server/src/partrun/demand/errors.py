from partrun.core.errors import ApiError


class SuggestionChangedError(ApiError):
    code = "suggestion_changed"
