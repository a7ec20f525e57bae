import unicodedata

import pytest

from partrun.core.localization import Localizer
from partrun.core.pdf.document import Column, LabeledText, Table, TableDocument
from partrun.core.pdf.rendering import MESSAGES, render_table_document
from partrun.core.pdf.response import PdfResponse
from partrun.organization.models import BusinessUnit
from tests.pdf_text import extract_page_texts


def render_pages(names, *, language="en", **document_fields):
    table = Table([Column("Full name")], [[name] for name in names])
    localizer = Localizer(MESSAGES, language, BusinessUnit(country="US", time_zone="America/Chicago"))
    document = TableDocument("Report", [table], **document_fields)
    return extract_page_texts(render_table_document(document, localizer))


def test_markup_is_printed_as_text():
    assert "R&D <north>" in render_pages(["R&D <north>"])[0]


def test_combining_characters_are_normalized():
    assert "Nguyễn" in render_pages([unicodedata.normalize("NFD", "Nguyễn")])[0]


@pytest.mark.parametrize("name", ["王小明", "やまだ", "김민준"])
def test_each_character_that_the_font_lacks_is_replaced(name):
    assert "\ufffd\ufffd\ufffd Lee" in render_pages([f"{name} Lee"])[0]


def test_only_page_with_replaced_character_has_footnote():
    pages = render_pages(["Nguyễn"] * 79 + ["王"])

    assert ["cannot print" in page for page in pages] == [False, False, True]


def test_column_header_repeats_on_every_page():
    pages = render_pages(["Dana"] * 80)

    assert [page.count("Full name") for page in pages] == [1, 1, 1]


def test_page_numbers_are_translated():
    assert "Página 2 de 3" in render_pages(["Dana"] * 80, language="es")[1]


def test_totals_are_on_the_last_page_only():
    pages = render_pages(["Dana"] * 80, totals=[LabeledText("Employees", "80")])

    assert ["Employees 80" in page for page in pages] == [False, False, True]


def test_cell_taller_than_a_page_loses_no_character():
    assert "".join(render_pages(["W" * 9000])).count("W") == 9000


def test_response_filename_excludes_header_delimiters():
    response = PdfResponse(b"", filename='site/"north"\r\nreport')

    assert response.headers["Content-Disposition"] == 'attachment; filename="site-north-report.pdf"'
