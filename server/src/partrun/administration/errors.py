from partrun.core.errors import ApiError


class DuplicateBusinessUnitCodeError(ApiError):
    code = "duplicate_business_unit_code"


class BusinessUnitInUseError(ApiError):
    code = "business_unit_in_use"


class BusinessUnitCycleError(ApiError):
    code = "business_unit_cycle"


class TargetBusinessUnitInactiveError(ApiError):
    """Distinct from business_unit_inactive, on which the app ends the caller's session."""

    code = "target_business_unit_inactive"


class OwnBusinessUnitDeactivationError(ApiError):
    code = "own_business_unit_deactivation"


class SelfDeactivationError(ApiError):
    code = "self_deactivation"


class LastAdminError(ApiError):
    code = "last_admin"


class InvitationNotPendingError(ApiError):
    code = "invitation_not_pending"


class RecipientInactiveError(ApiError):
    code = "recipient_inactive"
