import pypdfium2


def extract_page_texts(content):
    with pypdfium2.PdfDocument(content) as document:
        return [page.get_textpage().get_text_bounded() for page in document]


def extract_text(content):
    return "\n".join(extract_page_texts(content))
