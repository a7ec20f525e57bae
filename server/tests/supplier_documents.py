"""Builders of supplier documents, and access to the public samples."""

import os
from pathlib import Path

import pytest
from lxml import etree, html

SAMPLES_DIRECTORY = Path(os.environ.get("PARTRUN_SAMPLES_DIRECTORY", ""))
requires_samples = pytest.mark.skipif(
    not os.environ.get("PARTRUN_SAMPLES_DIRECTORY"), reason="PARTRUN_SAMPLES_DIRECTORY is not set"
)


def list_dtd_errors(document, dtd_name="cXML.dtd"):
    dtd = etree.DTD(SAMPLES_DIRECTORY / "dtd" / dtd_name)
    dtd.validate(etree.fromstring(document))
    return [error.message for error in dtd.error_log]


def build_item_xml(
    *, part_no="6B925", qty="1", price="14.25", currency="USD", description="Filter", extra=""
):
    return f"""
        <ItemIn quantity="{qty}">
          <ItemID><SupplierPartID>{part_no}</SupplierPartID></ItemID>
          <ItemDetail>
            <UnitPrice><Money currency="{currency}">{price}</Money></UnitPrice>
            <Description xml:lang="en">{description}</Description>
            <UnitOfMeasure>EA</UnitOfMeasure>{extra}
          </ItemDetail>
        </ItemIn>"""


def build_cart_xml(*items, buyer_cookie="", prolog=""):
    content = f"<BuyerCookie>{buyer_cookie}</BuyerCookie>{''.join(items)}"
    return f"{prolog}<cXML><Message><PunchOutOrderMessage>{content}</PunchOutOrderMessage></Message></cXML>"


def submit_page_form(client, page_response):
    """Post the page's form, as its script does in a browser."""
    [form] = html.fromstring(page_response.text).forms
    return client.post(form.action, data=dict(form.form_values()))


def get_preselected_lines(review):
    return [line for review_line in review["lines"] for line in review_line["options"][0]["lines"]]
