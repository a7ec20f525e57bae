from itertools import groupby

from sqlalchemy.orm import Session

from partrun.core.localization import Localizer, MessageCatalog
from partrun.core.pdf.document import Column, LabeledText, Table, TableDocument
from partrun.core.pdf.rendering import render_table_document
from partrun.core.pdf.response import PdfResponse
from partrun.organization.models import Language
from partrun.reports.employee_schemas import EmployeeRow
from partrun.reports.employees import EmployeeReport, list_all_employees

MESSAGES = MessageCatalog("partrun.reports", "employee")
COLUMN_WEIGHTS: dict[str, dict[str, float]] = {
    "site": {"employee_id": 3, "full_name": 6, "role": 3, "status": 2},
    "consolidated": {"employee_id": 3, "full_name": 5, "site": 4, "role": 3, "status": 2.5},
}


def format_employee(employee: EmployeeRow, localizer: Localizer) -> dict[str, str]:
    return {
        "employee_id": employee.employee_id,
        "full_name": employee.full_name,
        "site": employee.site_name or localizer.translate("no_site"),
        "role": localizer.translate(f"role_{employee.role}"),
        "status": localizer.translate("active" if employee.active else "inactive"),
    }


def build_group_table(report: EmployeeReport, employees: list[EmployeeRow], localizer: Localizer) -> Table:
    weights = COLUMN_WEIGHTS[report.kind]
    group_name = employees[0].group_name or localizer.translate("no_site")
    formatted_employees = (format_employee(employee, localizer) for employee in employees)
    return Table(
        heading=f"{group_name} · {localizer.translate_plural('employee_count', len(employees))}",
        columns=[Column(localizer.translate(key), weight) for key, weight in weights.items()],
        rows=[[texts[key] for key in weights] for texts in formatted_employees],
    )


def create_report_pdf(db_session: Session, report: EmployeeReport, language: Language) -> PdfResponse:
    business_unit = report.business_unit
    localizer = Localizer(MESSAGES, language, business_unit)
    employees = list_all_employees(db_session, report)
    groups = groupby(employees, key=lambda employee: employee.group_id)
    inactive_count = sum(not employee.active for employee in employees)
    search_block = LabeledText(localizer.translate("search"), report.search_text)

    document = TableDocument(
        title=localizer.translate(f"{report.kind}_title"),
        subtitle=f"{business_unit.name} ({business_unit.code})",
        header_blocks=[search_block] if report.search_text else [],
        tables=[build_group_table(report, list(group), localizer) for _, group in groups],
        totals=[
            LabeledText(localizer.translate("total"), localizer.format_number(len(employees))),
            LabeledText(localizer.translate("inactive_total"), localizer.format_number(inactive_count)),
        ],
    )
    filename = (
        f"{report.kind}-report-{business_unit.code}-{business_unit.get_local_date(document.created_at)}"
    )
    return PdfResponse(render_table_document(document, localizer), filename=filename)
