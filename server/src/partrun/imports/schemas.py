from datetime import datetime
from uuid import UUID

from pydantic import Field, NonNegativeInt

from partrun.core.models import JsonObject
from partrun.core.money import CurrencyCode
from partrun.core.schemas import ApiModel
from partrun.imports.models import ImportStatus, RowAction
from partrun.imports.reading.fields import ImportField, ImportKind
from partrun.imports.reading.refusals import RowRefusal
from partrun.organization.schemas import StoreSummary


class ImportColumn(ApiModel):
    index: int
    header: str
    sample_values: list[str]


class ImportLayout(ApiModel):
    """Where the table is in the file. A CSV file has no sheets."""

    sheet_name: str | None
    sheet_names: list[str]
    header_row_number: int
    columns: list[ImportColumn]


class ImportFieldOption(ApiModel):
    """A file needs a column for the isKey field. New records also need those that are isRequiredForNew."""

    field: ImportField
    label: str
    is_key: bool
    is_required_for_new: bool
    requires_store: bool


class ImportCounts(ApiModel):
    created: int = 0
    updated: int = 0
    unchanged: int = 0
    refused: int = 0
    new_suppliers: int = 0


class ImportFailure(ApiModel):
    """An error body, whose code is an ErrorCode."""

    code: str
    message: str
    details: JsonObject


class ImportSummary(ApiModel):
    """totalRowCount is an estimate until the first preview ends."""

    id: UUID
    kind: ImportKind
    status: ImportStatus
    file_name: str
    total_row_count: int
    processed_row_count: int
    counts: ImportCounts | None
    error: ImportFailure | None
    invited_user_count: int | None
    created_at: datetime


class ImportResponse(ImportSummary):
    """mapping gives the column index of each mapped field."""

    layout: ImportLayout
    fields: list[ImportFieldOption] = Field(default_factory=list)
    mapping: dict[ImportField, int]
    currency: str
    store_id: UUID | None
    store: StoreSummary | None


class ImportSheetRequest(ApiModel):
    sheet_name: str


class ImportPreviewRequest(ApiModel):
    """currency defaults to that of the store, or else to that of the caller's business unit."""

    mapping: dict[ImportField, NonNegativeInt]
    currency: CurrencyCode | None = None
    store_id: UUID | None = None


class ImportConfirmRequest(ApiModel):
    skip_refused_rows: bool = False


class ImportFieldChange(ApiModel):
    field: ImportField
    old_value: str | None
    new_value: str


class RowRefusalResponse(RowRefusal):
    """message is the cause as a sentence in the caller's language."""

    message: str


class ImportRowResponse(ApiModel):
    """key is the row's SKU or email address. key and name are empty when the row has none."""

    row_number: int
    action: RowAction
    key: str
    name: str
    changes: list[ImportFieldChange]
    refusals: list[RowRefusalResponse]
