from io import BytesIO
from itertools import groupby

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from partrun.core.localization import Localizer, MessageCatalog
from partrun.core.pdf import layout
from partrun.core.pdf.document import TableDocument
from partrun.core.pdf.text import BOLD_FONT, REGULAR_FONT, REPLACEMENT_CHARACTER, replace_missing_glyphs

MESSAGES = MessageCatalog("partrun.core", "pdf")
PRODUCT_NAME = "Partrun"
TEXT_LEFT = layout.MARGIN + layout.CELL_PADDING
TEXT_RIGHT = layout.PAGE_WIDTH - TEXT_LEFT
HEADER_BASELINE = layout.PAGE_HEIGHT - 48
FOOTER_BASELINE = 32
FOOTNOTE_BASELINE = 44

# Coordinates are relative to the logo's center.
LOGO_HEXAGON = [(0, 11), (9.5, 5.5), (9.5, -5.5), (0, -11), (-9.5, -5.5), (-9.5, 5.5)]
LOGO_CHEVRON_LINES = [(-4, 3.5, -0.5, 0), (-0.5, 0, -4, -3.5), (1, 3.5, 4.5, 0), (4.5, 0, 1, -3.5)]
ROUND_LINE_CAP = 1

# ASCII85 encoding of streams adds a quarter to their size, and ReportLab implements it in Python.
rl_config.useA85 = 0


def draw_logo(canvas: Canvas, x: float, y: float) -> None:
    canvas.saveState()
    canvas.translate(x, y)
    hexagon = canvas.beginPath()
    hexagon.moveTo(*LOGO_HEXAGON[-1])
    for point in LOGO_HEXAGON:
        hexagon.lineTo(*point)
    canvas.setFillColor(layout.ACCENT_COLOR)
    canvas.drawPath(hexagon, stroke=0, fill=1)
    canvas.setStrokeColor(layout.TEXT_COLOR)
    canvas.setLineWidth(1.7)
    canvas.setLineCap(ROUND_LINE_CAP)
    canvas.lines(LOGO_CHEVRON_LINES)
    canvas.restoreState()


def draw_header_and_footer(canvas: Canvas, *, title: str, date_text: str, page_text: str) -> None:
    draw_logo(canvas, TEXT_LEFT + 9.5, HEADER_BASELINE + 4)
    canvas.setFillColor(layout.TEXT_COLOR)
    canvas.setFont(BOLD_FONT, 12)
    canvas.drawString(TEXT_LEFT + 25, HEADER_BASELINE, PRODUCT_NAME)
    canvas.setFillColor(layout.MUTED_COLOR)
    canvas.setFont(REGULAR_FONT, 8)
    canvas.drawRightString(TEXT_RIGHT, HEADER_BASELINE, date_text)
    canvas.drawString(TEXT_LEFT, FOOTER_BASELINE, replace_missing_glyphs(title, font=REGULAR_FONT))
    canvas.drawRightString(TEXT_RIGHT, FOOTER_BASELINE, page_text)


def has_replacement_character(rows: list[layout.Row]) -> bool:
    return any(REPLACEMENT_CHARACTER in line.text for row in rows for line in row.lines)


def draw_footnote(canvas: Canvas, text: str) -> None:
    canvas.setFillColor(layout.MUTED_COLOR)
    canvas.setFont(REGULAR_FONT, 8)
    canvas.drawString(TEXT_LEFT, FOOTNOTE_BASELINE, text)


def draw_backgrounds_and_borders(canvas: Canvas, rows: list[layout.Row]) -> None:
    canvas.setStrokeColor(layout.BORDER_COLOR)
    canvas.setLineWidth(0.5)
    bottom = layout.CONTENT_TOP
    for row in rows:
        bottom -= row.height
        if row.style.background is not None:
            canvas.setFillColor(row.style.background)
            canvas.rect(layout.MARGIN, bottom, layout.CONTENT_WIDTH, row.height, stroke=0, fill=1)
        if row.style.has_border:
            canvas.line(layout.MARGIN, bottom, layout.MARGIN + layout.CONTENT_WIDTH, bottom)


def draw_row_texts(canvas: Canvas, rows: list[layout.Row]) -> None:
    # One text object per page is faster than Canvas.drawString, which creates one per call.
    text_object = canvas.beginText()
    top = layout.CONTENT_TOP
    for style, styled_rows in groupby(rows, key=lambda row: row.style):
        text_object.setFillColor(style.color)
        text_object.setFont(style.font, style.font_size)
        for row in styled_rows:
            for line in row.lines:
                text_object.setTextOrigin(line.x, top - line.baseline_offset)
                text_object.textLine(line.text)
            top -= row.height
    canvas.drawText(text_object)


def render_table_document(document: TableDocument, localizer: Localizer) -> bytes:
    """Return `document` as a PDF. `localizer` sets the language of the date and the page numbers."""
    page_localizer = Localizer(MESSAGES, localizer.language, localizer.region)
    date_text = page_localizer.format_date(document.created_at)
    pages = layout.paginate_document(document)

    output = BytesIO()
    canvas = Canvas(output, pagesize=(layout.PAGE_WIDTH, layout.PAGE_HEIGHT), lang=str(localizer.language))
    canvas.setTitle(document.title)
    canvas.setAuthor(PRODUCT_NAME)
    for page_number, rows in enumerate(pages, start=1):
        page_text = page_localizer.translate("page_number", page_number=page_number, page_count=len(pages))
        draw_header_and_footer(canvas, title=document.title, date_text=date_text, page_text=page_text)
        draw_backgrounds_and_borders(canvas, rows)
        draw_row_texts(canvas, rows)
        if has_replacement_character(rows):
            draw_footnote(canvas, page_localizer.translate("missing_glyph_note"))
        canvas.showPage()
    canvas.save()
    return output.getvalue()
