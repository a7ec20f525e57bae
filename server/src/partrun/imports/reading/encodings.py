"""The text encoding of a CSV file."""

import re
from pathlib import Path

from partrun.core.text_encoding import WINDOWS_1252, detect_encoding
from partrun.imports.errors import ImportEncodingUnsupportedError, ImportFileUnreadableError

# Nearly any bytes decode as Windows-1252, so the result is validated as English, French or Spanish text.
GARBLED_TEXT_PATTERN = re.compile(
    r"""
    # A character that these languages do not use: plissŽ
    [‚ƒ„‡ˆ‰ŠŽžŸÿ¤¨¬¯ÐÕ]
    # A symbol inside a word, other than the apostrophe of a contraction: ni–o, tuber’a
    | [A-Za-z][‘“”•–—…™¥\xa0][a-z] | (?i:[a-z]{2}(?<!qu)’(?![st]\b|[rv]e|ll|hui)[a-z])
    # A character in a position where it cannot occur: presi¢n, 90ø
    | [a-z][—¡¢£ÊÓŒ] | [¢£Ò][A-Za-z] | œ(?![iu]) | \d[¡øæÓ] | [ ]… | «(?!.{,200}»)
    # The bytes of a UTF-8 character: plissÃ©
    | [ÂÃÅÎ][^\x00-\x7fÀ-ÿ] | â€ | ï»¿
    """,
    re.VERBOSE,
)


def get_csv_encoding(path: Path) -> str:
    content = path.read_bytes()
    encoding = detect_encoding(content)
    if encoding not in ("utf_16", "utf_32") and b"\x00" in content:
        raise ImportFileUnreadableError("The file contains NUL bytes, so it is neither CSV text nor XLSX")
    if encoding is None or (
        encoding == WINDOWS_1252 and GARBLED_TEXT_PATTERN.search(content.decode(encoding))
    ):
        raise ImportEncodingUnsupportedError(
            "The file's encoding is Mac Roman, an MS-DOS code page, mixed or otherwise unsupported; "
            'check its accents and save it as "CSV UTF-8"'
        )
    return "utf_8_sig" if encoding == "utf_8" else encoding
