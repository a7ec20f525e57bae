"""Pagination of a table document in one pass. ReportLab's own Table takes quadratic time to split."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import LETTER
from reportlab.pdfbase.pdfmetrics import stringWidth

from partrun.core.pdf.document import Column, Table, TableDocument
from partrun.core.pdf.text import BOLD_FONT, REGULAR_FONT, wrap_text

PAGE_WIDTH, PAGE_HEIGHT = LETTER
MARGIN = 40
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CONTENT_TOP = PAGE_HEIGHT - 72
CONTENT_HEIGHT = CONTENT_TOP - 56
CELL_PADDING = 6
SECTION_GAP = 12
# A table starts on a new page when its heading, column header and first row would not fit.
MIN_TABLE_HEIGHT = 100
# A row with more lines is split into several rows, so that each fits on a page.
MAX_ROW_LINE_COUNT = 20
HEADER_BLOCKS_PER_ROW = 3

TEXT_COLOR = HexColor("#18181b")
MUTED_COLOR = HexColor("#62626b")
BORDER_COLOR = HexColor("#e4e4e7")
FILL_COLOR = HexColor("#ebecef")
ACCENT_COLOR = HexColor("#dbee69")


@dataclass(frozen=True)
class RowStyle:
    font: str = REGULAR_FONT
    font_size: float = 8.5
    vertical_padding: float = 4
    color: Color = TEXT_COLOR
    background: Color | None = None
    has_border: bool = False

    @property
    def line_height(self) -> float:
        return self.font_size * 1.3


TITLE_STYLE = RowStyle(font=BOLD_FONT, font_size=19, vertical_padding=2)
SUBTITLE_STYLE = RowStyle(font_size=11, vertical_padding=1, color=MUTED_COLOR)
BLOCK_LABEL_STYLE = RowStyle(font=BOLD_FONT, font_size=7.5, vertical_padding=1, color=MUTED_COLOR)
BLOCK_TEXT_STYLE = RowStyle(font_size=9.5, vertical_padding=1)
HEADING_STYLE = RowStyle(font=BOLD_FONT, font_size=11)
COLUMN_HEADER_STYLE = RowStyle(font=BOLD_FONT, font_size=8, vertical_padding=5, background=FILL_COLOR)
BODY_STYLE = RowStyle(has_border=True)
TOTAL_STYLE = RowStyle(font=BOLD_FONT, font_size=10, background=ACCENT_COLOR)

FULL_WIDTH_COLUMNS = [Column("")]
TOTAL_COLUMNS = [Column("", weight=2), Column("", align_right=True)]


class TextLine(NamedTuple):
    text: str
    x: float
    # The distance from the top of the row to the baseline.
    baseline_offset: float


@dataclass
class Row:
    style: RowStyle
    lines: list[TextLine]
    height: float


def create_rows(columns: Sequence[Column], texts: Sequence[str], style: RowStyle) -> list[Row]:
    """Wrap `texts` into `columns`. Return one row per MAX_ROW_LINE_COUNT lines, and none for empty texts."""
    total_weight = sum(column.weight for column in columns)
    rows: list[Row] = []
    left: float = MARGIN + CELL_PADDING
    for column, text in zip(columns, texts, strict=True):
        width = CONTENT_WIDTH * column.weight / total_weight - 2 * CELL_PADDING
        lines = wrap_text(text, font=style.font, font_size=style.font_size, max_width=width)
        for index, line in enumerate(lines):
            row_index, line_index = divmod(index, MAX_ROW_LINE_COUNT)
            if row_index == len(rows):
                rows.append(Row(style, lines=[], height=0))
            row = rows[row_index]
            indent = width - stringWidth(line, style.font, style.font_size) if column.align_right else 0
            line_top = style.vertical_padding + line_index * style.line_height
            row.lines.append(TextLine(line, left + indent, line_top + style.font_size))
            row.height = max(row.height, line_top + style.line_height + style.vertical_padding)
        left += width + 2 * CELL_PADDING
    return rows


class Paginator:
    def __init__(self) -> None:
        self.pages: list[list[Row]] = [[]]
        self.remaining_height = CONTENT_HEIGHT

    def start_page(self) -> None:
        self.pages.append([])
        self.remaining_height = CONTENT_HEIGHT

    def add_row(self, row: Row, *, repeated_rows: Sequence[Row] = ()) -> None:
        """Append `row`. When it starts a new page, `repeated_rows` precede it."""
        rows = [row]
        if row.height > self.remaining_height:
            self.start_page()
            rows = [*repeated_rows, row]
        self.pages[-1] += rows
        self.remaining_height -= sum(added_row.height for added_row in rows)

    def add_gap(self) -> None:
        self.add_row(Row(RowStyle(), lines=[], height=min(SECTION_GAP, self.remaining_height)))

    def add_texts(self, columns: Sequence[Column], texts: Sequence[str], style: RowStyle) -> None:
        for row in create_rows(columns, texts, style):
            self.add_row(row)

    def add_table(self, table: Table) -> None:
        self.add_gap()
        if self.remaining_height < MIN_TABLE_HEIGHT:
            self.start_page()

        titles = [column.title for column in table.columns]
        header_rows = create_rows(FULL_WIDTH_COLUMNS, [table.heading], HEADING_STYLE)
        header_rows += create_rows(table.columns, titles, COLUMN_HEADER_STYLE)
        for row in header_rows:
            self.add_row(row)
        for texts in table.rows:
            for row in create_rows(table.columns, texts, BODY_STYLE):
                self.add_row(row, repeated_rows=header_rows)


def paginate_document(document: TableDocument) -> list[list[Row]]:
    paginator = Paginator()
    paginator.add_texts(FULL_WIDTH_COLUMNS, [document.title], TITLE_STYLE)
    paginator.add_texts(FULL_WIDTH_COLUMNS, [document.subtitle], SUBTITLE_STYLE)

    for start in range(0, len(document.header_blocks), HEADER_BLOCKS_PER_ROW):
        blocks = document.header_blocks[start : start + HEADER_BLOCKS_PER_ROW]
        # The last block of an incomplete row spans the remaining width.
        columns = [Column("")] * (len(blocks) - 1) + [Column("", HEADER_BLOCKS_PER_ROW - len(blocks) + 1)]
        paginator.add_gap()
        paginator.add_texts(columns, [block.label for block in blocks], BLOCK_LABEL_STYLE)
        paginator.add_texts(columns, [block.text for block in blocks], BLOCK_TEXT_STYLE)

    for table in document.tables:
        paginator.add_table(table)

    paginator.add_gap()
    for total in document.totals:
        paginator.add_texts(TOTAL_COLUMNS, [total.label, total.text], TOTAL_STYLE)
    return paginator.pages
