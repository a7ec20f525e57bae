"""Errors that concern a whole file or import. A single row's refusal is a RowError."""

from http import HTTPStatus

from partrun.core.errors import ApiError


class ImportFileTooLargeError(ApiError):
    code = "import_file_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ImportWorkbookTooLargeError(ApiError):
    code = "import_workbook_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ImportTooManyRowsError(ApiError):
    code = "import_too_many_rows"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class ImportFileUnreadableError(ApiError):
    code = "import_file_unreadable"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportEncodingUnsupportedError(ApiError):
    code = "import_encoding_unsupported"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportRowMalformedError(ApiError):
    code = "import_row_malformed"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportFileEmptyError(ApiError):
    code = "import_file_empty"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportColumnMissingError(ApiError):
    code = "import_column_missing"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportColumnAmbiguousError(ApiError):
    code = "import_column_ambiguous"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportStoreRequiredError(ApiError):
    code = "import_store_required"
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class ImportHasRefusedRowsError(ApiError):
    code = "import_has_refused_rows"


class ImportStatusConflictError(ApiError):
    code = "import_status_conflict"


class ImportPreviewOutdatedError(ApiError):
    code = "import_preview_outdated"


class ImportFailedError(ApiError):
    code = "import_failed"
