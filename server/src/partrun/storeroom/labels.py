"""Bin labels as a PDF for adhesive label sheets."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

import zxingcpp
from PIL import Image
from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm
from reportlab.lib.utils import ImageReader
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from sqlalchemy.orm import Session

from partrun.core.pdf.text import BOLD_FONT, REGULAR_FONT, replace_missing_glyphs, wrap_text
from partrun.organization.models import Store
from partrun.stock.models import StockLevel
from partrun.storeroom.bins import is_in_bin_range
from partrun.storeroom.errors import BinRangeEmptyError, TooManyLabelsError
from partrun.storeroom.levels import IS_LISTED_LEVEL, STORE_STOCK_QUERY
from partrun.storeroom.lookup import create_label_code
from partrun.storeroom.schemas import BinLabelOptions, LabelSheetFormat

MAX_LABEL_COUNT = 1000
# Keeps the edges sharp in viewers that interpolate images.
QR_PIXELS_PER_MODULE = 8
# A label is laid out in these units, which are points on the smallest label, and scaled to the sheet's.
CONTENT_WIDTH = 189
CONTENT_HEIGHT = 72
TEXT_WIDTH = CONTENT_WIDTH - CONTENT_HEIGHT - 7
NAME_FONT_SIZE = 8
NAME_LINE_HEIGHT = 9.5
MAX_NAME_LINE_COUNT = 3


@dataclass(frozen=True)
class SheetLayout:
    """A grid of labels that is centered on the page and has no gap between rows."""

    page_size: tuple[float, float]
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_pitch: float

    def get_label_center(self, position: int) -> tuple[float, float]:
        row_index, column_index = divmod(position, self.column_count)
        page_width, page_height = self.page_size
        return (
            page_width / 2 + (column_index - (self.column_count - 1) / 2) * self.column_pitch,
            page_height / 2 - (row_index - (self.row_count - 1) / 2) * self.label_height,
        )


# The dimensions of Avery 5160, 5163, L7160 and L7163.
SHEET_LAYOUTS = {
    LabelSheetFormat.LETTER_30: SheetLayout(LETTER, 3, 10, 2.625 * inch, 1 * inch, 2.75 * inch),
    LabelSheetFormat.LETTER_10: SheetLayout(LETTER, 2, 5, 4 * inch, 2 * inch, 4.1875 * inch),
    LabelSheetFormat.A4_21: SheetLayout(A4, 3, 7, 63.5 * mm, 38.1 * mm, 66.04 * mm),
    LabelSheetFormat.A4_14: SheetLayout(A4, 2, 7, 99.1 * mm, 38.1 * mm, 101.6 * mm),
}


def list_label_levels(db_session: Session, store: Store, options: BinLabelOptions) -> Sequence[StockLevel]:
    statement = STORE_STOCK_QUERY.where(
        StockLevel.store_id == store.id, IS_LISTED_LEVEL, is_in_bin_range(options.bin_from, options.bin_to)
    )
    if options.item_id:
        statement = statement.where(StockLevel.item_id.in_(options.item_id))
    levels = db_session.scalars(
        statement.order_by(StockLevel.bin, StockLevel.item_id).limit(MAX_LABEL_COUNT + 1)
    ).all()
    if not levels:
        raise BinRangeEmptyError(f"binFrom, binTo and itemId match no stock level at store_id={store.id}")
    if len(levels) > MAX_LABEL_COUNT:
        raise TooManyLabelsError(
            f"The selection exceeds max_label_count={MAX_LABEL_COUNT}", max_label_count=MAX_LABEL_COUNT
        )
    return levels


def _draw_qr_code(canvas: Canvas, text: str) -> None:
    """Fill the label's left square with the QR code and its quiet zone."""
    barcode = zxingcpp.create_barcode(text, zxingcpp.BarcodeFormat.QRCode, ec_level="M")
    image = Image.fromarray(barcode.to_image(scale=QR_PIXELS_PER_MODULE))
    canvas.drawImage(ImageReader(image), 0, 0, width=CONTENT_HEIGHT, height=CONTENT_HEIGHT)


def _draw_identifier(canvas: Canvas, text: str, *, baseline: float, font: str, max_font_size: float) -> None:
    """Draw a bin or SKU on one line, in a smaller font when needed, because a truncated one misleads."""
    text = replace_missing_glyphs(text, font=font)
    text_width = max(stringWidth(text, font, max_font_size), TEXT_WIDTH)
    canvas.setFont(font, max_font_size * TEXT_WIDTH / text_width)
    canvas.drawString(CONTENT_HEIGHT, baseline, text)


def _draw_name(canvas: Canvas, name: str, *, baseline: float) -> None:
    max_width = TEXT_WIDTH - stringWidth("…", REGULAR_FONT, NAME_FONT_SIZE)
    lines = wrap_text(name, font=REGULAR_FONT, font_size=NAME_FONT_SIZE, max_width=max_width)
    if len(lines) > MAX_NAME_LINE_COUNT:
        lines = [*lines[: MAX_NAME_LINE_COUNT - 1], f"{lines[MAX_NAME_LINE_COUNT - 1]}…"]
    canvas.setFont(REGULAR_FONT, NAME_FONT_SIZE)
    for line_index, line in enumerate(lines):
        canvas.drawString(CONTENT_HEIGHT, baseline - line_index * NAME_LINE_HEIGHT, line)


def _draw_label(canvas: Canvas, level: StockLevel, layout: SheetLayout, position: int) -> None:
    scale = min(layout.label_width / CONTENT_WIDTH, layout.label_height / CONTENT_HEIGHT)
    canvas.saveState()
    canvas.translate(*layout.get_label_center(position))
    canvas.scale(scale, scale)
    canvas.translate(-CONTENT_WIDTH / 2, -CONTENT_HEIGHT / 2)
    _draw_qr_code(canvas, create_label_code(level.item_id))
    _draw_identifier(canvas, level.bin, baseline=54.5, font=BOLD_FONT, max_font_size=14)
    _draw_name(canvas, level.item.name, baseline=41)
    _draw_identifier(canvas, level.item.sku, baseline=7.5, font=BOLD_FONT, max_font_size=8)
    canvas.restoreState()


def render_labels(levels: Sequence[StockLevel], options: BinLabelOptions, *, title: str) -> bytes:
    layout = SHEET_LAYOUTS[options.sheet_format]
    output = BytesIO()
    canvas = Canvas(output, pagesize=layout.page_size)
    canvas.setTitle(title)
    # Scaling to the printable area would misalign the content with the labels.
    canvas.setViewerPreference("PrintScaling", "None")
    for label_index, level in enumerate(levels):
        position = (options.skip_count + label_index) % (layout.column_count * layout.row_count)
        if position == 0 and label_index > 0:
            canvas.showPage()
        _draw_label(canvas, level, layout, position)
    canvas.save()
    return output.getvalue()
