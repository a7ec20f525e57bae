"""The mock supplier's addresses and credentials, and the Supplier column values that reach it."""

from urllib.parse import urlencode

from dev.settings import PUBLIC_HOST, SUPPLIER_PORT
from partrun.catalog.models import PunchoutProtocol
from partrun.core.encryption import encrypt_secret
from partrun.core.outbound import AddressPolicy
from partrun.core.settings import Settings
from partrun.punchout.cxml.writing import Credentials

# The API and the worker use LOCAL_ORIGIN. A phone or browser uses PUBLIC_ORIGIN.
LOCAL_ORIGIN = f"http://127.0.0.1:{SUPPLIER_PORT}"
PUBLIC_ORIGIN = f"http://{PUBLIC_HOST}:{SUPPLIER_PORT}"
MOCK_ADDRESS_POLICY = AddressPolicy(trusted_origins=frozenset({LOCAL_ORIGIN, PUBLIC_ORIGIN}))

SUPPLIER_CREDENTIALS = Credentials(
    from_domain="DUNS",
    from_identity="100200300",
    to_domain="NetworkID",
    to_identity="partrun-dev",
    shared_secret="dev-supplier-secret",
)
OCI_LOGIN = {"USERNAME": "partrun-dev", "PASSWORD": "dev-oci-password"}


def build_cxml_connection(settings: Settings) -> dict[str, str]:
    return {
        "punchout_protocol": PunchoutProtocol.CXML,
        "punchout_url": f"{LOCAL_ORIGIN}/cxml",
        "order_url": f"{LOCAL_ORIGIN}/cxml",
        "buyer_domain": SUPPLIER_CREDENTIALS.to_domain,
        "buyer_identity": SUPPLIER_CREDENTIALS.to_identity,
        "supplier_domain": SUPPLIER_CREDENTIALS.from_domain,
        "supplier_identity": SUPPLIER_CREDENTIALS.from_identity,
        "encrypted_shared_secret": encrypt_secret(settings, SUPPLIER_CREDENTIALS.shared_secret),
    }


def build_oci_connection(settings: Settings) -> dict[str, str]:
    return {
        "punchout_protocol": PunchoutProtocol.OCI,
        "punchout_url": f"{PUBLIC_ORIGIN}/oci",
        "encrypted_oci_login": encrypt_secret(settings, urlencode(OCI_LOGIN)),
    }
