"""The text encoding of a CSV file."""

import re
from pathlib import Path

import charset_normalizer

from partrun.imports.errors import ImportEncodingUnsupportedError, ImportFileUnreadableError

# In order of preference: most UTF-8 text also decodes, wrongly, as Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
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


def detect_encoding(path: Path) -> str:
    content = path.read_bytes()
    # Part numbers and sizes look like noise to the detector, so `threshold` disables its noise limit.
    matches = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=float("inf"))
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    is_binary = b"\x00" in content if match is None else "\x00" in str(match)
    if is_binary:
        raise ImportFileUnreadableError("The file is neither an XLSX workbook nor CSV text")
    if match is None or (match.encoding == "cp1252" and GARBLED_TEXT_PATTERN.search(str(match))):
        raise ImportEncodingUnsupportedError(
            "The file's encoding is Mac Roman, an MS-DOS code page, mixed or otherwise unsupported; "
            'check its accents and save it as "CSV UTF-8"'
        )
    return "utf_8_sig" if match.encoding == "utf_8" else match.encoding
