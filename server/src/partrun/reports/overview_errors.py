from http import HTTPStatus

from partrun.core.errors import ApiError


class InvalidReportPeriodError(ApiError):
    code = "invalid_report_period"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class FigureExportTooLargeError(ApiError):
    code = "figure_export_too_large"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
