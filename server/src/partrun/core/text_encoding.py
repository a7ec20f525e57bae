import charset_normalizer

WINDOWS_1252 = "cp1252"
# In order of preference: most UTF-8 text also decodes, wrongly, as Windows-1252.
ENCODINGS = ["utf_8", "utf_16", "utf_32", WINDOWS_1252]


def detect_encoding(content: bytes) -> str | None:
    """Return the first of ENCODINGS that decodes `content`. UTF-16 and UTF-32 need a byte-order mark."""
    # Part numbers and sizes look like noise to the detector, so `threshold` disables its noise limit.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=float("inf"), preemptive_behaviour=False
    )
    return min((match.encoding for match in matches), key=ENCODINGS.index, default=None)
