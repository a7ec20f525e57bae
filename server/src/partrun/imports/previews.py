"""The stored rows of a preview."""

from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager
from decimal import Decimal

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session

from partrun.core.bulk import get_table, insert_records
from partrun.core.localization import load_messages
from partrun.core.money import Price, serialize_money
from partrun.core.pagination import Page, PageRequest, paginate_rows
from partrun.core.settings import Settings
from partrun.core.spreadsheets import CellValue
from partrun.imports.jobs import get_upload_path
from partrun.imports.messages import MESSAGES, describe_refusal
from partrun.imports.models import ImportJob, ImportRow, RowAction
from partrun.imports.pipeline import BATCH_SIZE, RowResult
from partrun.imports.reading.fields import IMPORT_FORMATS, ImportField, ImportKind
from partrun.imports.reading.item_names import add_default_name
from partrun.imports.reading.refusals import RowRefusal
from partrun.imports.reading.tables import Table, open_table
from partrun.imports.schemas import ImportFieldChange, ImportLayout, ImportRowResponse, RowRefusalResponse
from partrun.organization.models import Language


def open_job_table(settings: Settings, job: ImportJob) -> AbstractContextManager[Table]:
    sheet_name = ImportLayout.model_validate(job.layout).sheet_name
    return open_table(get_upload_path(settings, job.id), job.kind, sheet_name=sheet_name)


def save_preview_rows(db_session: Session, job: ImportJob, results: Sequence[RowResult]) -> None:
    key_name = IMPORT_FORMATS[job.kind].key_field.attribute_name
    records = []
    for result in results:
        values = add_default_name(result.row.values) | result.change.new_values
        records.append(
            {
                "import_id": job.id,
                "row_number": result.row.number,
                "action": result.action,
                "key": values.get(key_name, ""),
                "name": values.get("name") or values.get("full_name", ""),
                "details": result.change._asdict() | {"refusals": result.row.refusals},
            }
        )
    insert_records(db_session, get_table(ImportRow), records)


def select_preview_rows(job: ImportJob, action: RowAction | None) -> Select[ImportRow]:
    # Without counts, the stored rows are those of an earlier mapping.
    statement = select(ImportRow).where(ImportRow.import_id == job.id if job.counts else false())
    return statement.where(ImportRow.action == action) if action else statement


def _format_value(kind: ImportKind, field: ImportField, value: str | int | bool) -> str:
    if IMPORT_FORMATS[kind].field_types[field] is Price:
        return serialize_money(Decimal(value))
    return str(value).lower() if isinstance(value, bool) else str(value)


def _list_changes(kind: ImportKind, row: ImportRow) -> list[ImportFieldChange]:
    changes = []
    for name, new_value in row.details["new_values"].items():
        field = ImportField[name.upper()]
        old_value = (row.details["old_values"] or {}).get(name)
        changes.append(
            ImportFieldChange(
                field=field,
                old_value=None if old_value is None else _format_value(kind, field, old_value),
                new_value=_format_value(kind, field, new_value),
            )
        )
    return changes


def _list_refusals(row: ImportRow, language: Language) -> list[RowRefusalResponse]:
    return [
        RowRefusalResponse(**refusal, message=describe_refusal(RowRefusal(**refusal), language))
        for refusal in row.details["refusals"]
    ]


def list_preview_rows(
    db_session: Session, job: ImportJob, *, action: RowAction | None, language: Language, page: PageRequest
) -> Page[ImportRowResponse]:
    row_page = paginate_rows(
        db_session, select_preview_rows(job, action), sort_columns=[ImportRow.row_number], page=page
    )
    responses = [
        ImportRowResponse(
            row_number=row.row_number,
            action=row.action,
            key=row.key,
            name=row.name,
            changes=_list_changes(job.kind, row),
            refusals=_list_refusals(row, language),
        )
        for row in row_page.items
    ]
    return Page(items=responses, next_cursor=row_page.next_cursor)


def read_refused_rows(
    db_session: Session, settings: Settings, job: ImportJob, language: Language
) -> Iterator[list[CellValue]]:
    """Yield the header and the refused rows as uploaded, each after its row number and cause."""
    messages = load_messages(MESSAGES, language)
    statement = select_preview_rows(job, RowAction.REFUSED).order_by(ImportRow.row_number)
    with open_job_table(settings, job) as table:
        yield [messages["row_number"], messages["refusal_cause"], *table.headers]
        source_rows = table.read_rows()
        for row in db_session.scalars(statement.execution_options(yield_per=BATCH_SIZE)):
            cells = next(
                source_row.cells for source_row in source_rows if source_row.number == row.row_number
            )
            causes = " ".join(refusal.message for refusal in _list_refusals(row, language))
            yield [row.row_number, causes, *cells]
