import json
from decimal import Decimal
from urllib.parse import parse_qsl

import pytest

from partrun.punchout.cxml.cart import parse_cxml_cart
from partrun.punchout.cxml.responses import parse_response
from partrun.punchout.oci import parse_oci_form
from tests.supplier_documents import SAMPLES_DIRECTORY, list_dtd_errors, requires_samples

pytestmark = requires_samples


def list_sample_names(pattern):
    return sorted(path.relative_to(SAMPLES_DIRECTORY).as_posix() for path in SAMPLES_DIRECTORY.glob(pattern))


def load_expected_lines(sample_name):
    return [
        (
            line["supplier_part_no"] or None,
            Decimal(line["quantity"]),
            Decimal(line["unit_price"]),
            Decimal(line.get("effective_unit_price", line["unit_price"])),
            line["currency"],
            line["unit"],
            line["description"],
        )
        for line in json.loads((SAMPLES_DIRECTORY / "expected.json").read_bytes())[sample_name]["lines"]
    ]


def get_line_values(line):
    return (
        line.supplier_part_no,
        line.qty,
        line.literal_price,
        line.unit_price,
        line.currency,
        line.unit_of_measure,
    )


@pytest.mark.parametrize("sample_name", list_sample_names("carts/*.xml"))
def test_cxml_cart_yields_expected_lines(sample_name):
    cart = parse_cxml_cart((SAMPLES_DIRECTORY / sample_name).read_bytes())

    assert [(*get_line_values(line), line.description) for line in cart.lines] == load_expected_lines(
        sample_name
    )


@pytest.mark.parametrize("sample_name", list_sample_names("oci/*.form"))
def test_oci_cart_yields_expected_lines(sample_name):
    cart = parse_oci_form(parse_qsl((SAMPLES_DIRECTORY / sample_name).read_text()))

    assert [(*get_line_values(line), line.name) for line in cart.lines] == load_expected_lines(sample_name)


@pytest.mark.parametrize(
    ("file_name", "status_code", "start_url"),
    [
        ("order-cxml-spec.xml", 200, None),
        ("setup-6-mils-400.xml", 400, None),
        ("setup-cxml-spec-1.1.xml", 200, "http://premier.workchairs.com/store?23423SDFSDF23"),
        ("setup-global-industrial-cdata.xml", 200, "https://url.to/cXML/punchOutSetupStartPage"),
    ],
)
def test_response_is_read(file_name, status_code, start_url):
    response = parse_response((SAMPLES_DIRECTORY / "responses" / file_name).read_bytes())

    assert (response.status_code, response.start_url) == (status_code, start_url)


def test_setup_and_profile_requests_are_valid(admin_client, cxml_supplier, supplier_state):
    admin_client.post(f"/admin/suppliers/{cxml_supplier.id}/test-connection")

    assert [list_dtd_errors(document) for document in supplier_state.received_documents] == [[], []]
