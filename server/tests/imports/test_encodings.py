import pytest

from tests.imports.files import list_causes

ENCODING_ERRORS = [(None, "import_encoding_unsupported")]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize(
    "name",
    [
        "½” × ¾” 90° ±2µ®",
        "ÉCROU À ŒIL",
        "Niño",
        "€1",
        "Ø",
        "Men’s “Nitrile” gloves – Teflon™",
        "Nœud d’arrêt jusqu’au « cœur »",
        "CÂBLE DE BOÎTE",
    ],
)
def test_symbols_and_accents_are_decoded(validate_content, name, encoding):
    assert validate_content(f"SKU,Name\nA,{name}\n".encode(encoding))["rows"] == [{"sku": "A", "name": name}]


@pytest.mark.parametrize("encoding", ["mac_roman", "cp437", "cp850"])
@pytest.mark.parametrize(
    "name",
    ["plissé", "Pièce", "Boîte", "Tube à gaz", "Válvula", "Tubería", "Presión", "Niño", "Número", "Ell 90°"],
)
def test_macintosh_or_ms_dos_file_is_refused(validate_content, name, encoding):
    assert list_causes(validate_content(f"SKU,Name\nA,{name}\n".encode(encoding))) == ENCODING_ERRORS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
@pytest.mark.parametrize("name", ["plissé", "90°", "Men’s", "3/4”", "Cœur"])
def test_utf_8_file_with_a_windows_1252_row_is_refused(validate_content, name, encoding):
    content = f"SKU,Name\nA,{name}\n".encode(encoding) + "B,Montréal\n".encode("cp1252")

    assert list_causes(validate_content(content)) == ENCODING_ERRORS
