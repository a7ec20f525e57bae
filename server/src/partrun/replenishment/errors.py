from partrun.core.errors import ApiError


class ReplenishmentOutdatedError(ApiError):
    code = "replenishment_outdated"
