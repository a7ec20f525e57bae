from partrun.core.errors import ApiError


class FavoriteNameTakenError(ApiError):
    code = "favorite_name_taken"
